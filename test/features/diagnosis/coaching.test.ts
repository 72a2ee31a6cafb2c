import {getCoaching} from '@/features/diagnosis';
import {createInputs} from '../../support/shots';

it.each([
  [
    {faceDeg: 4},
    /stronger grip.*to the right.*left hand/,
    /stronger grip.*further left/,
  ],
  [
    {faceDeg: 4, handedness: 'left'},
    /stronger grip.*to the left.*right hand/,
    /stronger grip.*further right/,
  ],
  [{faceDeg: -4}, /weaker grip.*to the left/, /weaker grip.*further right/],
  [{pathDeg: -6}, /shoulders further right/, /behind the ball/],
  [
    {pathDeg: -6, handedness: 'left'},
    /shoulders further left/,
    /behind the ball/,
  ],
  [{pathDeg: 6}, /shoulders further left/, /nearer the target/],
  [{faceDeg: -2, pathDeg: -9}, /stronger grip/, /behind the ball/],
  [{faceDeg: -3, pathDeg: -3}, /shoulders further right/, /behind the ball/],
])(
  'coaches the change from %j to square',
  (overrides, expectedCheck, expectedDrill) => {
    const missInputs = createInputs(overrides);

    expect(
      getCoaching(missInputs, {...missInputs, faceDeg: 0, pathDeg: 0}),
    ).toEqual({
      check: expect.stringMatching(expectedCheck),
      drill: expect.stringMatching(expectedDrill),
    });
  },
);
