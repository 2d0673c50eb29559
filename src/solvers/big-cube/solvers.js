import { getPuzzle } from '../../puzzles/catalog';
import { createRandomMoves } from '../../puzzles/randomMoves';
import { createReductionPlan } from './reductionPlan';
import { listTableSets, solveBigCube } from './solveBigCube';
import { solveShortScramble } from './solveShortScramble';

const CUBES = [
  { puzzleId: '444', size: 4, scrambleLength: 40 },
  { puzzleId: '555', size: 5, scrambleLength: 60 },
  { puzzleId: '666', size: 6, scrambleLength: 80 },
  { puzzleId: '777', size: 7, scrambleLength: 100 },
];

export const solvers = CUBES.map(({ puzzleId, size, scrambleLength }) => {
  const plan = createReductionPlan(size);
  return {
    puzzleId,
    method: 'generic',
    tableSets: listTableSets(plan),
    scrambleTableSets: [],
    solveWithoutTables: ({ state }, job) => solveShortScramble(size, state, job),
    solve: ({ state }, job) => solveBigCube(plan, state, job),
    createScramble: (random) => createRandomMoves(getPuzzle(puzzleId), scrambleLength, random),
  };
});
