import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from '@/theme';

export const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.panel,
    borderColor: colors.border,
    borderRadius: radii.panel,
    borderWidth: sizes.border,
    overflow: 'hidden',
  },
  selected: {borderColor: colors.tracer},
  onSheet: {backgroundColor: colors.chrome},
});
