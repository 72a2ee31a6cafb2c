import type {PropsWithChildren} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {Text} from '@/components/Text';

interface StatProps extends PropsWithChildren {
  name: string;
  style: StyleProp<ViewStyle>;
}

/** A name above a Quantity. Screen readers skip the name, which the Quantity's label includes. */
export function Stat({name, style, children}: StatProps) {
  return (
    <View style={style}>
      <Text aria-hidden variant="caption" color="textMuted" numberOfLines={1}>
        {name}
      </Text>
      {children}
    </View>
  );
}
