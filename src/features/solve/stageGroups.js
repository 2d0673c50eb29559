import { getPuzzle } from '../../puzzles/catalog';

export const GROUP_NAMES = { cross: 'Cross', f2l: 'F2L', oll: 'OLL', pll: 'PLL' };

const PAIR_STAGE_PATTERN = /^F2L \d$/;

/** Returns the number of moves of `solution` from `start` to `end`, rotations excluded. */
export function countSolutionMoves({ puzzleId, moves }, { start, end } = {}) {
  return getPuzzle(puzzleId).countMoves(moves.slice(start, end));
}

function describeFlag(solution, group, stages) {
  // A group with only a rotation or the final alignment is still a skip.
  const isSkip = stages.every(
    (stage) => stage.name === 'Last turn' || countSolutionMoves(solution, stage) === 0,
  );
  if (isSkip) return `${GROUP_NAMES[group]} skip`;
  if (stages.some(({ name }) => name === 'X-Cross')) return 'X-cross';
  const pairCount = stages.filter(
    ({ name, skipped }) => skipped && PAIR_STAGE_PATTERN.test(name),
  ).length;
  if (pairCount === 0) return null;
  return pairCount === 1 ? 'Solved pair' : `${pairCount} solved pairs`;
}

/**
 * Returns `{ start, moveCount, flag }` for the stages of `solution` in `group`, or null if it has
 * none. `flag` is a text such as "OLL skip", or null.
 */
export function summarizeGroup(solution, group) {
  const stages = solution.stages.filter((stage) => stage.group === group);
  if (stages.length === 0) return null;
  return {
    start: stages[0].start,
    moveCount: stages.reduce((sum, stage) => sum + countSolutionMoves(solution, stage), 0),
    flag: describeFlag(solution, group, stages),
  };
}

/** Adds `isLowest` to the cells of one row, which may be null. A row of equal counts has no lowest. */
export function markLowestCells(cells) {
  const moveCounts = cells.filter(Boolean).map(({ moveCount }) => moveCount);
  const lowestCount = new Set(moveCounts).size > 1 ? Math.min(...moveCounts) : null;
  return cells.map((cell) => cell && { ...cell, isLowest: cell.moveCount === lowestCount });
}
