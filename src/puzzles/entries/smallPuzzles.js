import CUBE_222 from '../../data/puzzles/222.json';
import { createPuzzle } from '../createPuzzle';
import { createCubeNotation } from '../notation/cubeNotation';
import { checkCornerTwist } from '../validation/invariants';

function createEntry(definition, createNotation, invariants) {
  return { definition, create: () => createPuzzle(definition, { createNotation, invariants }) };
}

/** Puzzles with few enough states to solve optimally. */
export const SMALL_PUZZLE_ENTRIES = [createEntry(CUBE_222, createCubeNotation, [checkCornerTwist])];
