import { getPermutationParity } from '../../../puzzles/geometry/permutations';
import {
  createRange,
  getBinomial,
  rankCombination,
  rankOrientation,
  rankPermutation,
  unrankCombination,
  unrankOrientation,
  unrankPermutation,
} from '../coordinates';

it('inverts every permutation rank', () => {
  const ranks = createRange(120);

  expect(ranks.map((rank) => rankPermutation(unrankPermutation(rank, 5)))).toEqual(ranks);
});

it('ranks a permutation by the relative order of its values', () => {
  expect(rankPermutation([8, 9, 11])).toBe(0);
  expect(rankPermutation([11, 9, 8])).toBe(5);
});

it('gives a swap odd parity and a 3-cycle even parity', () => {
  expect(getPermutationParity([0, 3, 2, 1])).toBe(1);
  expect(getPermutationParity([1, 2, 0, 3])).toBe(0);
});

it('inverts every orientation rank', () => {
  const ranks = createRange(81);

  expect(ranks.map((rank) => rankOrientation(unrankOrientation(rank, 5, 3), 3))).toEqual(ranks);
});

it('completes an orientation to a sum that is a multiple of the modulus', () => {
  expect(unrankOrientation(4, 3, 3)).toEqual([1, 1, 1]);
});

it('inverts every combination rank', () => {
  const ranks = createRange(getBinomial(12, 4));

  expect(ranks).toHaveLength(495);
  expect(ranks.map((rank) => rankCombination(unrankCombination(rank, 12, 4)))).toEqual(ranks);
});

it('gives rank 0 to the combination with the selected elements last', () => {
  expect(rankCombination([false, false, true, true])).toBe(0);
});
