import type {Settings} from '@/types/settings';

export interface SettingsPanelProps {
  settings: Settings;
  onChange: <Field extends keyof Settings>(
    field: Field,
    value: Settings[Field],
  ) => void;
}
