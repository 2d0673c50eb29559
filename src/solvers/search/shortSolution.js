/** A state this close to solved gets a shortest solution. */
const MAX_SHORT_LENGTH = 3;

/**
 * Returns a shortest sequence of at most `MAX_SHORT_LENGTH` moves from `puzzle.moveGroups` after which
 * every face of `state` has one colour, or null if there is none. Every move of `puzzle` turns about a face.
 */
export function findShortSolution(puzzle, { stickers }, job) {
  const moves = puzzle.moveGroups.flatMap((names, groupIndex) =>
    names.map((name) => ({ name, groupIndex, permutation: puzzle.getMovePermutation(name) })),
  );
  const faces = puzzle.geometry.faces.map(({ stickerIndices }) => stickerIndices);
  const path = [];

  // Stickers are traced back one at a time, because nearly every path fails on the first few.
  function getColorAfterPath(stickerIndex) {
    let sourceIndex = stickerIndex;
    for (let depth = path.length - 1; depth >= 0; depth--) {
      sourceIndex = path[depth].permutation[sourceIndex];
    }
    return stickers[sourceIndex];
  }

  function isFaceSolved(stickerIndices) {
    const color = getColorAfterPath(stickerIndices[0]);
    for (let index = stickerIndices.length - 1; index > 0; index--) {
      if (getColorAfterPath(stickerIndices[index]) !== color) return false;
    }
    return true;
  }

  function extendPath(remainingCount, previousGroupIndex) {
    if (remainingCount === 0) return faces.every(isFaceSolved);
    job.checkCancelled();
    // The last move cannot change the colors of the face that it turns about.
    if (remainingCount === 1 && !faces.some(isFaceSolved)) return false;
    for (let index = 0; index < moves.length; index++) {
      const move = moves[index];
      if (move.groupIndex === previousGroupIndex) continue;
      path.push(move);
      if (extendPath(remainingCount - 1, move.groupIndex)) return true;
      path.pop();
    }
    return false;
  }

  for (let length = 0; length <= MAX_SHORT_LENGTH; length++) {
    if (extendPath(length, null)) return path.map(({ name }) => name);
  }
  return null;
}
