import {memo} from 'react';
import type {TextVariant} from '@/theme';
import {Text, TextSpan} from '../Text';
import {styles} from './styles';

interface QuantityProps {
  /** A formatted quantity such as "8 yd R"; the text after the number is drawn smaller. */
  value: string;
  variant: TextVariant;
  'aria-label'?: string;
}

export const Quantity = memo(function QuantityView({
  value,
  ...textProps
}: QuantityProps) {
  const [number = ''] = value.split(' ');
  return (
    <Text numberOfLines={1} {...textProps}>
      {number}
      <TextSpan style={styles.suffix}>{value.slice(number.length)}</TextSpan>
    </Text>
  );
});
