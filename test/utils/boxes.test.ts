import {
  areBoxesOverlapping,
  countCoveredPoints,
  isBoxInside,
} from '@/utils/boxes';

const BOX = {left: 10, top: 20, width: 30, height: 10};

it.each([
  [0, 1],
  [3, 5],
])('with a margin of %d, counts %d covered points', (margin, expectedCount) => {
  // The center, and one point 2 outside each edge.
  const points = [
    {x: 25, y: 25},
    {x: 8, y: 25},
    {x: 42, y: 25},
    {x: 25, y: 18},
    {x: 25, y: 32},
  ];

  expect(countCoveredPoints(BOX, points, margin)).toBe(expectedCount);
});

it.each([
  [{left: 39}, 0, true],
  [{left: 40}, 0, false],
  [{left: 41}, 2, true],
  [{left: -20}, 0, false],
  [{top: 30}, 0, false],
  [{top: 10}, 0, false],
])(
  'reports the overlap of a box moved to %j with gap %d as %s',
  (position, gap, expected) => {
    expect(areBoxesOverlapping(BOX, {...BOX, ...position}, gap)).toBe(expected);
  },
);

it.each([
  [{}, true],
  [{left: 11}, false],
  [{top: 21}, false],
  [{left: -1}, false],
  [{top: -1}, false],
])(
  'reports a box moved to %j as inside a 40 × 30 parent: %s',
  (position, expected) => {
    expect(isBoxInside({...BOX, ...position}, {width: 40, height: 30})).toBe(
      expected,
    );
  },
);
