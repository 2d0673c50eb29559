// These invariants are sums over all pieces, so a failure identifies no single piece.
const SUM_ERROR_CODE_PATTERN = /twist|flip|parity/i;

/**
 * Returns `{ messages, stickerIndices }` for a state that cannot be solved, or null.
 * `flaggedIndices` are the stickers that a scan read with low confidence.
 */
export function findProblem(puzzle, state, flaggedIndices, palette) {
  const errors = puzzle.validateState(state, palette);
  if (errors.length === 0) return null;

  const stickerIndices = errors.flatMap((error) =>
    flaggedIndices.length > 0 && SUM_ERROR_CODE_PATTERN.test(error.code)
      ? flaggedIndices
      : error.stickerIndices,
  );
  return {
    messages: [...new Set(errors.map((error) => error.message))],
    stickerIndices: [...new Set(stickerIndices)],
    isIncomplete: errors[0].code === 'unentered',
  };
}
