import {useNavigation} from '@react-navigation/native';
import {useAppDispatch, useAppSelector} from '@/data/redux/hooks';
import {selectView, updateSettings} from '@/data/redux/settings';
import type {ChartView} from '@/types/settings';

export function useHeaderViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return {
    view: useAppSelector(selectView),
    onChangeView: (view: ChartView) =>
      dispatch(updateSettings({lastView: view})),
    onOpenSettings: () => navigation.navigate('Settings'),
  };
}
