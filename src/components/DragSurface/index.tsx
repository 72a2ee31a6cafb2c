import {memo, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGesture,
} from 'react-native-gesture-handler';
import type {ScreenPoint} from '@/types/geometry';
import {findMinimum} from '@/utils/math';
import {useFrameThrottle} from '@/utils/useFrameThrottle';
import {useLatestRef} from '@/utils/useLatestRef';
import {useActiveField} from '../ActiveField';

const HANDLE_TOUCH_RADIUS = 28;

export interface Handle<Name> extends ScreenPoint {
  name: Name;
}

interface DragSurfaceProps<Name> {
  testID: string;
  handles: Handle<Name>[];
  onDragStart: (name: Name) => void;
  /** Called at most once per frame, with the handle displaced by the touch's translation. */
  onDrag: (handle: Handle<Name>) => void;
  /** Also called when the gesture is cancelled. */
  onDragEnd: () => void;
}

/** The area around the handles. A touch outside it is left to an enclosing ScrollView. */
function getTouchArea(handles: ScreenPoint[]) {
  const xValues = handles.map(handle => handle.x);
  const yValues = handles.map(handle => handle.y);
  const left = Math.min(...xValues) - HANDLE_TOUCH_RADIUS;
  const top = Math.min(...yValues) - HANDLE_TOUCH_RADIUS;
  return {
    position: 'absolute',
    left,
    top,
    width: Math.max(...xValues) + HANDLE_TOUCH_RADIUS - left,
    height: Math.max(...yValues) + HANDLE_TOUCH_RADIUS - top,
  } as const;
}

const GestureArea = memo(function GestureAreaView({
  gesture,
}: {
  gesture: PanGesture;
}) {
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

/** Routes each drag to the handle nearest to the initial touch. Handle positions are relative to the parent view. */
export function DragSurface<Name>({testID, ...props}: DragSurfaceProps<Name>) {
  const latestRef = useLatestRef({...props, activeField: useActiveField()});
  const dragRef = useRef<{
    origin: Handle<Name>;
    position?: Handle<Name>;
  } | null>(null);
  const scheduleDrag = useFrameThrottle(props.onDrag);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testID)
        .runOnJS(true)
        // Activates before an enclosing ScrollView can take a vertical drag.
        .minDistance(0)
        .onBegin(({x, y}) => {
          const {handles, activeField, onDragStart} = latestRef.current;
          const {left, top} = getTouchArea(handles);
          const origin = findMinimum(handles, handle =>
            Math.hypot(handle.x - left - x, handle.y - top - y),
          );
          dragRef.current = {origin};
          activeField?.finishEditing();
          onDragStart(origin.name);
        })
        .onUpdate(({translationX, translationY}) => {
          const drag = dragRef.current;
          if (drag) {
            drag.position = {
              name: drag.origin.name,
              x: drag.origin.x + translationX,
              y: drag.origin.y + translationY,
            };
            scheduleDrag(drag.position);
          }
        })
        .onFinalize(() => {
          const {onDrag, onDragEnd} = latestRef.current;
          scheduleDrag.cancel();
          if (dragRef.current?.position) {
            onDrag(dragRef.current.position);
          }
          dragRef.current = null;
          onDragEnd();
        }),
    [testID, latestRef, scheduleDrag],
  );

  return (
    <View testID={testID} style={getTouchArea(props.handles)}>
      <GestureArea gesture={gesture} />
    </View>
  );
}
