/**
 * Returns the moves of `turns`, in the order in which tables index them.
 *
 * A turn is `{ names, axis }`: `names[k]` is the notation for applying it `k + 1` times, and turns
 * with the same `axis` commute. A move is `{ name, turnIndex, axis }`.
 */
export function listMoves(turns) {
  return turns.flatMap(({ names, axis }, turnIndex) =>
    names.map((name) => ({ name, turnIndex, axis })),
  );
}

/** Rejects a repeated turn, and one of the two orders of commuting turns. */
export function canFollowMove(previousMove, move) {
  return move.axis !== previousMove.axis || move.turnIndex > previousMove.turnIndex;
}

/**
 * Returns, for each move index, the indices of the moves that may follow it. The extra list at index
 * `moves.length` holds every move, for the start of a sequence.
 */
export function buildSuccessorLists(moves) {
  const moveIndices = moves.map((_, index) => index);
  const successorLists = moves.map((previousMove) =>
    moveIndices.filter((index) => canFollowMove(previousMove, moves[index])),
  );
  return [...successorLists, moveIndices];
}
