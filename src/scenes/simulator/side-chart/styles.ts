import {StyleSheet} from 'react-native';
import {CHIP_GAP} from './freeSpace';

export const styles = StyleSheet.create({
  chipGroup: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: CHIP_GAP,
    justifyContent: 'center',
    position: 'absolute',
  },
});
