import { getPuzzle } from '../../puzzles/catalog';
import { createRandomOrbit } from '../search/orbit';
import { createPuzzleSearch } from './puzzleSearch';
import { CUBE_222_SEARCH } from './searchDefinitions';

/** The eighth corner, bottom back left, never moves. */
const MOVING_CORNER_COUNT = 7;
const TWIST_MODULUS = 3;
/** WCA Regulation 4b3b. */
const MIN_SCRAMBLE_LENGTH = 4;

export const cube222Search = createPuzzleSearch(CUBE_222_SEARCH);

/** Returns a shortest route to a state drawn uniformly from those at least four moves away. */
export function createCube222Scramble(random, job) {
  const { permutation, orientation } = createRandomOrbit(
    MOVING_CORNER_COUNT,
    TWIST_MODULUS,
    random,
  );
  const corner = {
    permutation: [...permutation, MOVING_CORNER_COUNT],
    orientation: [...orientation, 0],
  };
  const moves = cube222Search.findMoves({ corner }, job);
  if (moves.length < MIN_SCRAMBLE_LENGTH) return createCube222Scramble(random, job);
  return getPuzzle(cube222Search.puzzleId).invertMoves(moves);
}
