import {Platform, StyleSheet} from 'react-native';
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
  fieldContainer: {flex: 1, flexDirection: 'row'},
  // On Android, a centered TextInput would consume a scroll that starts on it. This also blocks TalkBack's explore-by-touch.
  idleFieldContainer:
    Platform.OS === 'android' ? {pointerEvents: 'box-only'} : {},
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
