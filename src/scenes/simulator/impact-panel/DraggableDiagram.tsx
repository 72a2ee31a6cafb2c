import {DragSurface} from '@/components/DragSurface';
import {ImpactDiagram} from '@/components/ImpactDiagram';
import {MemoView} from '@/components/MemoView';
import {useDiagramViewModel} from './useDiagramViewModel';

interface DraggableDiagramProps {
  size: number;
}

export function DraggableDiagram({size}: DraggableDiagramProps) {
  const {angles, activeHandle, ...dragProps} = useDiagramViewModel(size);
  return (
    <MemoView>
      <ImpactDiagram angles={angles} size={size} activeHandle={activeHandle} />
      <DragSurface testID="impact-diagram" {...dragProps} />
    </MemoView>
  );
}
