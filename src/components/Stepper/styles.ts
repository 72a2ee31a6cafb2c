import {StyleSheet} from 'react-native';
import {colors, radii, sizes, typography} from '@/theme';

export const styles = StyleSheet.create({
  stepper: {
    backgroundColor: colors.control,
    borderRadius: radii.control,
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
  },
  editing: {
    outlineColor: colors.tracer,
    outlineStyle: 'solid',
    outlineWidth: sizes.border,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  focusOverlay: {
    bottom: 0,
    left: sizes.touchTarget,
    position: 'absolute',
    right: sizes.touchTarget,
    top: 0,
  },
  field: {
    color: colors.text,
    flex: 1,
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    minWidth: 0,
    padding: 0,
    textAlign: 'center',
  },
  captionedField: {paddingTop: typography.caption.lineHeight},
  caption: {
    alignItems: 'center',
    left: 0,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: 3,
  },
});
