import type {PropsWithChildren} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useFontScale} from '@/theme/useFontScale';
import {type ImpactAngles, ImpactDiagram} from '../ImpactDiagram';
import {styles} from './styles';

const MAX_DIAGRAM_SIZE = 144;
/** The part of the window's width that the caption and the margins need. */
const RESERVED_WIDTH = 216;
const MIN_CAPTION_WIDTH = 116;

interface CaptionedDiagramProps extends PropsWithChildren {
  angles: ImpactAngles;
}

/** An impact diagram with children beside it, or beneath it when large system text needs the width. */
export function CaptionedDiagram({angles, children}: CaptionedDiagramProps) {
  const fontScale = useFontScale();
  const diagramSize = Math.min(
    MAX_DIAGRAM_SIZE,
    useWindowDimensions().width - RESERVED_WIDTH,
  );

  return (
    <View style={styles.container}>
      <ImpactDiagram angles={angles} size={diagramSize} />
      <View
        style={[styles.caption, {flexBasis: MIN_CAPTION_WIDTH * fontScale}]}>
        {children}
      </View>
    </View>
  );
}
