import {Platform, StyleSheet} from 'react-native';
import {colors, sizes} from '@/theme';

/** The library fixes the height of the iOS slider. */
const IOS_SLIDER_HEIGHT = 40;

export const styles = StyleSheet.create({
  container: {height: sizes.touchTarget, justifyContent: 'center'},
  slider: {
    // The row direction stretches the native view to the full height.
    flexDirection: 'row',
    height: Platform.OS === 'ios' ? IOS_SLIDER_HEIGHT : sizes.touchTarget,
  },
  centerMark: {
    alignSelf: 'center',
    backgroundColor: colors.clubShaft,
    borderRadius: 1,
    height: 12,
    position: 'absolute',
    width: 2,
  },
});
