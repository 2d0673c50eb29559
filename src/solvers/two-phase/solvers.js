import { createRandomCube } from '../cube/cube';
import { createCubeFromStickers } from '../cube/cubeStickers';
import { PHASE_1_TABLE_SET } from './phase1Tables';
import { EXTENDED_PERIMETER_TABLE_SET, PHASE_2_TABLE_SET } from './phase2Tables';
import { findScramble, solveCube } from './solveCube';

export const fastestSolver = {
  puzzleId: '333',
  method: 'fastest',
  tableSets: [PHASE_1_TABLE_SET, PHASE_2_TABLE_SET],
  optionalTableSets: [EXTENDED_PERIMETER_TABLE_SET],
  solve({ state }, job) {
    const moves = solveCube(createCubeFromStickers(state.stickers), job);
    const stage = { name: 'Whole cube', start: 0, end: moves.length, skipped: moves.length === 0 };
    return { moves, stages: [stage] };
  },
  createScramble: (random, job) => findScramble(createRandomCube(random), job),
};

export const solvers = [fastestSolver];
