import { createStateAfter } from '../../../puzzles/__tests__/support/states';
import { convertToBlockMoves, listLayerMoveGroups } from '../layerMoves';
import { getCubePuzzle } from '../slots';

describe.each([4, 5])('size %i', (size) => {
  it('lists every layer once', () => {
    expect(listLayerMoveGroups(size)).toHaveLength(3 * size);
  });

  it('converts every layer move to block moves with the same effect', () => {
    const getState = (moves) => createStateAfter(getCubePuzzle(size), moves.join(' '));
    const names = listLayerMoveGroups(size).flat();

    expect(getState(convertToBlockMoves(size, names))).toEqual(getState(names));
  });
});

it('merges the blocks of neighboring layers', () => {
  expect(convertToBlockMoves(4, ['2R', 'R'])).toEqual(['Rw']);
});
