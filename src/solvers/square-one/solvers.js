/**
 * A two-phase search that minimizes slices. Phase 1 reaches two square layers with the solved
 * parity, and phase 2 solves the pieces while both stay square. See docs/solvers/square-one.md.
 */
import { getPuzzle } from '../../puzzles/catalog';
import { isSquare, parseOrder } from '../../puzzles/square-one/layers';
import { SLICE_MOVE } from '../../puzzles/square-one/notation';
import { joinStages } from '../solutionStages';
import { createRandomLayers } from './randomLayers';
import { solveLayers } from './solveLayers';
import { SQUARE_ONE_TABLE_SET } from './tables';

// A budget in nodes, unlike one in time, gives the same solution on every device.
const SOLVE_NODE_BUDGET = 10000;
const SCRAMBLE_NODE_BUDGET = 5000;
/** WCA Regulation 4b3d asks for 11 moves, and six slices have five turns between them. */
const MIN_SCRAMBLE_SLICE_COUNT = 6;

/** Returns the number of moves after which both layers stay square. */
function countShapeMoves(startState, moves) {
  const puzzle = getPuzzle(startState.puzzleId);
  let state = startState;
  let shapeMoveCount = 0;
  moves.forEach((move, index) => {
    const { top, bottom } = parseOrder(state.sq1Order);
    if (!isSquare(top) || !isSquare(bottom)) shapeMoveCount = index + 1;
    state = puzzle.applyMoves(state, [move]);
  });
  return shapeMoveCount;
}

function createScramble(random, job) {
  const moves = solveLayers(createRandomLayers(random), SCRAMBLE_NODE_BUDGET, job);
  const sliceCount = moves.filter((move) => move === SLICE_MOVE).length;
  if (sliceCount < MIN_SCRAMBLE_SLICE_COUNT) return createScramble(random, job);
  return getPuzzle('sq1').invertMoves(moves);
}

export const squareOneSolver = {
  puzzleId: 'sq1',
  method: 'generic',
  tableSets: [SQUARE_ONE_TABLE_SET],

  solve({ state }, job) {
    const moves = solveLayers(parseOrder(state.sq1Order), SOLVE_NODE_BUDGET, job);
    const shapeEnd = countShapeMoves(state, moves);
    return joinStages([
      { name: 'Cube shape', moves: moves.slice(0, shapeEnd) },
      { name: 'Pieces', moves: moves.slice(shapeEnd) },
    ]);
  },

  createScramble,
};

export const solvers = [squareOneSolver];
