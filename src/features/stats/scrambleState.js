/** Returns the state after `scrambleText`, or null if it is empty or not in the puzzle's notation. */
export function getScrambleState(puzzle, scrambleText) {
  try {
    const moves = puzzle.parseMoves(scrambleText);
    return moves.length > 0 ? puzzle.applyMoves(puzzle.createSolvedState(), moves) : null;
  } catch {
    return null;
  }
}
