import {haptics} from './haptics';
import {keyboard} from './keyboard';
import type {Services} from './types';

/** Imported only by index.js, since the adapters need their native modules. */
export const deviceServices: Services = {haptics, keyboard};
