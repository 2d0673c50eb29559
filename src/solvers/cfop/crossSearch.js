import { FACE_MOVES } from '../cube/cubeMoves';
import { createRange } from '../search/coordinates';
import { COORDINATE_SIZE, MOVE_COUNT } from './coordinates';

const NODES_PER_POLL = 1024;

export function getCrossDistance({ crossDistances }, [firstHalf, secondHalf]) {
  return crossDistances[firstHalf * COORDINATE_SIZE + secondHalf];
}

/**
 * Returns the move indices of every sequence of exactly `length` moves that solves the cross
 * `halves` and, unless `slot` is null, the `pair` of that slot. search/idaStar.js would return only
 * the first.
 *
 * Opposite faces are tried in both orders, because only one order may complete the cross early.
 */
export function listCrossSolutions(tables, { halves, slot = null, pair = 0 }, length, job) {
  const { halfMoves, pairMoves, crossDistances } = tables;
  const size = COORDINATE_SIZE;
  const moveCount = MOVE_COUNT;
  const pairDistances =
    slot === null ? new Uint8Array(size) : tables.pairDistances.subarray(slot * size);
  const faceByMove = FACE_MOVES.map(({ turnIndex }) => turnIndex);
  const path = createRange(length);
  const solutions = [];
  let nodeCount = 0;

  function searchNode(firstRow, secondRow, pairRow, depth, previousFace) {
    if (depth === length) {
      solutions.push([...path]);
      return;
    }
    if (nodeCount++ % NODES_PER_POLL === 0) job.checkCancelled();
    const maxDistance = length - depth - 1;
    for (let move = 0; move < moveCount; move++) {
      const first = halfMoves[firstRow + move];
      const second = halfMoves[secondRow + move];
      if (crossDistances[first * size + second] > maxDistance) continue;
      const nextPair = pairMoves[pairRow + move];
      const face = faceByMove[move];
      if (pairDistances[nextPair] > maxDistance || face === previousFace) continue;
      path[depth] = move;
      searchNode(first * moveCount, second * moveCount, nextPair * moveCount, depth + 1, face);
    }
  }

  if (getCrossDistance(tables, halves) <= length && pairDistances[pair] <= length) {
    searchNode(halves[0] * moveCount, halves[1] * moveCount, pair * moveCount, 0, null);
  }
  return solutions;
}
