import {memo} from 'react';
import {
  Text as NativeText,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import type {TextVariant} from '@/theme';
import {Text} from '../Text';
import {styles} from './styles';

interface StatProps {
  name: string;
  /** A formatted quantity such as "8 yd R"; the text from its first space is drawn smaller. */
  value: string;
  variant: TextVariant;
  style?: StyleProp<ViewStyle>;
}

export const Stat = memo(function StatView({
  name,
  value,
  variant,
  style,
}: StatProps) {
  const [number = ''] = value.split(' ');
  return (
    <View accessible aria-label={`${name}: ${value}`} style={style}>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {name}
      </Text>
      <Text variant={variant} numberOfLines={1}>
        {number}
        <NativeText style={styles.suffix}>
          {value.slice(number.length)}
        </NativeText>
      </Text>
    </View>
  );
});
