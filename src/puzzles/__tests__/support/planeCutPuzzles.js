import { createPuzzle } from '../../createPuzzle';
import {
  createCornerNotation,
  createDiamondNotation,
  createPyraminxNotation,
  createSkewbNotation,
} from '../../notation/axisNotation';
import { createCubeNotation } from '../../notation/cubeNotation';
import { createMinxNotation } from '../../notation/minxNotation';

const NOTATIONS = {
  222: createCubeNotation,
  223: createCubeNotation,
  333: createCubeNotation,
  444: createCubeNotation,
  555: createCubeNotation,
  666: createCubeNotation,
  777: createCubeNotation,
  pyraminx: createPyraminxNotation,
  skewb: createSkewbNotation,
  'skewb-diamond': createDiamondNotation,
  dino: createCornerNotation,
  ivy: createCornerNotation,
  kilominx: createMinxNotation,
  megaminx: createMinxNotation,
};

/** Every definition that the geometry engine builds, by id, without invariants. */
export const PLANE_CUT_PUZZLES = Object.fromEntries(
  Object.entries(NOTATIONS).map(([id, createNotation]) => [
    id,
    createPuzzle(require(`../../../data/puzzles/${id}.json`), { createNotation, invariants: [] }),
  ]),
);

/** Returns a palette that names each color of `puzzle` by its code. */
export function createCodePalette(puzzle) {
  return Object.fromEntries(puzzle.geometry.faces.map(({ code }) => [code, { name: code }]));
}
