export {createClubInputs} from './clubInputs';
export {describeCarryChange, describeDifference} from './comparison';
export {
  describeAngle,
  describeAngles,
  describeDirection,
  describeFinish,
  describeSide,
} from './directions';
export {
  computeDispersion,
  FACE_ERROR_DEG,
  SPEED_ERROR_PERCENT,
} from './dispersion';
export {computeExtents, type Extents} from './extents';
export {
  getFinishDirection,
  getGroundDistance,
  getLandingPoint,
  getStartLinePoint,
} from './ground';
export {getLateralSign} from './handedness';
export {
  classifyCurve,
  classifyStart,
  describeClubAndLabel,
  getShotLabel,
  MAX_MILD_CURVE_DEG,
} from './label';
export {
  getShot,
  isFiniteResult,
  isVeryLowLaunch,
  simulateCoarseFlight,
  simulateShot,
} from './simulateShot';
