import {charts} from './charts';
import {clubs} from './clubs';
import {common} from './common';
import {history} from './history';
import {inputs} from './inputs';
import {settings} from './settings';
import {shot} from './shot';
import {simulator} from './simulator';
import {units} from './units';

export const en = {
  charts,
  clubs,
  common,
  history,
  inputs,
  settings,
  shot,
  simulator,
  units,
};
