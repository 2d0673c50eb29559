import { getPuzzle } from '../../catalog';
import { CUBE_ENTRIES } from '../../entries/cubes';
import { DODECAHEDRON_ENTRIES } from '../../entries/dodecahedra';
import { SMALL_PUZZLE_ENTRIES } from '../../entries/smallPuzzles';

const ENTRIES = [...CUBE_ENTRIES, ...SMALL_PUZZLE_ENTRIES, ...DODECAHEDRON_ENTRIES];

/** The catalog's puzzles that the geometry engine builds, by id. */
export const PLANE_CUT_PUZZLES = Object.fromEntries(
  ENTRIES.map(({ definition: { id } }) => [id, getPuzzle(id)]),
);

/** Returns a palette that names each color of `puzzle` by its code. */
export function createCodePalette(puzzle) {
  return Object.fromEntries(puzzle.geometry.faces.map(({ code }) => [code, { name: code }]));
}
