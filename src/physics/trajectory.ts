import type {FlightPoint} from '@/types/shot';

const MAX_SAMPLE_COUNT = 100;

/** Records the position at every integration step in preallocated arrays. */
export function createTrajectoryRecorder(maxStepCount: number) {
  const xValues = new Float64Array(maxStepCount);
  const yValues = new Float64Array(maxStepCount);
  const zValues = new Float64Array(maxStepCount);

  return {
    recordPosition(stepIndex: number, {x, y, z}: FlightPoint): void {
      xValues[stepIndex] = x;
      yValues[stepIndex] = y;
      zValues[stepIndex] = z;
    },
    /** Decimates the first stepCount positions to at most MAX_SAMPLE_COUNT, at equal intervals. */
    getSamples(stepCount: number): FlightPoint[] {
      const stride = Math.ceil(stepCount / MAX_SAMPLE_COUNT);
      const samples: FlightPoint[] = [];
      for (let index = 0; index < stepCount; index += stride) {
        samples.push({
          x: xValues[index]!,
          y: yValues[index]!,
          z: zValues[index]!,
        });
      }
      return samples;
    },
  };
}
