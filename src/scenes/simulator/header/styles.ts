import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  viewSwitcher: {flex: 1, marginHorizontal: 'auto', maxWidth: 380},
});
