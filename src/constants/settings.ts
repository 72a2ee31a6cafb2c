import type {ChartView, Settings} from '@/types/settings';

export const CHART_VIEWS: readonly ChartView[] = ['top', 'side'];

export const DEFAULT_SETTINGS: Settings = {
  handedness: 'right',
  units: 'imperial',
  ghostDefault: true,
  defaultClubId: 'driver',
  lastView: 'top',
};
