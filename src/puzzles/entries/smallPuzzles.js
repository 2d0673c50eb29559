import CUBE_222 from '../../data/puzzles/222.json';
import TOWER from '../../data/puzzles/223.json';
import DINO from '../../data/puzzles/dino.json';
import IVY from '../../data/puzzles/ivy.json';
import PYRAMINX from '../../data/puzzles/pyraminx.json';
import SKEWB_DIAMOND from '../../data/puzzles/skewb-diamond.json';
import SKEWB from '../../data/puzzles/skewb.json';
import { createPuzzle } from '../createPuzzle';
import {
  createCornerNotation,
  createDiamondNotation,
  createPyraminxNotation,
  createSkewbNotation,
} from '../notation/axisNotation';
import { createCubeNotation } from '../notation/cubeNotation';
import { checkCornerTwist, checkEdgeFlip, checkEvenOrbits } from '../validation/invariants';
import { checkSkewbTwist } from '../validation/skewbTwist';

function createEntry(definition, createNotation, invariants) {
  return { definition, create: () => createPuzzle(definition, { createNotation, invariants }) };
}

/** Puzzles with few enough states to solve optimally. */
export const SMALL_PUZZLE_ENTRIES = [
  createEntry(CUBE_222, createCubeNotation, [checkCornerTwist]),
  createEntry(PYRAMINX, createPyraminxNotation, [checkEdgeFlip, checkEvenOrbits]),
  createEntry(SKEWB, createSkewbNotation, [checkEvenOrbits, checkSkewbTwist]),
  createEntry(SKEWB_DIAMOND, createDiamondNotation, [checkCornerTwist, checkEvenOrbits]),
  createEntry(IVY, createCornerNotation, [checkEvenOrbits]),
  createEntry(DINO, createCornerNotation, [checkEvenOrbits]),
  // Every arrangement of a Tower's pieces is reachable.
  createEntry(TOWER, createCubeNotation, []),
];
