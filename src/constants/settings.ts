import type {NumericRange} from '@/types/numericRange';
import type {ChartView, Settings, Units} from '@/types/settings';
import type {Handedness} from '@/types/shot';
import {PRESET_DRIVER_SPEED_MPH} from './clubs';

export const HANDEDNESS_OPTIONS: readonly Handedness[] = ['right', 'left'];
export const UNIT_OPTIONS: readonly Units[] = ['imperial', 'metric'];
export const CHART_VIEWS: readonly ChartView[] = ['top', 'side', '3d'];

export const DRIVER_SPEED_RANGE: NumericRange = {min: 60, max: 130, step: 1};

export const DEFAULT_SETTINGS: Settings = {
  handedness: 'right',
  units: 'imperial',
  ghostDefault: true,
  defaultClubId: 'driver',
  driverClubSpeedMph: PRESET_DRIVER_SPEED_MPH,
  lastView: 'top',
};
