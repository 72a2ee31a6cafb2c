import type {ClubId} from '@/types/shot';

interface ClubPreset {
  category: 'wood' | 'iron' | 'wedge';
  loftDeg: number;
  ballSpeedMph: number;
  spinRpm: number;
  attackDeg: number;
  /** Ball speed divided by club speed. */
  smashFactor: number;
  /** Fraction of the start direction that comes from the face; the rest comes from the path. */
  faceWeight: number;
}

/** The driver club speed of the golfer whom the presets describe. */
export const PRESET_DRIVER_SPEED_MPH = 111;

// prettier-ignore
export const CLUB_PRESETS: Record<ClubId, ClubPreset> = {
  driver: {category: 'wood',  loftDeg: 10.5, ballSpeedMph: 165, spinRpm:  2600, attackDeg:  2,   smashFactor: 1.48, faceWeight: 0.85},
  '3w':   {category: 'wood',  loftDeg: 15,   ballSpeedMph: 156, spinRpm:  3650, attackDeg: -3,   smashFactor: 1.48, faceWeight: 0.83},
  '5w':   {category: 'wood',  loftDeg: 18,   ballSpeedMph: 149, spinRpm:  4350, attackDeg: -3.5, smashFactor: 1.47, faceWeight: 0.82},
  '4i':   {category: 'iron',  loftDeg: 24,   ballSpeedMph: 139, spinRpm:  4850, attackDeg: -3.5, smashFactor: 1.43, faceWeight: 0.79},
  '5i':   {category: 'iron',  loftDeg: 27,   ballSpeedMph: 133, spinRpm:  5350, attackDeg: -3.5, smashFactor: 1.41, faceWeight: 0.78},
  '6i':   {category: 'iron',  loftDeg: 30.5, ballSpeedMph: 127, spinRpm:  6250, attackDeg: -4,   smashFactor: 1.38, faceWeight: 0.76},
  '7i':   {category: 'iron',  loftDeg: 34,   ballSpeedMph: 120, spinRpm:  7000, attackDeg: -4,   smashFactor: 1.33, faceWeight: 0.75},
  '8i':   {category: 'iron',  loftDeg: 38,   ballSpeedMph: 114, spinRpm:  8000, attackDeg: -4.5, smashFactor: 1.32, faceWeight: 0.74},
  '9i':   {category: 'iron',  loftDeg: 42,   ballSpeedMph: 107, spinRpm:  8650, attackDeg: -4.5, smashFactor: 1.28, faceWeight: 0.73},
  pw:     {category: 'wedge', loftDeg: 46,   ballSpeedMph: 100, spinRpm:  9300, attackDeg: -5,   smashFactor: 1.23, faceWeight: 0.72},
  gw:     {category: 'wedge', loftDeg: 51,   ballSpeedMph:  90, spinRpm:  9650, attackDeg: -5,   smashFactor: 1.22, faceWeight: 0.71},
  sw:     {category: 'wedge', loftDeg: 56,   ballSpeedMph:  80, spinRpm: 10000, attackDeg: -5,   smashFactor: 1.2,  faceWeight: 0.7},
  lw:     {category: 'wedge', loftDeg: 60,   ballSpeedMph:  70, spinRpm: 10200, attackDeg: -5,   smashFactor: 1.12, faceWeight: 0.69},
};

/** Longest club first. */
export const CLUB_IDS = Object.keys(CLUB_PRESETS) as ClubId[];
