import {StyleSheet} from 'react-native';
import {colors, spacing} from '@/theme';

export const HALO_RADIUS = 17;
const KNOB_RADIUS = 10;

function createCircleStyle(radius: number) {
  return {
    borderRadius: radius,
    height: 2 * radius,
    margin: -radius,
    position: 'absolute',
    width: 2 * radius,
  } as const;
}

export const styles = StyleSheet.create({
  step: {flex: 1},
  content: {gap: spacing.sm},
  panel: {marginHorizontal: spacing.md},
  steppers: {gap: spacing.sm, padding: spacing.md},
  halo: {...createCircleStyle(HALO_RADIUS), opacity: 0.25},
  activeHalo: {opacity: 0.55},
  knob: {
    ...createCircleStyle(KNOB_RADIUS),
    borderColor: colors.background,
    borderWidth: 2,
  },
  chipBox: {position: 'absolute'},
});
