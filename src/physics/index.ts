export {COARSE_TIME_STEP_S, integrateFlight} from './flight';
export {
  computeLaunchConditions,
  computeStartDirection,
  MIN_LAUNCH_DEG,
  solveFaceAndPath,
} from './impact';
