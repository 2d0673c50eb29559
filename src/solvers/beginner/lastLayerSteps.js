import { haveSameItems } from '../../puzzles/arrays';
import { joinColors } from '../../puzzles/text';
import { listRotationsWithTopTurns, listTurns } from './moves';
import {
  findLocation,
  findTarget,
  isSameSlot,
  isSlotOriented,
  isSlotSolved,
  readPiece,
  TOP_CORNERS,
  TOP_EDGES,
} from './slots';

/** The fields of a step that observes which of `slotNames` pass `isCorrect`, until all do. */
function createSlotFields(slotNames, isCorrect) {
  return {
    slotNames,
    inspect: (stickers) => slotNames.filter((slotName) => isCorrect(stickers, slotName)),
    isDone: matchSlots(...slotNames),
  };
}

function matchSlots(...expectedNames) {
  return (slotNames) => haveSameItems(slotNames, expectedNames);
}

/** Returns, by top corner slot, the slot in which the corner that it holds belongs. */
function findCornerTargets(stickers) {
  return Object.fromEntries(
    TOP_CORNERS.map((slotName) => {
      const target = findTarget(stickers, readPiece(stickers, slotName));
      return [slotName, TOP_CORNERS.find((name) => isSameSlot(name, target))];
    }),
  );
}

function countPositionedCorners(targets) {
  return TOP_CORNERS.filter((slotName) => targets[slotName] === slotName).length;
}

/** The steps that put the last layer's pieces in their slots. planStage.js describes their fields. */
export const LAST_LAYER_STEPS = [
  {
    ...createSlotFields(TOP_EDGES, isSlotOriented),
    name: 'Top cross',
    group: 'oll',
    lessonId: 'top-cross',
    describe: ([[topColor]]) => `Flip the {${topColor}} edges to make a cross`,
    listSetups: () => listTurns('y'),
    cases: [
      { id: 'topLine', algorithmId: 'crossFromLine', matches: matchSlots('UL', 'UR') },
      { id: 'topAngle', algorithmId: 'crossFromAngle', matches: matchSlots('UB', 'UL') },
      { id: 'topDot', algorithmId: 'crossFromLine', matches: matchSlots() },
    ],
  },
  {
    ...createSlotFields(TOP_EDGES, isSlotSolved),
    name: 'Top edges',
    group: 'pll',
    lessonId: 'top-edges',
    describe: ([[topColor]]) => `Match the {${topColor}} edges to the side centres`,
    listSetups: listRotationsWithTopTurns,
    cases: [
      { id: 'edgesAlignment', matches: matchSlots(...TOP_EDGES) },
      { id: 'edgesAdjacent', algorithmId: 'swapEdges', matches: matchSlots('UB', 'UR') },
      { id: 'edgesOpposite', algorithmId: 'swapEdges', matches: matchSlots('UF', 'UB') },
    ],
  },
  {
    name: 'Top corners',
    group: 'pll',
    lessonId: 'top-corners',
    describe: ([[topColor]]) => `Move the {${topColor}} corners to their places`,
    slotNames: TOP_CORNERS,
    listSetups: () => listTurns('y'),
    inspect: findCornerTargets,
    isDone: (targets) => countPositionedCorners(targets) === TOP_CORNERS.length,
    cases: [
      {
        id: 'cornersAnticlockwise',
        algorithmId: 'cycleFromRight',
        matches: ({ URF, UBR }) => URF === 'URF' && UBR === 'ULB',
      },
      {
        id: 'cornersClockwise',
        algorithmId: 'cycleFromLeft',
        matches: ({ UFL, ULB }) => UFL === 'UFL' && ULB === 'UBR',
      },
      {
        id: 'cornersNonePositioned',
        algorithmId: 'cycleFromRight',
        matches: (targets) => countPositionedCorners(targets) === 0,
      },
    ],
  },
];

/** The steps that finish the cube. The lower layers are scrambled from the first twist to the last. */
export const TWIST_STEPS = [
  {
    name: 'Twist',
    group: 'oll',
    lessonId: 'last-corners',
    isPerPiece: true,
    slotNames: TOP_CORNERS,
    describe: ([piece]) => `${joinColors(piece)} corner, {${piece[0]}} side up`,
    // No rotations: the lower layers are restored only if every twist uses the same faces.
    listSetups: () => listTurns('U'),
    inspect: (stickers, [piece]) => findLocation(stickers, piece),
    isDone: (location) => location.startsWith('U'),
    cases: [
      { id: 'twistFacingRight', algorithmId: 'twistFromRight', matches: (slot) => slot === 'RFU' },
      { id: 'twistFacingFront', algorithmId: 'twistFromFront', matches: (slot) => slot === 'FUR' },
    ],
  },
  {
    ...createSlotFields(TOP_EDGES, isSlotSolved),
    name: 'Last turn',
    group: 'pll',
    lessonId: 'last-corners',
    isAlignment: true,
    describe: ([[topColor]]) => `Line up the {${topColor}} layer`,
    listSetups: () => listTurns('U'),
    cases: [{ id: 'finalAlignment', matches: matchSlots(...TOP_EDGES) }],
  },
];
