import {useState} from 'react';
import {shallowEqual} from 'react-redux';
import type {Handle} from '@/components/DragSurface';
import {getHandleAngle, getHandlePosition} from '@/components/ImpactDiagram';
import {useAppDispatch, useAppSelector} from '@/data/redux/hooks';
import {commitInput, selectInputs} from '@/data/redux/session';
import type {AngleName} from '@/types/shot';
import {useInputDrag} from '../useInputDrag';

const HANDLE_NAMES: AngleName[] = ['faceDeg', 'pathDeg'];

export function useDiagramViewModel(size: number) {
  const dispatch = useAppDispatch();
  const dragInput = useInputDrag();
  const [activeHandle, setActiveHandle] = useState<AngleName | null>(null);
  const angles = useAppSelector(state => {
    const {faceDeg, pathDeg, handedness} = selectInputs(state);
    return {faceDeg, pathDeg, handedness};
  }, shallowEqual);

  return {
    angles,
    activeHandle,
    handles: HANDLE_NAMES.map(name => ({
      name,
      ...getHandlePosition(name, angles, size),
    })),
    onDragStart: (name: AngleName) => setActiveHandle(name),
    onDrag: ({name, ...position}: Handle<AngleName>) =>
      dragInput(name, getHandleAngle(name, position, angles.handedness, size)),
    onDragEnd: () => {
      setActiveHandle(null);
      dispatch(commitInput());
    },
  };
}
