import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import type {Size} from '@/types/geometry';
import {memoWithChildren} from '@/utils/memoWithChildren';

interface ChartLayerProps extends PropsWithChildren {
  size: Size;
}

/** Android redraws a whole Svg on any change, so a chart keeps its grid and its flight in separate layers. */
export const ChartLayer = memoWithChildren(function ChartLayerView({
  size,
  children,
}: ChartLayerProps) {
  return (
    <Svg
      width={size.width}
      height={size.height}
      style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
});
