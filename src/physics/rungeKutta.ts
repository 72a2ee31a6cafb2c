// The stepper writes into preallocated objects: Hermes has no JIT, and allocating per step more than doubles the cost of a flight.
import {
  computeAcceleration,
  SPIN_RETENTION_PER_S,
  type Vector,
} from './aerodynamics';

/** Position in m, velocity in m/s, and spin. */
export interface State {
  x: number;
  y: number;
  z: number;
  vx: number;
  vy: number;
  vz: number;
  spinRpm: number;
}

/** Returns a classical fourth-order Runge-Kutta step, which writes the state after dt into output. Spin uses its exact solution. */
export function createRungeKuttaStepper(spinAxis: Vector, dt: number) {
  const k1 = {x: 0, y: 0, z: 0};
  const k2 = {...k1};
  const k3 = {...k1};
  const k4 = {...k1};
  const halfDt = dt / 2;
  const sixthDt = dt / 6;
  const halfStepSpinRetention = SPIN_RETENTION_PER_S ** halfDt;

  // prettier-ignore
  return (output: State, {x, y, z, vx, vy, vz, spinRpm}: State): void => {
    const middleSpinRpm = spinRpm * halfStepSpinRetention;
    output.spinRpm = middleSpinRpm * halfStepSpinRetention;

    computeAcceleration(k1, vx,                 vy,                 vz,                 spinRpm,        spinAxis);
    computeAcceleration(k2, vx + k1.x * halfDt, vy + k1.y * halfDt, vz + k1.z * halfDt, middleSpinRpm,  spinAxis);
    computeAcceleration(k3, vx + k2.x * halfDt, vy + k2.y * halfDt, vz + k2.z * halfDt, middleSpinRpm,  spinAxis);
    computeAcceleration(k4, vx + k3.x * dt,     vy + k3.y * dt,     vz + k3.z * dt,     output.spinRpm, spinAxis);

    output.vx = vx + sixthDt * (k1.x + 2 * (k2.x + k3.x) + k4.x);
    output.vy = vy + sixthDt * (k1.y + 2 * (k2.y + k3.y) + k4.y);
    output.vz = vz + sixthDt * (k1.z + 2 * (k2.z + k3.z) + k4.z);

    // The same 1-2-2-1 weighting of the four stage velocities above, simplified.
    output.x = x + dt * (vx + sixthDt * (k1.x + k2.x + k3.x));
    output.y = y + dt * (vy + sixthDt * (k1.y + k2.y + k3.y));
    output.z = z + dt * (vz + sixthDt * (k1.z + k2.z + k3.z));
  };
}
