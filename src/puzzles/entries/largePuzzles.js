/** Big cubes and dodecahedra. */
export const LARGE_PUZZLE_ENTRIES = [];
