import type {RefObject} from 'react';
import type {View} from 'react-native';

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

export interface ShareImage {
  /** Captures card as a PNG and opens the system share sheet. Rejects if either step fails. */
  share(card: RefObject<View | null>): Promise<'shared' | 'cancelled'>;
}

/** The device capabilities that App receives from its entry point. */
export interface Services {
  haptics: Haptics;
  keyboard: KeyboardObserver;
  locale: Locale;
  shareImage: ShareImage;
  storage: KeyValueStorage;
}
