import { joinOrbits, readOrbits } from '../../puzzles/validation/pieceModel';
import { multiplyOrbits } from '../search/orbit';

// A piece state maps each piece kind to `{ permutation, orientation }` (see search/orbit.js).

/** Returns the piece state of `orbits` from `readOrbits`. */
export function createPieceState(orbits) {
  const state = {};
  for (const orbit of orbits) {
    state[orbit.kind] = state[orbit.kind] ? joinOrbits(state[orbit.kind], orbit) : orbit;
  }
  return state;
}

/** Returns the piece state of the legal `stickers`, relative to `solvedStickers`. */
export function readPieceState(puzzle, stickers, solvedStickers) {
  return createPieceState(readOrbits(puzzle.getPieceModel(), stickers, solvedStickers));
}

/** Returns the result of applying the move `second`, from `readPieceState`, after `first`. */
export function multiplyPieceStates(first, second) {
  const product = {};
  for (const kind in second) {
    const modulus = second[kind].pieces[0].stickerIndices.length;
    product[kind] = multiplyOrbits(first[kind], second[kind], modulus);
  }
  return product;
}
