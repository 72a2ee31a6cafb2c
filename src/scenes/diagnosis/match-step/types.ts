import type {ObservedShot} from '@/features/diagnosis';
import type {Units} from '@/types/settings';

export interface ObservedShotEditorProps {
  observedShot: ObservedShot;
  units: Units;

  onChange: (changes: Partial<ObservedShot>) => void;
}
