import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from '@/theme';

const THUMB_SIZE = 27;
const TRACK_PADDING = 2;
export const THUMB_TRAVEL = sizes.switchWidth - THUMB_SIZE - 2 * TRACK_PADDING;

export const styles = StyleSheet.create({
  touchTarget: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.switchWidth,
  },
  track: {
    backgroundColor: colors.track,
    borderRadius: radii.pill,
    padding: TRACK_PADDING,
  },
  activeTrack: {backgroundColor: colors.primary},
  thumb: {
    backgroundColor: colors.text,
    borderRadius: radii.pill,
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
});
