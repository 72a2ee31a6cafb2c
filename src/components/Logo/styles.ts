import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  logo: {alignItems: 'center', height: 30, justifyContent: 'center', width: 42},
  plate: {
    borderRadius: 9,
    height: 30,
    transform: [{skewX: '-14deg'}],
    width: 36,
  },
  mark: {height: 22, position: 'absolute', width: 22},
});
