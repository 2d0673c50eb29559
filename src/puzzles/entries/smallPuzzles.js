/** Puzzles with few enough states to solve optimally. */
export const SMALL_PUZZLE_ENTRIES = [];
