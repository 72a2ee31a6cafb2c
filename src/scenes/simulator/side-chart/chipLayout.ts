import {estimateChipWidth} from '@/components/Chart';
import {sizes, spacing} from '@/theme';
import type {Box, Size} from '@/types/geometry';
import {
  CHIP_GAP,
  choosePlacement,
  createBox,
  type SideDrawing,
} from './placement';
import {MARGIN} from './scales';

// Each width fits the longest value, so that a chip does not move when its text changes.
const APEX_CHIP: Size = {width: 84, height: sizes.chartChip};
const VALUE_CHIP: Size = {width: 88, height: sizes.chartChip};
const ROW: Size = {...VALUE_CHIP, width: 2 * VALUE_CHIP.width + CHIP_GAP};
const COLUMN: Size = {...VALUE_CHIP, height: 2 * VALUE_CHIP.height + CHIP_GAP};
const ROW_PITCH = sizes.chartChip + CHIP_GAP;
const APEX_CHIP_DISTANCE = 6;
/** In a shorter chart, chips beside the flight would cover it or change position during most drags. */
const MIN_HEIGHT_FOR_CHIPS_ON_FLIGHT = 185;

export interface ChipTexts {
  apex: string;
  carry: string;
  descent: string;
  notes: string[];
}

/** The candidate position of each group of chips that has several. */
export const INITIAL_CANDIDATE_INDICES = {pair: 0, notes: 0};

/** The positions of the carry and descent chips. */
function createPairCandidates(
  {size, apexPoint, landingPoint}: SideDrawing,
  apexBox: Box,
): Box[] {
  const groundY = landingPoint.y - CHIP_GAP;
  // A flight descends more steeply than it climbs, so the space beneath it is centered past its middle.
  const beneathFlightX = MARGIN.left + 0.55 * (landingPoint.x - MARGIN.left);
  const beyondFlightX =
    Math.max(landingPoint.x, apexBox.left + apexBox.width) +
    spacing.sm +
    COLUMN.width / 2;

  return [
    createBox(ROW, {x: beneathFlightX, y: groundY}, size),
    createBox(COLUMN, {x: apexPoint.x, y: groundY}, size),
    createBox(COLUMN, {x: beyondFlightX, y: groundY}, size),
    createBox(ROW, {x: apexPoint.x, y: apexBox.top - CHIP_GAP}, size),
    createBox(COLUMN, {x: size.width, y: 0}, size),
    createBox(COLUMN, {x: 0, y: 0}, size),
  ];
}

function createNotesCandidates(
  {size, apexPoint, landingPoint}: SideDrawing,
  notes: string[],
  hasTopRow: boolean,
): Box[] {
  const notesSize = {
    width: Math.max(...notes.map(estimateChipWidth)),
    height: notes.length * ROW_PITCH - CHIP_GAP,
  };
  const cornerY = (notes.length + (hasTopRow ? 1 : 0)) * ROW_PITCH;
  const cornerAnchors = [0, size.width].map(x => ({x, y: cornerY}));
  const groundAnchors = [apexPoint.x, size.width].map(x => ({
    x,
    y: landingPoint.y - CHIP_GAP,
  }));
  const anchors = hasTopRow
    ? [...groundAnchors, ...cornerAnchors]
    : [...cornerAnchors, ...groundAnchors];
  return anchors.map(anchor => createBox(notesSize, anchor, size));
}

/** Groups the chips in boxes. currentIndices is the candidateIndices of the previous layout. */
export function computeChipLayout(
  drawing: SideDrawing,
  {apex, carry, descent, notes}: ChipTexts,
  currentIndices = INITIAL_CANDIDATE_INDICES,
) {
  const {size, apexPoint} = drawing;
  const groups: {box: Box; texts: string[]}[] = [];
  const candidateIndices = {...INITIAL_CANDIDATE_INDICES};

  function addMovableGroup(
    name: keyof typeof candidateIndices,
    candidates: Box[],
    texts: string[],
  ) {
    const {box, candidateIndex} = choosePlacement(
      candidates,
      currentIndices[name],
      groups.map(group => group.box),
      drawing,
    );
    groups.push({box, texts});
    candidateIndices[name] = candidateIndex;
  }

  const hasTopRow = size.height < MIN_HEIGHT_FOR_CHIPS_ON_FLIGHT;
  if (hasTopRow) {
    // The auto-scale leaves this row free above the highest flight.
    const width = size.width - MARGIN.left - MARGIN.right;
    groups.push({
      box: {left: MARGIN.left, top: CHIP_GAP, width, height: sizes.chartChip},
      texts: [[apex, carry, descent].join(' · ')],
    });
  } else {
    const apexBox = createBox(
      APEX_CHIP,
      {x: apexPoint.x, y: apexPoint.y - APEX_CHIP_DISTANCE},
      size,
    );
    groups.push({box: apexBox, texts: [apex]});
    addMovableGroup('pair', createPairCandidates(drawing, apexBox), [
      carry,
      descent,
    ]);
  }
  if (notes.length > 0) {
    addMovableGroup(
      'notes',
      createNotesCandidates(drawing, notes, hasTopRow),
      notes,
    );
  }
  return {groups, candidateIndices};
}
