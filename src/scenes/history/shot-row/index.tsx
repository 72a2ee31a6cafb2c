import {memo, type RefObject, useRef} from 'react';
import {type AccessibilityActionEvent, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {IconButton} from '@/components/IconButton';
import {Touchable} from '@/components/Touchable';
import {translate} from '@/i18n';
import type {SavedShot} from '@/types/savedShot';
import type {Units} from '@/types/settings';
import type {ShotActions} from '../types';
import {ShotSummary} from './ShotSummary';
import {styles} from './styles';

const ROW_ACTIONS = [
  {name: 'rename', label: translate('history.rename'), icon: 'pencil-outline'},
  {
    name: 'delete',
    label: translate('history.delete'),
    icon: 'trash-can-outline',
  },
] as const;

interface ShotRowProps extends ShotActions {
  shot: SavedShot;
  units: Units;
  todayMs: number;
  onSwipeStart: (rowRef: RefObject<SwipeableMethods | null>) => void;
}

export const ShotRow = memo(function ShotRowView({
  shot,
  units,
  todayMs,
  onOpenShot,
  onOpenDialog,
  onSwipeStart,
}: ShotRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // True from the start of a swipe until the row has closed; a press in that time does not open the shot.
  const isSwipedRef = useRef(false);

  function runAction(kind: 'rename' | 'delete') {
    swipeableRef.current?.close();
    onOpenDialog({kind, shot});
  }

  function handleAccessibilityAction({
    nativeEvent: {actionName},
  }: AccessibilityActionEvent) {
    if (actionName === 'rename' || actionName === 'delete') {
      runAction(actionName);
    }
  }

  // Hidden from screen readers, which use the row's accessibility actions.
  const renderActions = () => (
    <View aria-hidden style={styles.actions}>
      {ROW_ACTIONS.map(({name, label, icon}) => (
        <IconButton
          key={name}
          icon={icon}
          label={label}
          labelColor="text"
          onPress={() => runAction(name)}
          style={[styles.action, styles[name]]}
        />
      ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={40}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => {
        isSwipedRef.current = true;
        onSwipeStart(swipeableRef);
      }}
      onSwipeableClose={() => {
        isSwipedRef.current = false;
      }}>
      <Touchable
        testID="shot-row"
        accessibilityActions={ROW_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => {
          if (!isSwipedRef.current) {
            onOpenShot(shot);
          }
        }}
        style={styles.row}>
        <ShotSummary shot={shot} units={units} todayMs={todayMs} />
      </Touchable>
    </Swipeable>
  );
});
