import { getPuzzle } from '../../puzzles/catalog';
import { createRandomOrbit } from '../search/orbit';
import { createPuzzleSearch } from './puzzleSearch';
import { CUBE_222_SEARCH } from './searchDefinitions';

const MOVING_CORNER_COUNT = 7;
const MIN_SCRAMBLE_LENGTH = 4;

const search = createPuzzleSearch(CUBE_222_SEARCH);

function createScramble(random, job) {
  const { permutation, orientation } = createRandomOrbit(MOVING_CORNER_COUNT, 3, random);
  const corner = {
    permutation: [...permutation, MOVING_CORNER_COUNT],
    orientation: [...orientation, 0],
  };
  const moves = search.findMoves({ corner }, job);
  if (moves.length < MIN_SCRAMBLE_LENGTH) return createScramble(random, job);
  return getPuzzle('222').invertMoves(moves);
}

export const cube222Solver = {
  puzzleId: '222',
  method: 'generic',
  tableSets: [search.tableSet],
  solve({ state }, job) {
    const moves = search.solveState(state, job);
    const stage = { name: 'Whole cube', start: 0, end: moves.length, skipped: moves.length === 0 };
    return { moves, stages: [stage] };
  },
  createScramble,
};

export const solvers = [cube222Solver];
