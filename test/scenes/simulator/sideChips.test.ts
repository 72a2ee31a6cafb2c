import {computeExtents} from '@/features/shot';
import {computeChipLayout} from '@/scenes/simulator/side-chart/chipLayout';
import {createSideScales} from '@/scenes/simulator/side-chart/scales';
import {
  areBoxesOverlapping,
  countCoveredPoints,
  isBoxInside,
} from '@/utils/boxes';
import {findMinimum} from '@/utils/math';
import {assertProperty, inputsArbitrary} from '../../support/arbitraries';
import {createShot} from '../../support/shots';

function layOutChips(inputs, ghostInputs, size, notes, currentIndices) {
  const [shot, ghost] = [createShot(inputs), createShot(ghostInputs)];
  const {toScreenPoint} = createSideScales(computeExtents(shot, ghost), size);
  const points = shot.result.points.map(toScreenPoint);
  const {groups, candidateIndices} = computeChipLayout(
    {
      size,
      shotPoints: points,
      ghostPoints: ghost.result.points.map(toScreenPoint),
      apexPoint: findMinimum(points, point => point.y),
      landingPoint: points.at(-1),
    },
    {apex: 'Apex 88 ft', carry: 'Carry 269 yd', descent: 'Descent 36°', notes},
    currentIndices,
  );
  return {points, candidateIndices, boxes: groups.map(({box}) => box)};
}

describe.each([
  {width: 294, height: 140},
  {width: 334, height: 185},
  {width: 364, height: 191},
  {width: 538, height: 392},
])('in a $width × $height chart', size => {
  it('covers no point of the shot with a value chip', () => {
    assertProperty(inputsArbitrary, inputsArbitrary, (inputs, ghostInputs) => {
      const {points, boxes} = layOutChips(inputs, ghostInputs, size, []);

      expect(
        boxes.filter(box => countCoveredPoints(box, points, 0) > 0),
      ).toEqual([]);
    });
  });

  it('never overlaps two chips', () => {
    assertProperty(inputsArbitrary, inputsArbitrary, (inputs, ghostInputs) => {
      const {boxes} = layOutChips(inputs, ghostInputs, size, ['Left-handed']);

      expect(
        boxes.filter(first =>
          boxes.some(
            second => first !== second && areBoxesOverlapping(first, second, 0),
          ),
        ),
      ).toEqual([]);
    });
  });

  it('keeps every chip inside the chart', () => {
    assertProperty(inputsArbitrary, inputsArbitrary, (inputs, ghostInputs) => {
      const {boxes} = layOutChips(inputs, ghostInputs, size, [
        'Very low launch',
        'Left-handed',
      ]);

      expect(boxes.filter(box => !isBoxInside(box, size))).toEqual([]);
    });
  });
});

it('keeps the value chips in one position in a short chart', () => {
  const size = {width: 294, height: 140};
  const expectedBoxes = layOutChips({}, {}, size, []).boxes;

  assertProperty(inputsArbitrary, inputs => {
    expect(layOutChips(inputs, {}, size, []).boxes).toEqual(expectedBoxes);
  });
});

it('never returns the chips to a position within three steps of a sweep of loftDeg', () => {
  const pairIndices = [];
  let candidateIndices;
  for (let loftDeg = 2; loftDeg <= 64; loftDeg += 0.5) {
    ({candidateIndices} = layOutChips(
      {loftDeg, faceDeg: 1},
      {},
      {width: 364, height: 191},
      [],
      candidateIndices,
    ));
    pairIndices.push(candidateIndices.pair);
  }

  // Matches an index, up to three others, then the first again.
  expect(pairIndices.join('')).not.toMatch(/(\d)((?!\1)\d){1,3}\1/);
});
