import { joinColors } from '../../puzzles/text';
import { applyMoves, listRotationsWithTopTurns, listTurns } from './moves';
import {
  BOTTOM_CORNERS,
  BOTTOM_EDGES,
  findLocation,
  findTarget,
  isSameSlot,
  isSlotSolved,
  MIDDLE_EDGES,
} from './slots';

/** The fields common to the steps that solve one piece a stage. */
const PIECE_STEP = {
  isPerPiece: true,
  listSetups: listRotationsWithTopTurns,
  inspect: (stickers, [piece]) => ({
    location: findLocation(stickers, piece),
    target: findTarget(stickers, piece),
  }),
  isDone: ({ location, target }) => location === target,
};

function matchInsertion(expectedLocation, expectedTarget) {
  return ({ location, target }) => location === expectedLocation && target === expectedTarget;
}

/** Either color of a middle edge may be the one that faces the front. */
function matchMiddleInsertion(sideCode) {
  const matchers = [matchInsertion('FU', `F${sideCode}`), matchInsertion('UF', `${sideCode}F`)];
  return (observation) => matchers.some((matches) => matches(observation));
}

function matchLocation(expectedLocation) {
  return ({ location }) => location === expectedLocation;
}

function matchExtraction(slotName) {
  return ({ location }) => isSameSlot(location, slotName);
}

function countCrossEdges(stickers) {
  return BOTTOM_EDGES.filter((slotName) => isSlotSolved(stickers, slotName)).length;
}

function isBottomAligned(stickers) {
  const edgeCounts = listTurns('D').map((turn) => countCrossEdges(applyMoves(stickers, turn)));
  return countCrossEdges(stickers) === Math.max(...edgeCounts);
}

/** The steps that solve the first two layers. planStage.js describes their fields. */
export const FIRST_LAYER_STEPS = [
  {
    name: 'Line up',
    group: 'cross',
    lessonId: 'cross',
    isAlignment: true,
    slotNames: BOTTOM_EDGES,
    describe: ([[bottomColor]]) => `Match the {${bottomColor}} edges already on the bottom`,
    listSetups: () => listTurns('D'),
    inspect: isBottomAligned,
    isDone: (isAligned) => isAligned,
    cases: [{ id: 'crossAlignment', matches: (isAligned) => isAligned }],
  },
  {
    ...PIECE_STEP,
    name: 'Cross',
    group: 'cross',
    lessonId: 'cross',
    slotNames: BOTTOM_EDGES,
    describe: ([piece]) => `${joinColors(piece)} edge into the cross`,
    cases: [
      { id: 'crossFacingUp', algorithmId: 'frontHalfTurn', matches: matchInsertion('UF', 'DF') },
      { id: 'crossFacingFront', algorithmId: 'flipEdge', matches: matchInsertion('FU', 'DF') },
      { id: 'crossMiddleFront', algorithmId: 'rightTrigger', matches: matchLocation('FR') },
      { id: 'crossMiddleRight', algorithmId: 'frontTrigger', matches: matchLocation('RF') },
      { id: 'crossInBottom', algorithmId: 'frontHalfTurn', matches: matchExtraction('DF') },
    ],
  },
  {
    ...PIECE_STEP,
    name: 'Corner',
    group: 'f2l',
    lessonId: 'bottom-corners',
    slotNames: BOTTOM_CORNERS,
    describe: ([piece]) => `${joinColors(piece)} corner to the bottom`,
    cases: [
      {
        id: 'cornerFacingRight',
        algorithmId: 'rightTrigger',
        matches: matchInsertion('RFU', 'DFR'),
      },
      {
        id: 'cornerFacingFront',
        algorithmId: 'frontTrigger',
        matches: matchInsertion('FUR', 'DFR'),
      },
      { id: 'cornerFacingUp', algorithmId: 'cornerFromTop', matches: matchInsertion('URF', 'DFR') },
      { id: 'cornerInBottom', algorithmId: 'rightTrigger', matches: matchExtraction('DFR') },
    ],
  },
  {
    ...PIECE_STEP,
    name: 'Middle',
    group: 'f2l',
    lessonId: 'middle-layer',
    slotNames: MIDDLE_EDGES,
    describe: ([piece]) => `${joinColors(piece)} edge into the middle layer`,
    cases: [
      { id: 'middleToRight', algorithmId: 'edgeToRight', matches: matchMiddleInsertion('R') },
      { id: 'middleToLeft', algorithmId: 'edgeToLeft', matches: matchMiddleInsertion('L') },
      { id: 'middleMisplaced', algorithmId: 'edgeToRight', matches: matchExtraction('FR') },
    ],
  },
];
