import { createScrambledState, rearrangeState } from '../../../puzzles/__tests__/support/states';
import { getPuzzle } from '../../../puzzles/catalog';
import { createScramble } from '../../createScramble';
import { createRange } from '../../search/coordinates';
import { solvePuzzle } from '../../solvePuzzle';

const puzzle = getPuzzle('222');

it('solves a scramble in any orientation and color arrangement', () => {
  for (const seed of createRange(30)) {
    const state = rearrangeState(puzzle, createScrambledState(puzzle, seed), seed);
    const { moves } = solvePuzzle({ puzzleId: '222', state });

    expect(puzzle.isSolved(puzzle.applyMoves(state, moves))).toBe(true);
  }
});

it('creates scrambles of at least four moves', () => {
  for (const seed of createRange(30)) {
    expect(createScramble({ puzzleId: '222', seed }).length).toBeGreaterThanOrEqual(4);
  }
});
