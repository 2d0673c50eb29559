import CUBE_333 from '../../data/puzzles/333.json';
import { createPuzzle } from '../createPuzzle';
import { createCubeNotation } from '../notation/cubeNotation';
import { ODD_CUBE_INVARIANTS } from '../validation/invariants';

export const STANDARD_CUBE_ENTRIES = [
  {
    definition: CUBE_333,
    create: (definition) =>
      createPuzzle(definition, {
        createNotation: createCubeNotation,
        invariants: ODD_CUBE_INVARIANTS,
      }),
  },
];
