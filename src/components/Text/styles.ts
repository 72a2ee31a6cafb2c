import {StyleSheet} from 'react-native';
import {typography} from '@/theme';

export const styles = StyleSheet.create(typography);
