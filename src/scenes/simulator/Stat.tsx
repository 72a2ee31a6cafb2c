import type {PropsWithChildren} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {Text} from '@/components/Text';

interface StatProps extends PropsWithChildren {
  name: string;
  style: StyleProp<ViewStyle>;
}

/** A name above a Quantity; screen readers speak the two as one element. */
export function Stat({name, style, children}: StatProps) {
  return (
    <View accessible testID={`${name} stat`} style={style}>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {name}
      </Text>
      {children}
    </View>
  );
}
