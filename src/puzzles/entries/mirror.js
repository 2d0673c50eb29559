import MIRROR_222 from '../../data/puzzles/mirror-222.json';
import MIRROR_333 from '../../data/puzzles/mirror-333.json';
import { createMirrorCube } from '../mirror/createMirrorCube';
import { checkCornerTwist, ODD_CUBE_INVARIANTS } from '../validation/invariants';

export const MIRROR_ENTRIES = [
  {
    definition: MIRROR_333,
    create: (definition) => createMirrorCube(definition, ODD_CUBE_INVARIANTS),
  },
  {
    definition: MIRROR_222,
    create: (definition) => createMirrorCube(definition, [checkCornerTwist]),
  },
];
