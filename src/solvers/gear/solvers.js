// Shortest solutions for the Gear Cube, counting any number of half turns of one face as one move.
// Seven stickers identify a state: those of four corners, and one tooth in each slice. One table
// holds the exact distance of all 41,472 states, so the search never backtracks.

import { getPuzzle } from '../../puzzles/catalog';
import { getRandomItem, shuffleItems } from '../../puzzles/random';
import { rankPermutation } from '../search/coordinates';
import { createCoordinateSearch } from '../search/coordinateSearch';
import { joinStages } from '../solutionStages';

const MAX_LENGTH = 6;
const MIN_SCRAMBLE_LENGTH = 4;
/** The top or bottom stickers of UBL, UFR, DFL and DBR, which only exchange with each other. */
const CORNER_INDICES = [0, 3, 51, 54];
/** The number of corner permutations, and of teeth in a slice. */
const VALUE_COUNT = 24;

const getSlices = () => getPuzzle('gear').geometry.slices;

/** Returns the search state `{ corners, teeth }`: the current index of each tracked sticker. */
function createSearchState(getPosition) {
  return {
    corners: CORNER_INDICES.map(getPosition),
    teeth: getSlices().map(({ sampleIndices }) => getPosition(sampleIndices[0])),
  };
}

function createModel() {
  const { moveGroups, getMoveTargets } = getPuzzle('gear');
  const turns = moveGroups.map((names, axis) => {
    const targets = getMoveTargets(names[0]);
    const getTarget = (index) => targets[index];
    return {
      names,
      axis,
      apply: ({ corners, teeth }) => ({
        corners: corners.map(getTarget),
        teeth: teeth.map(getTarget),
      }),
    };
  });
  return { solvedState: createSearchState((index) => index), turns };
}

function encodeCorners({ corners }) {
  return rankPermutation(corners.map((index) => CORNER_INDICES.indexOf(index)));
}

function encodeTooth({ teeth }, sliceIndex) {
  return getSlices()[sliceIndex].stickerIndices.indexOf(teeth[sliceIndex]);
}

const search = createCoordinateSearch({
  id: 'gear',
  version: 1,
  createModel,
  coordinates: {
    cornersAndSlice: {
      size: VALUE_COUNT ** 2,
      encode: (state) => encodeCorners(state) * VALUE_COUNT + encodeTooth(state, 0),
    },
    otherSlices: {
      size: VALUE_COUNT ** 2,
      encode: (state) => encodeTooth(state, 1) * VALUE_COUNT + encodeTooth(state, 2),
    },
  },
  pruningGroups: [['cornersAndSlice', 'otherSlices']],
  maxLength: MAX_LENGTH,
});

function solveGearCube({ state }, job) {
  const positions = getPuzzle('gear').locateStickers(state);
  const moves = search.findMoves(
    createSearchState((index) => positions[index]),
    job,
  );
  return joinStages([{ name: 'Whole cube', moves }]);
}

/** Draws uniform search states until one is reachable, as one in eight is, and far enough. */
function createScramble(random, job) {
  const state = {
    corners: shuffleItems(CORNER_INDICES, random),
    teeth: getSlices().map(({ stickerIndices }) => getRandomItem(stickerIndices, random)),
  };
  const moves = search.findMoves(state, job);
  if (moves === null || moves.length < MIN_SCRAMBLE_LENGTH) return createScramble(random, job);
  return getPuzzle('gear').invertMoves(moves);
}

export const gearSolver = {
  puzzleId: 'gear',
  method: 'generic',
  tableSets: [search.tableSet],
  solve: solveGearCube,
  createScramble,
};

export const solvers = [gearSolver];
