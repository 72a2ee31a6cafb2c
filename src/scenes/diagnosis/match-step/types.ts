import type {ObservedShot} from '@/features/diagnosis';
import type {Units} from '@/types/settings';

export interface ObservedShotEditorProps {
  observedShot: ObservedShot;
  units: Units;
  /** Receives values that are not yet snapped or clamped. */
  onChange: (changes: Partial<ObservedShot>) => void;
}
