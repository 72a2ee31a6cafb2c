import {StyleSheet} from 'react-native';
import {CHIP_GAP} from './placement';

export const styles = StyleSheet.create({
  chipBox: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: CHIP_GAP,
    justifyContent: 'center',
    position: 'absolute',
  },
});
