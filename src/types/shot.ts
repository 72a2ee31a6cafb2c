import type {TextPart} from './text';

export type Handedness = 'right' | 'left';

export type ClubId =
  | 'driver'
  | '3w'
  | '5w'
  | '4i'
  | '5i'
  | '6i'
  | '7i'
  | '8i'
  | '9i'
  | 'pw'
  | 'gw'
  | 'sw'
  | 'lw';

/** A swing in the golfer's frame: positive faceDeg is open and positive pathDeg is in-to-out, for both hands. */
export interface ShotInputs {
  faceDeg: number;
  pathDeg: number;
  loftDeg: number;
  attackDeg: number;
  ballSpeedMph: number;
  spinRpm: number;
  clubId: ClubId;
  handedness: Handedness;
}

/** The six numeric inputs. */
export type InputName = Exclude<keyof ShotInputs, 'clubId' | 'handedness'>;

/** The two inputs that set the start direction and the curve. */
export type AngleName = 'faceDeg' | 'pathDeg';

/** Meters from the tee in the range's frame: x is downrange, y is right of the target line. */
export interface GroundPoint {
  x: number;
  y: number;
}

/** A GroundPoint with its height z in meters. */
export interface FlightPoint extends GroundPoint {
  z: number;
}

/** A flight seen from above. */
export interface GroundTrack {
  points: GroundPoint[];
  landingPoint: GroundPoint;
  startDirDeg: number;
}

export interface Flight {
  /** Samples at equal time intervals from the tee, followed by landingPoint. */
  points: FlightPoint[];
  landingPoint: FlightPoint;
  /** Straight ground distance from the tee to landingPoint. */
  carryM: number;
  lateralM: number;
  apexM: number;
  descentDeg: number;
  flightTimeS: number;
}

/** Why the ball starts and curves as it does, in two lines. */
export interface ShotCause {
  faceToPathText: string;
  toTargetParts: TextPart[];
  /** Both lines as plain text. */
  causeText: string;
}

/** An outcome in the range's frame: a positive lateral value is right of the target, for both hands. */
export interface ShotResult extends Flight, ShotCause {
  /** Lateral offset of landingPoint from the start line. */
  curveM: number;
  startDirDeg: number;
  launchDeg: number;
  spinAxisDeg: number;
  sideSpinRpm: number;
  clubSpeedMph: number;
  label: string;
}

export interface Shot {
  inputs: ShotInputs;
  result: ShotResult;
}
