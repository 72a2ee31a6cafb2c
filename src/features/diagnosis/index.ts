export {getCoaching} from './coaching';
export {
  type Correction,
  MAX_ON_TARGET_DEG,
  needsCorrection,
  suggestCorrections,
} from './corrections';
export {
  type Diagnosis,
  diagnoseObservedShot,
  diagnoseSimulatedShot,
} from './diagnosis';
export {estimateSwing} from './estimateSwing';
export {explainCause} from './explanation';
export {
  clampFinish,
  getObservedRanges,
  getObservedTrack,
  type ObservedShot,
  snapObservedShot,
} from './observedShot';
export {createShotShapes, type ShotShape} from './shapes';
