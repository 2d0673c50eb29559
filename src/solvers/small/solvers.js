import { getPuzzle } from '../../puzzles/catalog';
import { createRandomMoves } from '../../puzzles/randomMoves';
import { joinStages } from '../solutionStages';
import { createCube222Scramble, cube222Search } from './cube222';
import { dinoSearch } from './dinoSearch';
import { createPuzzleSearch } from './puzzleSearch';
import { createPyraminxMoves, findTipMoves, pyraminxSearch } from './pyraminx';
import { IVY_SEARCH, SKEWB_DIAMOND_SEARCH, SKEWB_SEARCH, TOWER_SEARCH } from './searchDefinitions';

// The fewest moves that a scrambled state may need. The first two are from WCA Regulation 4b3.
const MIN_SKEWB_DISTANCE = 7;
const MIN_PYRAMINX_DISTANCE = 6;
const MIN_OTHER_DISTANCE = 4;

function createSolver({ puzzleId, tableSet, solveState }, stageName) {
  return {
    puzzleId,
    method: 'generic',
    tableSets: [tableSet],
    solve: ({ state }, job) => joinStages([{ name: stageName, moves: solveState(state, job) }]),
  };
}

/** Returns `solver` with scrambles from `createMoves` that need at least `minDistance` moves. */
function addScrambles(solver, createMoves, minDistance) {
  function createScramble(random, job) {
    const puzzle = getPuzzle(solver.puzzleId);
    const moves = createMoves(puzzle, random);
    const state = puzzle.applyMoves(puzzle.createSolvedState(), moves);
    const distance = solver.solve({ state }, job).moves.length;
    return distance >= minDistance ? moves : createScramble(random, job);
  }
  return { ...solver, createScramble };
}

/** `scrambleLength` makes the mean distance from solved close to that of a random state. */
function createRandomMoveSolver(search, scrambleLength, minDistance = MIN_OTHER_DISTANCE) {
  return addScrambles(
    createSolver(search, 'Whole puzzle'),
    (puzzle, random) => createRandomMoves(puzzle, scrambleLength, random),
    minDistance,
  );
}

export const cube222Solver = {
  ...createSolver(cube222Search, 'Whole cube'),
  createScramble: createCube222Scramble,
};

const pyraminxSolver = {
  puzzleId: pyraminxSearch.puzzleId,
  method: 'generic',
  tableSets: [pyraminxSearch.tableSet],
  solve: ({ state }, job) =>
    joinStages([
      { name: 'Tips', moves: findTipMoves(state) },
      { name: 'Layers', moves: pyraminxSearch.solveState(state, job) },
    ]),
};

export const solvers = [
  cube222Solver,
  addScrambles(pyraminxSolver, createPyraminxMoves, MIN_PYRAMINX_DISTANCE),
  createRandomMoveSolver(createPuzzleSearch(SKEWB_SEARCH), 25, MIN_SKEWB_DISTANCE),
  createRandomMoveSolver(createPuzzleSearch(SKEWB_DIAMOND_SEARCH), 20),
  createRandomMoveSolver(createPuzzleSearch(IVY_SEARCH), 15),
  createRandomMoveSolver(createPuzzleSearch(TOWER_SEARCH), 50),
  createRandomMoveSolver(dinoSearch, 25),
];
