import { memoizeFunction } from '../../puzzles/memoizeFunction';
import { FACE_MOVES } from '../cube/cubeMoves';
import { convertRootSolution, listStarts } from './searchRoots';

// A longer phase 2 costs more than finding another phase 1 solution.
const MAX_PHASE_2_LENGTH = 12;
// Pre-moves pay for their setup only when the phase 1 search after them is at least this deep.
const MIN_DEPTH_WITH_PRE_MOVES = 8;
const MAX_PRE_MOVE_COUNT = 3;

/**
 * Deepens phase 1 on all `roots` together and completes each of its solutions with phase 2.
 * Returns the shortest solution found with at most `maxLength` moves, or null. The search ends when
 * phase 1 alone is too long, or when `shouldStop(bestLength, phase1Length)` returns true. `bestLength`
 * is Infinity until there is a solution, and `phase1Length` includes the pre-moves.
 */
export function searchTwoPhases(
  { searchPhase1, searchPhase2 },
  { roots, maxLength, maxPreMoveCount = MAX_PRE_MOVE_COUNT, shouldStop },
) {
  const startGetters = roots.map((root) =>
    memoizeFunction((preMoveCount) => listStarts(root, preMoveCount)),
  );
  let bestMoves = null;
  let lengthLimit = maxLength;
  let length = 0;
  const isStopped = () => shouldStop(bestMoves?.length ?? Infinity, length);

  function completeSolution(start, phase1Moves) {
    for (const ending of start.getEndings()) {
      const remainingLength = lengthLimit - phase1Moves.length - ending.root.preMoves.length;
      if (remainingLength < 0) return true;
      const phase2Limit = Math.min(remainingLength, MAX_PHASE_2_LENGTH);
      const phase2Names = searchPhase2(ending, phase1Moves, phase2Limit);
      if (phase2Names === null) continue;
      const phase1Names = phase1Moves.map((move) => FACE_MOVES[move].name);
      bestMoves = convertRootSolution(ending.root, [...phase1Names, ...phase2Names]);
      lengthLimit = bestMoves.length - 1;
    }
    return isStopped();
  }

  /** Returns true when the whole search is over. */
  function searchStarts(starts, depth) {
    return starts.some((start) =>
      searchPhase1(start, depth, {
        onSolution: (phase1Moves) => completeSolution(start, phase1Moves),
        shouldStop: isStopped,
      }),
    );
  }

  for (; length <= lengthLimit; length++) {
    if (isStopped()) break;
    const preMoveLimit = Math.min(Math.max(length - MIN_DEPTH_WITH_PRE_MOVES, 0), maxPreMoveCount);
    for (let preMoveCount = 0; preMoveCount <= preMoveLimit; preMoveCount++) {
      for (const getStarts of startGetters) {
        if (searchStarts(getStarts(preMoveCount), length - preMoveCount)) return bestMoves;
      }
    }
  }
  return bestMoves;
}
