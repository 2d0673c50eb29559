import CUBE_333 from '../../data/puzzles/333.json';
import { createPuzzle } from '../createPuzzle';
import { createCubeNotation } from '../notation/cubeNotation';

export const STANDARD_CUBE_ENTRIES = [
  {
    definition: CUBE_333,
    create: () => createPuzzle(CUBE_333, { createNotation: createCubeNotation }),
  },
];
