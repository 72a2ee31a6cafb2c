import {memo} from 'react';
import {Text as NativeText} from 'react-native';
import type {TextVariant} from '@/theme';
import {Text} from '../Text';
import {styles} from './styles';

const Suffix = memo(NativeText);

interface QuantityProps {
  /** For screen readers. */
  name: string;
  /** A formatted quantity such as "8 yd R"; the text after the number is drawn smaller. */
  value: string;
  variant: TextVariant;
}

export const Quantity = memo(function QuantityView({
  name,
  value,
  variant,
}: QuantityProps) {
  const [number = ''] = value.split(' ');
  return (
    <Text
      accessible
      aria-label={`${name}: ${value}`}
      variant={variant}
      numberOfLines={1}>
      {number}
      <Suffix style={styles.suffix}>{value.slice(number.length)}</Suffix>
    </Text>
  );
});
