import {estimateChipWidth} from '@/components/Chart';
import {sizes, spacing} from '@/theme';
import type {Box, Size} from '@/types/geometry';
import {findMinimum} from '@/utils/math';
import {
  CHIP_GAP,
  computeCoverCost,
  createBox,
  findFreeBox,
  type SideDrawing,
} from './freeSpace';
import {MARGIN} from './scales';

// Each width fits the longest value, so that a chip does not move when its text changes.
const APEX_CHIP: Size = {width: 80, height: sizes.chartChip};
const VALUE_CHIP: Size = {width: 88, height: sizes.chartChip};
const ROW: Size = {...VALUE_CHIP, width: 2 * VALUE_CHIP.width + CHIP_GAP};
const COLUMN: Size = {...VALUE_CHIP, height: 2 * VALUE_CHIP.height + CHIP_GAP};
const APEX_CHIP_DISTANCE = 6;
/** The ghost points that the next position must uncover to be chosen; it keeps the chips near the flight. */
const COST_PER_RANK = 5;

/** The row or column in which the carry and descent chips together cover the least. */
function findPairBox(apexBox: Box, drawing: SideDrawing): Box {
  const {size, apexPoint, landingPoint} = drawing;
  const groundY = landingPoint.y - CHIP_GAP;
  // A flight descends more steeply than it climbs, so the space beneath it is centered past its middle.
  const beneathFlightX = MARGIN.left + 0.55 * (landingPoint.x - MARGIN.left);
  const beyondFlightX =
    Math.max(landingPoint.x, apexBox.left + apexBox.width) +
    spacing.sm +
    COLUMN.width / 2;

  return findMinimum(
    [
      createBox(ROW, {x: beneathFlightX, y: groundY}, size),
      createBox(COLUMN, {x: apexPoint.x, y: groundY}, size),
      createBox(COLUMN, {x: beyondFlightX, y: groundY}, size),
      createBox(ROW, {x: apexPoint.x, y: apexBox.top - CHIP_GAP}, size),
      createBox(COLUMN, {x: size.width, y: 0}, size),
      createBox(COLUMN, {x: 0, y: 0}, size),
    ],
    (box, index) =>
      computeCoverCost(box, [apexBox], drawing) + index * COST_PER_RANK,
  );
}

function findNotesBox(
  notes: string[],
  occupiedBoxes: Box[],
  drawing: SideDrawing,
): Box {
  const notesSize = {
    width: Math.max(...notes.map(estimateChipWidth)),
    height: notes.length * (sizes.chartChip + CHIP_GAP) - CHIP_GAP,
  };
  const topCornerBoxes = [0, drawing.size.width].map(x =>
    createBox(notesSize, {x, y: 0}, drawing.size),
  );
  return findFreeBox(topCornerBoxes, occupiedBoxes, drawing);
}

/** Positions the chips clear of each other, of the shot and, where possible, of the ghost. */
export function computeChipLayout(drawing: SideDrawing, notes: string[]) {
  const {size, apexPoint} = drawing;
  const apexBox = createBox(
    APEX_CHIP,
    {x: apexPoint.x, y: apexPoint.y - APEX_CHIP_DISTANCE},
    size,
  );

  // The two chips take opposite corners of the pair's box. In a small chart, one that covers the shot there moves elsewhere.
  const {left, top, width, height} = findPairBox(apexBox, drawing);
  const descentBox = findFreeBox(
    [
      {
        ...VALUE_CHIP,
        left: left + width - VALUE_CHIP.width,
        top: top + height - VALUE_CHIP.height,
      },
    ],
    [apexBox],
    drawing,
  );
  const carryBox = findFreeBox(
    [{...VALUE_CHIP, left, top}],
    [apexBox, descentBox],
    drawing,
  );
  const notesBox =
    notes.length === 0
      ? null
      : findNotesBox(notes, [apexBox, carryBox, descentBox], drawing);

  return {apexBox, carryBox, descentBox, notesBox};
}
