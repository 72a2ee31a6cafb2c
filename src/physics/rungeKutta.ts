// The stepper writes into preallocated objects: Hermes has no JIT, and allocating per step more than doubles the cost of a flight.

/** Position in m and velocity in m/s. */
export interface State {
  x: number;
  y: number;
  z: number;
  vx: number;
  vy: number;
  vz: number;
}

/** Writes the acceleration in m/s² at the velocity (vx, vy, vz) and timeS into output. */
export type AccelerationFunction = (
  output: {x: number; y: number; z: number},
  vx: number,
  vy: number,
  vz: number,
  timeS: number,
) => void;

/** Returns a classical fourth-order Runge-Kutta step, which writes the state at timeS + dt into output. */
export function createRungeKuttaStepper(
  computeAcceleration: AccelerationFunction,
  dt: number,
) {
  const k1 = {x: 0, y: 0, z: 0};
  const k2 = {...k1};
  const k3 = {...k1};
  const k4 = {...k1};
  const halfDt = dt / 2;
  const sixthDt = dt / 6;

  // prettier-ignore
  return (output: State, {x, y, z, vx, vy, vz}: State, timeS: number): void => {
    computeAcceleration(k1, vx,                 vy,                 vz,                 timeS);
    computeAcceleration(k2, vx + k1.x * halfDt, vy + k1.y * halfDt, vz + k1.z * halfDt, timeS + halfDt);
    computeAcceleration(k3, vx + k2.x * halfDt, vy + k2.y * halfDt, vz + k2.z * halfDt, timeS + halfDt);
    computeAcceleration(k4, vx + k3.x * dt,     vy + k3.y * dt,     vz + k3.z * dt,     timeS + dt);

    output.vx = vx + sixthDt * (k1.x + 2 * (k2.x + k3.x) + k4.x);
    output.vy = vy + sixthDt * (k1.y + 2 * (k2.y + k3.y) + k4.y);
    output.vz = vz + sixthDt * (k1.z + 2 * (k2.z + k3.z) + k4.z);

    // The same 1-2-2-1 weighting of the four stage velocities above, simplified.
    output.x = x + dt * (vx + sixthDt * (k1.x + k2.x + k3.x));
    output.y = y + dt * (vy + sixthDt * (k1.y + k2.y + k3.y));
    output.z = z + dt * (vz + sixthDt * (k1.z + k2.z + k3.z));
  };
}
