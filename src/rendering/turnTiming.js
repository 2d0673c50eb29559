const HALF_TURN_DURATION_RATIO = 1.45;

/** Maps linear `progress` from 0 to 1 to a fraction that starts and ends at rest. */
export function easeTurn(progress) {
  return (1 - Math.cos(Math.PI * progress)) / 2;
}

/**
 * Returns the duration of a turn by `angle` radians. Up to a half turn, doubling the angle
 * multiplies it by 1.45. A larger angle is a series of half turns, which the user has to count.
 */
export function getTurnDurationMs(angle, quarterTurnMs) {
  const halfTurnCount = Math.abs(angle) / Math.PI;
  const halfTurnMs = quarterTurnMs * HALF_TURN_DURATION_RATIO;
  if (halfTurnCount > 1) return halfTurnMs * halfTurnCount;
  return halfTurnMs * HALF_TURN_DURATION_RATIO ** Math.log2(halfTurnCount);
}
