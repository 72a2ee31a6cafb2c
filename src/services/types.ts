export interface Haptics {
  /** Signals one step of a drag. */
  playTick(): void;
}

export interface KeyboardObserver {
  /** Reports the keyboard's height, or 0 when it hides. Returns the unsubscribe function. */
  subscribeToHeight(listener: (height: number) => void): () => void;
}

/** The device capabilities that App receives from its entry point. */
export interface Services {
  haptics: Haptics;
  keyboard: KeyboardObserver;
}
