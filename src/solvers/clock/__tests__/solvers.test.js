import { getPuzzle } from '../../../puzzles/catalog';
import { formatTurn } from '../../../puzzles/clock/notation';
import { createRandom, getRandomIndex } from '../../../puzzles/random';
import { createScramble } from '../../createScramble';
import { createRange } from '../../search/coordinates';
import { CancellationError } from '../../search/job';
import { solvePuzzle } from '../../solvePuzzle';

const puzzle = getPuzzle('clock');
const MAX_OPTIMAL_LENGTH = 12;

function createState(moves) {
  return puzzle.applyMoves(puzzle.createSolvedState(), moves);
}

function solveState(state, options) {
  return solvePuzzle({ puzzleId: 'clock', state }, options);
}

function createRandomTurns(turnCount, random) {
  return createRange(turnCount).flatMap(() => [
    formatTurn({ pins: 1 + getRandomIndex(15, random), hours: 1 + getRandomIndex(11, random) }),
    ...(random() < 0.5 ? ['y2'] : []),
  ]);
}

describe('random states', () => {
  const states = createRange(40).map((seed) =>
    createState(createScramble({ puzzleId: 'clock', seed })),
  );
  let solutions;
  let lengths;

  beforeAll(() => {
    solutions = states.map((state) => solveState(state).moves);
    lengths = solutions.map(puzzle.countMoves);
  });

  it('solves each', () => {
    const endStates = states.map((state, index) => puzzle.applyMoves(state, solutions[index]));

    expect(endStates.filter((state) => !puzzle.isSolved(state))).toEqual([]);
  });

  it('never exceeds the published maximum', () => {
    expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_OPTIMAL_LENGTH);
  });

  it('averages at most 9.7 wheel turns', () => {
    expect(lengths.reduce((sum, length) => sum + length) / lengths.length).toBeLessThanOrEqual(9.7);
  });
});

it.each([1, 2, 3, 4, 5, 6, 7, 8])('solves %i random turns in no more than that', (turnCount) => {
  const state = createState(createRandomTurns(turnCount, createRandom(turnCount)));

  const { moves } = solveState(state);

  expect(puzzle.isSolved(puzzle.applyMoves(state, moves))).toBe(true);
  expect(puzzle.countMoves(moves)).toBeLessThanOrEqual(turnCount);
});

it('returns no moves for a solved clock', () => {
  expect(solveState(createState([])).moves).toEqual([]);
});

it('does not flip the clock if the back needs no turn', () => {
  expect(solveState(createState(['UR3+'])).moves).toEqual(['UR3-']);
});

it('starts the Back stage with the flip', () => {
  const { moves, stages } = solveState(createState(['UR3+', 'y2', 'D2+', 'y2']));

  expect(stages.map(({ start, end }) => moves.slice(start, end))).toEqual([
    ['UR3-'],
    ['y2', 'D2-'],
  ]);
});

it('stops when cancelled', () => {
  expect(() => solveState(createState(['U1+']), { isCancelled: () => true })).toThrow(
    CancellationError,
  );
});

it('writes a scramble in the WCA order', () => {
  const scramble = createScramble({ puzzleId: 'clock', seed: 1 }).join(' ');

  expect(scramble.replace(/[0-6][+-]/g, '')).toBe('UR DR DL UL U R D L ALL y2 U R D L ALL');
});
