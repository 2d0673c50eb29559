import { getPuzzle } from '../../../../puzzles/catalog';
import { createRandom } from '../../../../puzzles/random';
import { isSolvedCube } from '../../../cube/__tests__/support/cubes';
import { createRandomCube } from '../../../cube/cube';
import { CORNER_NAMES, EDGE_NAMES } from '../../../cube/cubeLayout';
import { createCubeFromStickers, getCubeStickers } from '../../../cube/cubeStickers';

// These predicates read the cubie model, so they share no code with the solver's case recognition.

export const puzzle = getPuzzle('333');

export function createRandomStates(count, seed) {
  const random = createRandom(seed);
  return Array.from({ length: count }, () => ({
    puzzleId: '333',
    stickers: getCubeStickers(createRandomCube(random)),
  }));
}

/** Returns `{ name, isPositioned, isOriented }` for the slots whose name matches `pattern`. */
function listSlots(state, pattern) {
  const { corners, edges } = createCubeFromStickers(state.stickers);
  const describeOrbit = (names, { permutation, orientation }) =>
    names.map((name, index) => ({
      name,
      isPositioned: permutation[index] === index,
      isOriented: orientation[index] === 0,
    }));
  return [...describeOrbit(CORNER_NAMES, corners), ...describeOrbit(EDGE_NAMES, edges)].filter(
    ({ name }) => pattern.test(name),
  );
}

function areSlotsSolved(state, pattern) {
  return listSlots(state, pattern).every((slot) => slot.isPositioned && slot.isOriented);
}

/** Whether a state, with the cross on the bottom, meets the goal of each lesson and earlier ones. */
export const LESSON_GOALS = {
  cross: (state) => areSlotsSolved(state, /^D.$/),
  'bottom-corners': (state) => areSlotsSolved(state, /^D/),
  'middle-layer': (state) => areSlotsSolved(state, /^[^U]/),
  'top-cross': (state) =>
    areSlotsSolved(state, /^[^U]/) && listSlots(state, /^U.$/).every((slot) => slot.isOriented),
  'top-edges': (state) => areSlotsSolved(state, /^[^U]|^U.$/),
  'top-corners': (state) =>
    areSlotsSolved(state, /^[^U]|^U.$/) &&
    listSlots(state, /^U..$/).every((slot) => slot.isPositioned),
  'last-corners': (state) => isSolvedCube(createCubeFromStickers(state.stickers)),
};
