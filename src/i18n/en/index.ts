import {charts} from './charts';
import {clubs} from './clubs';
import {coaching} from './coaching';
import {common} from './common';
import {diagnosis} from './diagnosis';
import {history} from './history';
import {inputs} from './inputs';
import {range} from './range';
import {settings} from './settings';
import {share} from './share';
import {shot} from './shot';
import {simulator} from './simulator';
import {units} from './units';

export const en = {
  charts,
  clubs,
  coaching,
  common,
  diagnosis,
  history,
  inputs,
  range,
  settings,
  share,
  shot,
  simulator,
  units,
};
