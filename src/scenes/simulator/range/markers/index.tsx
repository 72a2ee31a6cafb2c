import {memo} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/Text';
import type {Shot} from '@/types/shot';
import type {RangeFraming} from '../framing';
import {layOutMarkers, type MarkerLabel} from './layout';
import {styles} from './styles';

const MarkerText = memo(function MarkerTextView({text, ...box}: MarkerLabel) {
  return (
    <View testID="distance-marker" style={[styles.label, box]}>
      <Text variant="caption">{text}</Text>
    </View>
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
    <MarkerText key={label.text} {...label} />
  ));
}
