import type {SavedShot} from '@/types/savedShot';

export type DialogRequest =
  {kind: 'rename' | 'delete'; shot: SavedShot} | {kind: 'clear'};

export interface ShotActions {
  onOpenShot: (shot: SavedShot) => void;
  onOpenDialog: (request: DialogRequest) => void;
}
