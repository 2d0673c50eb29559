import { createRange, rankPermutation } from '../coordinates';
import { createJob } from '../job';
import { buildMoveTable, buildPermutationMoveTable } from '../moveTable';

it('fills the powers of a turn', () => {
  const coordinate = { size: 3, encode: (value) => value };
  const turns = [{ names: ['+', '-'], axis: 0, apply: (value) => (value + 1) % 3 }];

  const table = buildMoveTable(coordinate, { solvedState: 0, turns }, createJob());

  expect([...table]).toEqual([1, 2, 2, 0, 0, 1]);
});

it('builds the same permutation table by blocks as state by state', () => {
  const targetSlotsByMove = [
    [1, 2, 3, 4, 5, 0],
    [0, 1, 2, 3, 5, 4],
  ];
  const turns = targetSlotsByMove.map((targetSlots, axis) => ({
    names: [`move${axis}`],
    axis,
    apply: (slots) => slots.map((slot) => targetSlots[slot]),
  }));
  const coordinate = { size: 720, encode: rankPermutation };
  const expected = buildMoveTable(coordinate, { solvedState: createRange(6), turns }, createJob());

  expect(buildPermutationMoveTable(targetSlotsByMove, createJob())).toEqual(expected);
});
