/** Returns the stage with `fields` that covers the moves from index `start` to `end`, exclusive. */
export function createSolutionStage(fields, start, end) {
  return { ...fields, start, end, skipped: start === end };
}

/** Returns the `{ moves, stages }` that plays `steps` in order. A step is a stage's fields and `moves`. */
export function joinStages(steps) {
  const moves = [];
  const stages = steps.map(({ moves: stepMoves, ...fields }) => {
    const start = moves.length;
    moves.push(...stepMoves);
    return createSolutionStage(fields, start, moves.length);
  });
  return { moves, stages };
}
