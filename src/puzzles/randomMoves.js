import { getRandomItem } from './random';

/**
 * Returns `moveCount` random moves from `moveGroups`, each group being the turns of one block of
 * layers. A block is not turned again until a move that does not commute with it has been made.
 */
export function createRandomMoves({ moveGroups, getMovePermutation }, moveCount, random) {
  function areCommuting(groupA, groupB) {
    const a = getMovePermutation(groupA[0]);
    const b = getMovePermutation(groupB[0]);
    return a.every((sourceIndex, index) => b[sourceIndex] === a[b[index]]);
  }

  const moves = [];
  let blockedGroups = [];
  while (moves.length < moveCount) {
    const availableGroups = moveGroups.filter((group) => !blockedGroups.includes(group));
    const group = getRandomItem(availableGroups, random);
    moves.push(getRandomItem(group, random));
    blockedGroups = [...blockedGroups.filter((other) => areCommuting(other, group)), group];
  }
  return moves;
}
