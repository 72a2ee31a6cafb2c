import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  splash: {alignItems: 'center', flex: 1, justifyContent: 'center'},
});
