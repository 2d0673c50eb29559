const MOVE_PATTERN = /^(.*?)(2'|2|'|)$/s;
const STEP_COUNTS = { '': 1, "'": -1, 2: 2, "2'": -2 };

/** Splits `move` into the `block` that turns and its `suffix`. A positive `stepCount` is clockwise. */
export function splitMove(move) {
  const [, block, suffix] = MOVE_PATTERN.exec(move);
  return { block, suffix, stepCount: STEP_COUNTS[suffix] };
}
