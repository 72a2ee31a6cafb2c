import {screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {SEED} from '../support/arbitraries';
import {renderApp} from '../support/renderApp';
import {getStoredNames} from '../support/storedData';
import {ACTIONS} from './actions';

const ACTION_COUNT = 2000;
const TIMEOUT_MS = 1_800_000;
/** An action that is not listed has weight 1. */
const ACTION_WEIGHTS = {
  typeValue: 8,
  stepValue: 4,
  dragSlider: 8,
  dragDiagram: 4,
  pressButton: 6,
  saveShot: 2,
};
const INVALID_NUMBER = /NaN|Infinity|−0\.0|\[missing/;

function createRandom() {
  const integers = fc.sample(fc.noBias(fc.nat()), {
    seed: SEED,
    numRuns: ACTION_COUNT * 6,
  });
  const getInteger = limit => integers.pop() % limit;
  return {getInteger, pickItem: items => items[getInteger(items.length)]};
}

/** The texts and primitive props in the rendered tree that contain an invalid number. */
function findInvalidValues(node) {
  if (typeof node === 'string' || typeof node === 'number') {
    return INVALID_NUMBER.test(node) ? [node] : [];
  }
  return node?.children === undefined
    ? []
    : [...Object.values(node.props), ...(node.children ?? [])].flatMap(
        findInvalidValues,
      );
}

it(
  'shows no invalid number and loses no confirmed save over 2,000 random actions with storage faults and relaunches',
  async () => {
    const {services} = await renderApp();
    const random = createRandom();
    const confirmedNames = [];
    const weightedNames = Object.keys(ACTIONS).flatMap(name =>
      Array(ACTION_WEIGHTS[name] ?? 1).fill(name),
    );

    for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
      const actionName = random.pickItem(weightedNames);

      await ACTIONS[actionName]({
        random,
        services,
        confirmedNames,
        uniqueName: `Shot ${actionIndex}`,
      });

      // actionIndex and actionName identify the step in a failure message.
      expect({
        actionIndex,
        actionName,
        invalidValues: findInvalidValues(screen.toJSON()),
        storedNames: getStoredNames(services.storage).filter(Boolean),
      }).toEqual({
        actionIndex,
        actionName,
        invalidValues: [],
        storedNames: confirmedNames,
      });
      jest.clearAllMocks();
    }
    expect(confirmedNames.length).toBeGreaterThan(10);
  },
  TIMEOUT_MS,
);
