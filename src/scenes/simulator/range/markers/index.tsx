import {memo} from 'react';
import {Text} from '@/components/Text';
import type {Shot} from '@/types/shot';
import type {RangeFraming} from '../framing';
import {LABEL_HEIGHT, layOutMarkers, type MarkerLabel} from './layout';
import {styles} from './styles';

const MarkerText = memo(function MarkerTextView({
  text,
  x,
  y,
  width,
}: MarkerLabel) {
  return (
    <Text
      testID="distance-marker"
      variant="caption"
      style={[
        styles.label,
        {left: x - width / 2, top: y - LABEL_HEIGHT / 2, width},
      ]}>
      {text}
    </Text>
  );
});

interface DistanceMarkersProps extends RangeFraming {
  shot: Shot;
  ghost: Shot | null;
}

/** Native text at projected positions, so that it has the same size from every angle. */
export function DistanceMarkers({
  markers,
  camera,
  shot,
  ghost,
}: DistanceMarkersProps) {
  return layOutMarkers(markers, shot, ghost, camera).map(label => (
    <MarkerText
      key={label.text}
      {...label}
      x={Math.round(label.x)}
      y={Math.round(label.y)}
    />
  ));
}
