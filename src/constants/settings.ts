import type {ChartView, Settings, Units} from '@/types/settings';
import type {Handedness} from '@/types/shot';

export const HANDEDNESS_OPTIONS: readonly Handedness[] = ['right', 'left'];
export const UNIT_OPTIONS: readonly Units[] = ['imperial', 'metric'];
export const CHART_VIEWS: readonly ChartView[] = ['top', 'side', '3d'];

export const DEFAULT_SETTINGS: Settings = {
  handedness: 'right',
  units: 'imperial',
  ghostDefault: true,
  defaultClubId: 'driver',
  lastView: 'top',
};
