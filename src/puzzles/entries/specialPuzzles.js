/** Puzzles with their own entry editor or shape. */
export const SPECIAL_PUZZLE_ENTRIES = [];
