import AsyncStorage from '@react-native-async-storage/async-storage';
import {options} from './options';

function rejectOperation(key) {
  return Promise.reject(new Error(`Simulated storage fault for key "${key}"`));
}

/** AsyncStorage on localStorage. ?failReads and ?failWrites make the respective calls reject. */
export const storage = {
  getItem: options.has('failReads') ? rejectOperation : AsyncStorage.getItem,
  setItem: options.has('failWrites') ? rejectOperation : AsyncStorage.setItem,
  removeItem: AsyncStorage.removeItem,
};
