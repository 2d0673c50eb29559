import { FACE_MOVES } from '../cube/cubeMoves';
import { buildSuccessorLists } from '../search/moves';
import { MARGIN_INDEX_MASK } from './perimeter';
import { PHASE_1_RADIUS } from './phase1Tables';
import { SYMMETRY_BIT_COUNT, SYMMETRY_COUNT } from './symmetryTables';

// A shorter sequence from the goal back to the goal equals a sequence of phase 2 moves.
const MIN_GOAL_RETURN_LENGTH = 5;
const NODES_PER_POLL = 256;

/**
 * Returns `searchPhase1(start, length, listener)`, which calls `listener.onSolution(moveIndices)`
 * for each sequence of exactly `length` moves that solves phase 1 from `{ twist, flip, slice }`.
 * It stops and returns true once that call, or the periodic `listener.shouldStop()`, returns true.
 */
export function createPhase1Search(tables) {
  const { primaryMoves: twistMoves, secondaryMoves: flipMoves, tertiaryMoves: sliceMoves } = tables;
  const { classKeys, secondaryKeys: flipKeys, tertiaryKeys: sliceKeys, bitmap, margins } = tables;
  const radius = PHASE_1_RADIUS;
  const marginIndexMask = MARGIN_INDEX_MASK;
  const symmetryCount = SYMMETRY_COUNT;
  const symmetryMask = SYMMETRY_COUNT - 1;
  const symmetryBitCount = SYMMETRY_BIT_COUNT;
  const moveCount = FACE_MOVES.length;
  const successorLists = buildSuccessorLists(FACE_MOVES);
  let path;
  let listener;
  let nodesUntilPoll = NODES_PER_POLL;

  /** `remainingCount` is the number of moves that follow the one chosen in this call. */
  function searchNode(twist, flip, slice, remainingCount, previousMove) {
    if (--nodesUntilPoll === 0) {
      nodesUntilPoll = NODES_PER_POLL;
      if (listener.shouldStop()) return true;
    }
    const successors = successorLists[previousMove];
    const twistRow = twist * moveCount;
    const flipRow = flip * moveCount;
    const sliceRow = slice * moveCount;
    const requiredMargin = radius - remainingCount;

    for (let index = successors.length - 1; index >= 0; index--) {
      const move = successors[index];
      const nextTwist = twistMoves[twistRow + move];
      const nextFlip = flipMoves[flipRow + move];
      const nextSlice = sliceMoves[sliceRow + move];
      if (requiredMargin >= 0) {
        // The lookup of perimeter.js, inlined because it is most of the search time.
        const classKey = classKeys[nextTwist];
        const symmetry = classKey & symmetryMask;
        const hash =
          (classKey >> symmetryBitCount) ^
          flipKeys[nextFlip * symmetryCount + symmetry] ^
          sliceKeys[nextSlice * symmetryCount + symmetry];
        if (requiredMargin > 0 && margins[hash & marginIndexMask] < requiredMargin) continue;
        if ((bitmap[hash >> 3] & (1 << (hash & 7))) === 0) continue;
      }
      path[path.length - 1 - remainingCount] = move;
      const isGoal = nextTwist + nextFlip + nextSlice === 0;
      if (remainingCount === 0) {
        if (isGoal && listener.onSolution(path)) return true;
      } else if (!isGoal || remainingCount >= MIN_GOAL_RETURN_LENGTH) {
        if (searchNode(nextTwist, nextFlip, nextSlice, remainingCount - 1, move)) return true;
      }
    }
    return false;
  }

  return function searchPhase1({ twist, flip, slice }, length, searchListener) {
    listener = searchListener;
    path = new Array(length).fill(0);
    if (length === 0) return twist + flip + slice === 0 && listener.onSolution(path);
    return searchNode(twist, flip, slice, length - 1, moveCount);
  };
}
