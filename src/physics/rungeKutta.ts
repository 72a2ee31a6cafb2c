/* The stepper writes into preallocated objects: Hermes has no JIT, and allocating per step more than doubles the cost of a flight. */

/** Position in m and velocity in m/s, or the time derivative of both. */
export interface State {
  x: number;
  y: number;
  z: number;
  vx: number;
  vy: number;
  vz: number;
}

/** Writes the time derivative of state at timeS into output. */
export type DerivativeFunction = (
  output: State,
  state: State,
  timeS: number,
) => void;

export function createState(): State {
  return {x: 0, y: 0, z: 0, vx: 0, vy: 0, vz: 0};
}

/** Writes state + slope · scale into output and returns output. */
function addScaled(
  output: State,
  state: State,
  slope: State,
  scale: number,
): State {
  output.x = state.x + slope.x * scale;
  output.y = state.y + slope.y * scale;
  output.z = state.z + slope.z * scale;
  output.vx = state.vx + slope.vx * scale;
  output.vy = state.vy + slope.vy * scale;
  output.vz = state.vz + slope.vz * scale;
  return output;
}

/** Returns a classical fourth-order Runge-Kutta step, which writes the state at timeS + dt into output. */
export function createRungeKuttaStepper(
  computeDerivative: DerivativeFunction,
  dt: number,
) {
  const k1 = createState();
  const k2 = createState();
  const k3 = createState();
  const k4 = createState();
  const stage = createState();

  return (output: State, state: State, timeS: number): void => {
    computeDerivative(k1, state, timeS);
    computeDerivative(k2, addScaled(stage, state, k1, dt / 2), timeS + dt / 2);
    computeDerivative(k3, addScaled(stage, state, k2, dt / 2), timeS + dt / 2);
    computeDerivative(k4, addScaled(stage, state, k3, dt), timeS + dt);

    const weight = dt / 6;
    output.x = state.x + weight * (k1.x + 2 * (k2.x + k3.x) + k4.x);
    output.y = state.y + weight * (k1.y + 2 * (k2.y + k3.y) + k4.y);
    output.z = state.z + weight * (k1.z + 2 * (k2.z + k3.z) + k4.z);
    output.vx = state.vx + weight * (k1.vx + 2 * (k2.vx + k3.vx) + k4.vx);
    output.vy = state.vy + weight * (k1.vy + 2 * (k2.vy + k3.vy) + k4.vy);
    output.vz = state.vz + weight * (k1.vz + 2 * (k2.vz + k3.vz) + k4.vz);
  };
}
