import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import type {Size} from '@/types/geometry';
import {MaxFontScaleContext} from '../Text';
import {styles} from './styles';

interface ChartFrameProps extends PropsWithChildren {
  size: Size;
  description: string;
  /** Spoken after description. */
  notes?: string[];
}

/** One image to a screen reader. Its labels are part of the drawing and do not follow the system font scale. */
export function ChartFrame({
  size,
  description,
  notes = [],
  children,
}: ChartFrameProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={[description, ...notes.map(note => `${note}.`)].join(' ')}
      style={[styles.frame, size]}>
      <MaxFontScaleContext value={1}>{children}</MaxFontScaleContext>
    </View>
  );
}
