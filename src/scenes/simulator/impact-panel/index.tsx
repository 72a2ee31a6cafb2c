import {View} from 'react-native';
import {Panel} from '@/components/Panel';
import {AngleControl} from './AngleControl';
import {DraggableDiagram} from './DraggableDiagram';
import {styles} from './styles';

const DIAGRAM_WIDTH_RATIO = 0.45;
const STACKED_DIAGRAM_SIZE = 200;

interface ImpactPanelProps {
  width: number;
  isStacked: boolean;
}

export function ImpactPanel({width, isStacked}: ImpactPanelProps) {
  return (
    <Panel style={isStacked ? styles.stackedPanel : styles.panel}>
      <DraggableDiagram
        size={
          isStacked
            ? STACKED_DIAGRAM_SIZE
            : Math.round(width * DIAGRAM_WIDTH_RATIO)
        }
      />
      <View style={isStacked ? styles.stackedControls : styles.controls}>
        <AngleControl name="faceDeg" color="face" />
        <AngleControl name="pathDeg" color="path" />
      </View>
    </Panel>
  );
}
