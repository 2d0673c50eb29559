/** Returns the index of the stage that contains `moveIndex`, or -1 after the last move. */
export function findStageIndex(stages, moveIndex) {
  return stages.findIndex(({ start, end }) => start <= moveIndex && moveIndex < end);
}

/** Returns the 1-based number of the move at `moveIndex`. A rotation has that of the next turn. */
export function getMoveNumber({ moveCounts }, moveIndex) {
  return Math.min(moveCounts[moveIndex] + 1, moveCounts.at(-1));
}

function listStates(puzzle, startState, moves) {
  const states = [startState];
  for (const move of moves) states.push(puzzle.applyMoves(states.at(-1), [move]));
  return states;
}

/** Returns the sticker indices of the stages up to `moveIndex`, or null if its stage has none. */
function listStageStickerIndices(stages, moveIndex) {
  const stageIndex = findStageIndex(stages, moveIndex);
  if (!stages[stageIndex]?.stickerIndices) return null;
  return stages.slice(0, stageIndex + 1).flatMap((stage) => stage.stickerIndices ?? []);
}

/**
 * Precomputes a move sequence, so that seeking is an array lookup. `states[i]` is the state before
 * `moves[i]`, and `moveCounts[i]` the number of counted moves that lead to it.
 *
 * `highlightedIndices` and each stage's `stickerIndices` are sticker indices in `state`. The former
 * applies to the whole sequence and takes precedence. Fixed centers are never dimmed.
 */
export function createTimeline({ puzzle, state, moves, stages = [], highlightedIndices = null }) {
  const moveCounts = [0];
  for (const move of moves) moveCounts.push(moveCounts.at(-1) + puzzle.countMoves([move]));

  const hasHighlights = Boolean(highlightedIndices) || stages.some((stage) => stage.stickerIndices);
  // Each sticker of these states holds the index that it had in `state`.
  const indexStates = hasHighlights
    ? listStates(puzzle, { ...state, stickers: state.stickers.map((_, index) => index) }, moves)
    : [];
  const centerIndices = puzzle.geometry?.faces.flatMap((face) => face.centerStickerIndex ?? []);

  function getDimmedIndices(moveIndex) {
    const startIndices = highlightedIndices ?? listStageStickerIndices(stages, moveIndex);
    if (!startIndices) return null;
    const visibleIndices = new Set(startIndices.concat(centerIndices ?? []));
    return indexStates[moveIndex].stickers.flatMap((startIndex, index) =>
      visibleIndices.has(startIndex) ? [] : index,
    );
  }

  const states = listStates(puzzle, state, moves);
  return { puzzle, moves, stages, states, moveCounts, hasHighlights, getDimmedIndices };
}
