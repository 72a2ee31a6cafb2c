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

/** A chip is narrower than its box and has round ends, so a point this close to the edge counts as uncovered. */
const EDGE_TOLERANCE = 3;

function layOutChips(inputs, ghostInputs, size, notes) {
  const [shot, ghost] = [createShot(inputs), createShot(ghostInputs)];
  const {toScreenPoint} = createSideScales(computeExtents(shot, ghost), size);
  const points = shot.result.points.map(toScreenPoint);
  const layout = computeChipLayout(
    {
      size,
      shotPoints: points,
      ghostPoints: ghost.result.points.map(toScreenPoint),
      apexPoint: findMinimum(points, point => point.y),
      landingPoint: points.at(-1),
    },
    notes,
  );
  return {points, boxes: Object.values(layout).filter(box => box !== null)};
}

describe.each([
  {width: 294, height: 140},
  {width: 364, height: 191},
  {width: 538, height: 392},
])('in a $width × $height chart', size => {
  it('covers no point of the shot with a value chip', () => {
    assertProperty(inputsArbitrary, inputsArbitrary, (inputs, ghostInputs) => {
      const {points, boxes} = layOutChips(inputs, ghostInputs, size, []);

      expect(
        boxes.map(box => countCoveredPoints(box, points, -EDGE_TOLERANCE)),
      ).toEqual([0, 0, 0]);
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
