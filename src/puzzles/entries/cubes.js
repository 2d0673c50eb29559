import CUBE_333 from '../../data/puzzles/333.json';
import CUBE_444 from '../../data/puzzles/444.json';
import CUBE_555 from '../../data/puzzles/555.json';
import CUBE_666 from '../../data/puzzles/666.json';
import CUBE_777 from '../../data/puzzles/777.json';
import { createPuzzle } from '../createPuzzle';
import { createCubeNotation } from '../notation/cubeNotation';
import { checkCornerTwist, ODD_CUBE_INVARIANTS } from '../validation/invariants';

// Identical centers can absorb any permutation parity of the wings, so no invariant covers wings.
// An even cube has no middle edges either, which leaves only the corner twist.
export const CUBE_ENTRIES = [CUBE_333, CUBE_444, CUBE_555, CUBE_666, CUBE_777].map(
  (definition) => ({
    definition,
    create: () =>
      createPuzzle(definition, {
        createNotation: createCubeNotation,
        invariants: definition.geometry.hasFixedCenters ? ODD_CUBE_INVARIANTS : [checkCornerTwist],
      }),
  }),
);
