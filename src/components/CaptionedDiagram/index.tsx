import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useFontScale} from '@/theme/useFontScale';
import {type ImpactAngles, ImpactDiagram} from '../ImpactDiagram';
import {styles} from './styles';

const DIAGRAM_SIZE = 144;
const MIN_CAPTION_WIDTH = 116;

interface CaptionedDiagramProps extends PropsWithChildren {
  angles: ImpactAngles;
}

/** An impact diagram with children beside it, or beneath it when large system text needs the width. */
export function CaptionedDiagram({angles, children}: CaptionedDiagramProps) {
  const fontScale = useFontScale();
  return (
    <View style={styles.container}>
      <ImpactDiagram angles={angles} size={DIAGRAM_SIZE} />
      <View
        style={[styles.caption, {flexBasis: MIN_CAPTION_WIDTH * fontScale}]}>
        {children}
      </View>
    </View>
  );
}
