import {useNavigation} from '@react-navigation/native';
import {useKeyboardHeight} from '@/context/useKeyboardHeight';
import {useReportWriteFailure} from '@/context/useReportWriteFailure';
import {useAppDispatch, useAppSelector} from '@/data/redux/hooks';
import {saveSettings, selectSettings} from '@/data/redux/settings';
import type {Settings} from '@/types/settings';

export function useSettingsViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const reportWriteFailure = useReportWriteFailure();
  const settings = useAppSelector(selectSettings);

  return {
    settings,
    keyboardHeight: useKeyboardHeight(),
    onChange: async <Field extends keyof Settings>(
      field: Field,
      value: Settings[Field],
    ) => {
      if (value !== settings[field]) {
        reportWriteFailure(await dispatch(saveSettings({[field]: value})));
      }
    },
    onClose: () => navigation.goBack(),
  };
}
