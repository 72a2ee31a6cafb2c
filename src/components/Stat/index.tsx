import {memo} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {Quantity, type QuantityProps} from '../Quantity';
import {Text} from '../Text';

interface StatProps extends QuantityProps {
  name: string;
  style?: StyleProp<ViewStyle>;
}

export const Stat = memo(function StatView({
  name,
  value,
  variant,
  style,
}: StatProps) {
  return (
    <View accessible aria-label={`${name}: ${value}`} style={style}>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {name}
      </Text>
      <Quantity value={value} variant={variant} />
    </View>
  );
});
