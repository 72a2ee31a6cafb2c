import type {FlightPoint} from '@/types/shot';

/** Even, so that halving the samples keeps the first and the latest. */
const MAX_SAMPLE_COUNT = 120;

/** Collects positions at equal intervals without knowing the flight time: at MAX_SAMPLE_COUNT, it doubles the interval. */
export function createTrajectoryRecorder() {
  let samples: FlightPoint[] = [];
  let stepsPerSample = 1;

  return {
    recordPosition(stepIndex: number, position: FlightPoint): void {
      if (stepIndex % stepsPerSample !== 0) {
        return;
      }
      samples.push({x: position.x, y: position.y, z: position.z});
      if (samples.length > MAX_SAMPLE_COUNT) {
        samples = samples.filter((_, index) => index % 2 === 0);
        stepsPerSample *= 2;
      }
    },
    getSamples: () => samples,
  };
}
