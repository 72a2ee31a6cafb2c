import {describeDifference} from '@/features/shot';
import {joinTextParts} from '@/utils/textParts';

const BASELINE = {carryM: 200.4, lateralM: 20};

it.each([
  [{carryM: 211, lateralM: 2}, '+11 m carry · 18 m less offline'],
  [{carryM: 195, lateralM: -30}, '−5 m carry · 10 m more offline'],
  [{carryM: 200.6, lateralM: -20}, '+1 m carry'],
  [BASELINE, ''],
])('describes %j as "%s"', (flight, expectedText) => {
  expect(joinTextParts(describeDifference(flight, BASELINE, 'metric'))).toBe(
    expectedText,
  );
});

it('assigns the improvement tone only to the improved quantity', () => {
  expect(
    describeDifference({carryM: 190, lateralM: 0}, BASELINE, 'metric'),
  ).toEqual([
    {text: '−10 m carry'},
    {text: ' · '},
    {text: '20 m less offline', tone: 'improvement'},
  ]);
});
