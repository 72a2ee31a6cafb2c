import {memo} from 'react';
import {Text as NativeText} from 'react-native';
import type {TextVariant} from '@/theme';
import {Text} from '../Text';
import {styles} from './styles';

const Suffix = memo(NativeText);

export interface QuantityProps {
  /** A formatted quantity such as "8 yd R"; the text after the number is drawn smaller. */
  value: string;
  variant: TextVariant;
}

export function Quantity({value, variant}: QuantityProps) {
  const [number = ''] = value.split(' ');
  return (
    <Text variant={variant} numberOfLines={1}>
      {number}
      <Suffix style={styles.suffix}>{value.slice(number.length)}</Suffix>
    </Text>
  );
}
