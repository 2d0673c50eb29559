import { groupItems } from '../../puzzles/arrays';
import { mergeOrbits, readOrbits } from '../../puzzles/validation/pieceModel';
import { multiplyOrbits } from '../search/orbit';

// A piece state maps each piece kind to `{ permutation, orientation }` (see search/orbit.js).

/** Returns the piece state of the legal `stickers`, relative to `solvedStickers`. */
export function readPieceState(puzzle, stickers, solvedStickers) {
  const orbits = readOrbits(puzzle.getPieceModel(), stickers, solvedStickers);
  const state = {};
  for (const [kind, kindOrbits] of groupItems(orbits, (orbit) => orbit.kind)) {
    const { permutation, orientation, pieces } = mergeOrbits(kindOrbits);
    state[kind] = { permutation, orientation, modulus: pieces[0].stickerIndices.length };
  }
  return state;
}

/** Returns the result of applying the move `second`, from `readPieceState`, after `first`. */
export function multiplyPieceStates(first, second) {
  const product = {};
  for (const kind in second) {
    product[kind] = multiplyOrbits(first[kind], second[kind], second[kind].modulus);
  }
  return product;
}
