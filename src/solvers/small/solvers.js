/**
 * Each solver reads the stickers as pieces, encodes those as a few coordinates and runs IDA* with
 * exact distance tables over pairs of them, so every solution is a shortest one.
 */
import { getPuzzle } from '../../puzzles/catalog';
import { createRandomMoves } from '../../puzzles/randomMoves';
import { joinStages } from '../solutionStages';
import { createCube222Scramble, cube222Search } from './cube222';
import { dinoSearch } from './dinoSearch';
import { createPuzzleSearch } from './puzzleSearch';
import { createPyraminxScramble, findTipMoves, pyraminxSearch } from './pyraminx';
import { IVY_SEARCH, SKEWB_DIAMOND_SEARCH, SKEWB_SEARCH, TOWER_SEARCH } from './searchDefinitions';

function createSolver({ puzzleId, tableSet, solveState }, stageName) {
  return {
    puzzleId,
    method: 'generic',
    tableSets: [tableSet],
    solve: ({ state }, job) => joinStages([{ name: stageName, moves: solveState(state, job) }]),
  };
}

/** `scrambleLength` makes the mean distance from solved close to that of a random state. */
function createRandomMoveSolver(search, scrambleLength) {
  return {
    ...createSolver(search, 'Whole puzzle'),
    scrambleTableSets: [],
    createScramble: (random) =>
      createRandomMoves(getPuzzle(search.puzzleId), scrambleLength, random),
  };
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
  scrambleTableSets: [],
  createScramble: createPyraminxScramble,
};

export const solvers = [
  cube222Solver,
  pyraminxSolver,
  createRandomMoveSolver(createPuzzleSearch(SKEWB_SEARCH), 25),
  createRandomMoveSolver(createPuzzleSearch(SKEWB_DIAMOND_SEARCH), 20),
  createRandomMoveSolver(createPuzzleSearch(IVY_SEARCH), 15),
  createRandomMoveSolver(createPuzzleSearch(TOWER_SEARCH), 50),
  createRandomMoveSolver(dinoSearch, 25),
];
