import CLOCK from '../../data/puzzles/clock.json';
import GEAR from '../../data/puzzles/gear.json';
import MIRROR_222 from '../../data/puzzles/mirror-222.json';
import MIRROR_333 from '../../data/puzzles/mirror-333.json';
import SQUARE_ONE from '../../data/puzzles/sq1.json';
import { createClock } from '../clock/createClock';
import { createGearCube } from '../gear/createGearCube';
import { createMirrorCube } from '../mirror/createMirrorCube';
import { createSquareOne } from '../square-one/createSquareOne';
import { checkCornerTwist, ODD_CUBE_INVARIANTS } from '../validation/invariants';

/** Puzzles that extend or replace the plane-cut model. */
export const SPECIAL_PUZZLE_ENTRIES = [
  {
    definition: MIRROR_333,
    create: (definition) => createMirrorCube(definition, ODD_CUBE_INVARIANTS),
  },
  {
    definition: MIRROR_222,
    create: (definition) => createMirrorCube(definition, [checkCornerTwist]),
  },
  { definition: GEAR, create: (definition) => createGearCube(definition) },
  { definition: CLOCK, create: (definition) => createClock(definition) },
  { definition: SQUARE_ONE, create: (definition) => createSquareOne(definition) },
];
