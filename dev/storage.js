import AsyncStorage from '@react-native-async-storage/async-storage';
import {options} from './options';

function rejectOperation(key) {
  return Promise.reject(new Error(`Simulated storage fault for key "${key}"`));
}

function getItem(key) {
  if (options.has('hangReads')) {
    return new Promise(() => {});
  }
  return options.has('failReads')
    ? rejectOperation(key)
    : AsyncStorage.getItem(key);
}

/** AsyncStorage on localStorage, with the faults ?failReads, ?hangReads and ?failWrites. */
export const storage = {
  getItem,
  setItem: options.has('failWrites') ? rejectOperation : AsyncStorage.setItem,
  removeItem: AsyncStorage.removeItem,
};
