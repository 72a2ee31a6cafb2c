import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '@/types/geometry';

/** The size of the view that receives onLayout; initialSize applies until its first layout. */
export function useMeasuredSize(initialSize: Size) {
  const [size, setSize] = useState(initialSize);
  return {
    size,
    onLayout: ({nativeEvent: {layout}}: LayoutChangeEvent) =>
      setSize({width: layout.width, height: layout.height}),
  };
}
