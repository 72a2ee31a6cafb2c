import {View} from 'react-native';
import {DragSurface} from '@/components/DragSurface';
import {ImpactDiagram} from '@/components/ImpactDiagram';
import {useDiagramViewModel} from './useDiagramViewModel';

interface DraggableDiagramProps {
  size: number;
}

export function DraggableDiagram({size}: DraggableDiagramProps) {
  const {angles, activeHandle, ...dragProps} = useDiagramViewModel(size);
  return (
    <View>
      <ImpactDiagram angles={angles} size={size} activeHandle={activeHandle} />
      <DragSurface testID="impact-diagram" {...dragProps} />
    </View>
  );
}
