import {StyleSheet} from 'react-native';
import {SHARE_CARD_SIZE} from '@/constants/shareCard';
import {colors, spacing} from '@/theme';

export const styles = StyleSheet.create({
  card: {
    ...SHARE_CARD_SIZE,
    backgroundColor: colors.background,
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'none',
    position: 'absolute',
  },
  header: {alignItems: 'center', flexDirection: 'row', gap: 6},
  appName: {flex: 1},
  inputs: {
    alignContent: 'space-evenly',
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.md,
  },
  input: {width: '33%'},
});
