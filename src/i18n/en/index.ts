import {charts} from './charts';
import {clubs} from './clubs';
import {common} from './common';
import {inputs} from './inputs';
import {shot} from './shot';
import {simulator} from './simulator';
import {units} from './units';

export const en = {
  charts,
  clubs,
  common,
  inputs,
  shot,
  simulator,
  units,
};
