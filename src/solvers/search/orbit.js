import { getRandomIndex, shuffleItems } from '../../puzzles/random';
import { createRange, unrankOrientation } from './coordinates';

/**
 * An orbit is the state of one kind of piece, `{ permutation, orientation }`: slot `i` holds piece
 * `permutation[i]`, turned `orientation[i]` steps out of `modulus`. A move is represented by the
 * orbit that it produces from the solved one.
 */
export function createSolvedOrbit(pieceCount) {
  return { permutation: createRange(pieceCount), orientation: new Array(pieceCount).fill(0) };
}

/** Returns a uniformly random orbit whose orientation sum is a multiple of `modulus`. */
export function createRandomOrbit(pieceCount, modulus, random) {
  const orientationRank = getRandomIndex(modulus ** (pieceCount - 1), random);
  return {
    permutation: shuffleItems(createRange(pieceCount), random),
    orientation: unrankOrientation(orientationRank, pieceCount, modulus),
  };
}

/** Returns the result of applying `second` after `first`. */
export function multiplyOrbits(first, second, modulus) {
  const { permutation: pieces, orientation: turns } = first;
  const { permutation: sourceSlots, orientation: addedTurns } = second;
  const permutation = sourceSlots.slice();
  const orientation = addedTurns.slice();
  for (let slot = sourceSlots.length - 1; slot >= 0; slot--) {
    const sourceSlot = sourceSlots[slot];
    const sum = turns[sourceSlot] + addedTurns[slot];
    permutation[slot] = pieces[sourceSlot];
    orientation[slot] = sum < modulus ? sum : sum - modulus;
  }
  return { permutation, orientation };
}

/** Returns the slot of each piece. */
export function invertPermutation(permutation) {
  const slots = permutation.slice();
  for (let slot = permutation.length - 1; slot >= 0; slot--) slots[permutation[slot]] = slot;
  return slots;
}

export function invertOrbit({ permutation, orientation }, modulus) {
  const slots = invertPermutation(permutation);
  return {
    permutation: slots,
    orientation: slots.map((slot) => (modulus - orientation[slot]) % modulus),
  };
}
