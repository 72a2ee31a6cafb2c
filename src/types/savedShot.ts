import type {ShotInputs, ShotResult} from './shot';

/** A stored shot. Its trajectory is recomputed from inputs. */
export interface SavedShot extends Pick<
  ShotResult,
  'carryM' | 'lateralM' | 'apexM' | 'label'
> {
  id: string;
  name: string;
  /** ISO 8601, UTC. */
  createdAt: string;
  updatedAt: string;
  inputs: ShotInputs;
}
