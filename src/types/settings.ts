import type {ClubId, Handedness} from './shot';

export type Units = 'imperial' | 'metric';

export type ChartView = 'top' | 'side' | '3d';

export interface Settings {
  handedness: Handedness;
  units: Units;
  ghostDefault: boolean;
  defaultClubId: ClubId;
  /** Scales the presets that a club pick and Reset load. */
  driverClubSpeedMph: number;
  lastView: ChartView;
}
