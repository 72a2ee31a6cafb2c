import AsyncStorage from '@react-native-async-storage/async-storage';
import {getCountry, usesMetricSystem} from 'react-native-localize';
import {haptics} from './haptics';
import {keyboard} from './keyboard';
import {shareImage} from './shareImage';
import {protectManifest} from './storage';
import type {Services} from './types';

/** Imported only by index.js, since the adapters need their native modules. */
export const deviceServices: Services = {
  haptics,
  keyboard,
  locale: {getCountry, usesMetricSystem},
  shareImage,
  storage: protectManifest(AsyncStorage),
};
