export interface Haptics {
  /** Signals one step of a drag. */
  playTick(): void;
}

export interface KeyboardObserver {
  /** Reports the keyboard's height, or 0 when it hides. Returns the unsubscribe function. */
  subscribeToHeight(listener: (height: number) => void): () => void;
}

export interface Locale {
  /** ISO 3166-1 alpha-2. */
  getCountry(): string;
  usesMetricSystem(): boolean;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The device capabilities that App receives from its entry point. */
export interface Services {
  haptics: Haptics;
  keyboard: KeyboardObserver;
  locale: Locale;
  storage: KeyValueStorage;
}
