import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useActiveField} from '@/components/ActiveField';
import {useKeyboardHeight} from '@/context/useKeyboardHeight';
import {useAppSelector} from '@/data/redux/hooks';
import {selectLoadCount} from '@/data/redux/session';
import {useFontScale} from '@/theme/useFontScale';
import {computeSimulatorLayout} from './layout';
import {useShareFlow} from './share-card/useShareFlow';

export function useSimulatorViewModel() {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const keyboardHeight = useKeyboardHeight();
  const isEditing = useActiveField() !== null;

  const safeArea = {
    width: frame.width,
    height: frame.height - insets.top - insets.bottom,
  };
  const keyboardOverlap = isEditing
    ? Math.max(0, keyboardHeight - insets.bottom)
    : 0;

  return {
    ...computeSimulatorLayout(safeArea, keyboardOverlap, fontScale),
    fontScale,
    keyboardHeight,
    loadCount: useAppSelector(selectLoadCount),
    topInset: insets.top,
    shareFlow: useShareFlow(),
  };
}
