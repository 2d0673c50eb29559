import { createStateAfter } from '../../../puzzles/__tests__/support/states';
import { getPuzzle } from '../../../puzzles/catalog';
import { createRandom } from '../../../puzzles/random';
import {
  formatOrder,
  isSquare,
  parseOrder,
  PIECES,
  SOLVED_ORDER,
} from '../../../puzzles/square-one/layers';
import { createScramble } from '../../createScramble';
import { createRange } from '../../search/coordinates';
import { CancellationError, createJob } from '../../search/job';
import { solvePuzzle } from '../../solvePuzzle';
import { createRandomLayers } from '../randomLayers';
import { buildShapeTables } from '../shapeTables';
import { squareOneSolver } from '../solvers';

// `applyMoves` throws if a slice cuts a corner, so every replay below also checks for that.
const puzzle = getPuzzle('sq1');

function createRandomState(seed) {
  return { puzzleId: 'sq1', sq1Order: formatOrder(createRandomLayers(createRandom(seed))) };
}

function solveState(state, options) {
  return solvePuzzle({ puzzleId: 'sq1', state }, options);
}

function countSlices(moves) {
  return moves.filter((move) => move === '/').length;
}

function isCubeShape({ sq1Order }) {
  const { top, bottom } = parseOrder(sq1Order);
  return isSquare(top) && isSquare(bottom);
}

describe('random states', () => {
  const states = createRange(30).map(createRandomState);
  let solutions;

  beforeAll(() => {
    solutions = states.map((state) => solveState(state));
  });

  it('solves each', () => {
    const endStates = states.map((state, index) =>
      puzzle.applyMoves(state, solutions[index].moves),
    );

    expect(endStates.filter((state) => !puzzle.isSolved(state))).toEqual([]);
  });

  it('averages at most 11.5 slices', () => {
    const sliceCount = countSlices(solutions.flatMap(({ moves }) => moves));

    expect(sliceCount / states.length).toBeLessThanOrEqual(11.5);
  });

  it('ends the first stage with the move that reaches the cube shape', () => {
    const { moves, stages } = solutions[0];
    const applyFirstMoves = (count) => puzzle.applyMoves(states[0], moves.slice(0, count));

    expect(isCubeShape(applyFirstMoves(stages[0].end - 1))).toBe(false);
    expect(isCubeShape(applyFirstMoves(stages[0].end))).toBe(true);
  });
});

it.each([
  ['a solved puzzle', '', 0],
  ['turned layers', '(2,-5)', 0],
  ['one slice', '/', 1],
  ['one slice after half turns', '(6,6) /', 1],
  ['exchanged layers', '/ (6,6) /', 2],
  ['exchanged layers that block the cut', '/ (6,6) / (1,2)', 2],
  ['a flipped middle layer', '/ (6,0) / (6,0) / (6,0)', 3],
  ['a corner across the cut', '/ (3,0) / (1,0)', 2],
])('finds a shortest solution for %s', (_, scramble, sliceCount) => {
  const state = createStateAfter(puzzle, scramble);

  const { moves } = solveState(state);

  expect(puzzle.isSolved(puzzle.applyMoves(state, moves))).toBe(true);
  expect(countSlices(moves)).toBe(sliceCount);
});

it('solves two exchanged edges, which is odd parity', () => {
  const sq1Order = SOLVED_ORDER.replace('UL ULB ULB UB', 'UB ULB ULB UL');
  const state = { puzzleId: 'sq1', sq1Order };

  expect(puzzle.isSolved(puzzle.applyMoves(state, solveState(state).moves))).toBe(true);
});

it('skips the first stage if the puzzle can stay a cube', () => {
  expect(solveState(createStateAfter(puzzle, '(1,0) / (3,0) /')).stages[0].skipped).toBe(true);
});

it.each([1, 2, 3])('scrambles to the random state of seed %i', (seed) => {
  const scramble = createScramble({ puzzleId: 'sq1', seed });

  expect(createStateAfter(puzzle, scramble.join(' '))).toEqual(createRandomState(seed));
});

it('draws another state when the first is nearly solved', () => {
  // These values shuffle no piece and flip the middle layer, which three slices undo.
  const firstValues = PIECES.map(() => 0.999);
  const laterRandom = createRandom(1);
  const getRandomValue = () => firstValues.pop() ?? laterRandom();

  const scramble = squareOneSolver.createScramble(getRandomValue, createJob());

  expect(createStateAfter(puzzle, scramble.join(' '))).toEqual(createRandomState(1));
});

it('reaches the published 3,678 shapes, in both parities, within 7 slices', () => {
  const distances = buildShapeTables(createJob()).distances.filter((distance) => distance <= 7);

  expect(distances).toHaveLength(2 * 3678);
});

it('stops when cancelled', () => {
  expect(() => solveState(createRandomState(1), { isCancelled: () => true })).toThrow(
    CancellationError,
  );
});
