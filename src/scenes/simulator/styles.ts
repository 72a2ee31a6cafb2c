import {StyleSheet} from 'react-native';
import {colors, spacing} from '@/theme';

export const styles = StyleSheet.create({
  scene: {flex: 1, overflow: 'hidden'},
  // Opaque, to cover the share card.
  content: {backgroundColor: colors.background, flex: 1},
  body: {flex: 1},
  tabletBody: {flexDirection: 'row'},
  outputs: {gap: spacing.sm, marginBottom: spacing.sm, marginLeft: spacing.md},
  inputs: {paddingBottom: spacing.sm},
  inset: {paddingHorizontal: spacing.md},
  panelGap: {height: spacing.sm},
});
