import { getPuzzle } from '../../puzzles/catalog';
import { isSquare, parseOrder } from '../../puzzles/square-one/layers';
import { createRandomLayers } from './randomLayers';
import { solveLayers } from './solveLayers';
import { SQUARE_ONE_TABLE_SET } from './tables';

// A budget in nodes, unlike one in time, gives the same solution on every device.
const SOLVE_NODE_BUDGET = 100000;
const SCRAMBLE_NODE_BUDGET = 5000;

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

export const squareOneSolver = {
  puzzleId: 'sq1',
  method: 'generic',
  tableSets: [SQUARE_ONE_TABLE_SET],

  solve({ state }, job) {
    const moves = solveLayers(parseOrder(state.sq1Order), SOLVE_NODE_BUDGET, job);
    const shapeEnd = countShapeMoves(state, moves);
    const stages = [
      { name: 'Cube shape', start: 0, end: shapeEnd, skipped: shapeEnd === 0 },
      { name: 'Pieces', start: shapeEnd, end: moves.length, skipped: shapeEnd === moves.length },
    ];
    return { moves, stages };
  },

  createScramble: (random, job) =>
    getPuzzle('sq1').invertMoves(
      solveLayers(createRandomLayers(random), SCRAMBLE_NODE_BUDGET, job),
    ),
};

export const solvers = [squareOneSolver];
