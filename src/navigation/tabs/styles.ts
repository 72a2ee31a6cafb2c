import {StyleSheet} from 'react-native';
import {colors, sizes} from '@/theme';

export const styles = StyleSheet.create({
  pages: {flex: 1, overflow: 'hidden'},
  hiddenPage: {transform: [{translateX: '-200%'}]},
  bar: {
    backgroundColor: colors.chrome,
    borderTopColor: colors.border,
    borderTopWidth: sizes.border,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  tab: {flex: 1, maxWidth: sizes.maxContentWidth / 2, paddingTop: 2},
});
