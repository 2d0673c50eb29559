import { markLowestCells, summarizeGroup } from '../stageGroups';

/** Returns a solution with one stage in `group` for each entry of `movesByName`. */
function createSolution(group, movesByName) {
  const moves = [];
  const stages = Object.entries(movesByName).map(([name, stageMoves]) => {
    const start = moves.length;
    return { name, group, start, end: moves.push(...stageMoves), skipped: start === moves.length };
  });
  return { puzzleId: '333', moves, stages };
}

describe('summarizeGroup', () => {
  it('does not count rotations', () => {
    const solution = createSolution('cross', { Hold: ['z2'], Cross: ['R', 'D2'] });

    expect(summarizeGroup(solution, 'cross')).toEqual({ start: 0, moveCount: 2, flag: null });
  });

  it('returns null for a group without stages', () => {
    expect(summarizeGroup(createSolution('cross', { Cross: ['R'] }), 'oll')).toBeNull();
  });

  it.each([
    ['OLL skip', 'oll', { OLL: [] }],
    ['PLL skip', 'pll', { PLL: [], 'Last turn': ['U'] }],
    [null, 'pll', { 'PLL corners': [], 'PLL H': ['M2'] }],
    ['X-cross', 'cross', { 'X-Cross': ['R'] }],
    ['Solved pair', 'f2l', { 'F2L 1': [], 'F2L 2': ['R'] }],
    ['2 solved pairs', 'f2l', { 'F2L 1': [], 'F2L 2': [], 'F2L 3': ['R'] }],
  ])('gives the flag %p to %s stages %j', (expectedFlag, group, movesByName) => {
    expect(summarizeGroup(createSolution(group, movesByName), group).flag).toBe(expectedFlag);
  });
});

describe('markLowestCells', () => {
  it.each([
    [
      [5, 9, 5],
      [true, false, true],
    ],
    [
      [5, 5],
      [false, false],
    ],
  ])('marks the counts %j as %j', (moveCounts, expectedMarks) => {
    const cells = markLowestCells(moveCounts.map((moveCount) => ({ moveCount })));

    expect(cells.map(({ isLowest }) => isLowest)).toEqual(expectedMarks);
  });
});
