const QUARTER_TURN = Math.PI / 2;
const HALF_TURN_DURATION_RATIO = 1.45;

/** Maps linear `progress` from 0 to 1 to a fraction that starts and ends at rest. */
export function easeTurn(progress) {
  return (1 - Math.cos(Math.PI * progress)) / 2;
}

/** Returns the duration of a turn by `angle` radians. Doubling the angle multiplies it by 1.45. */
export function getTurnDurationMs(angle, quarterTurnMs) {
  return quarterTurnMs * HALF_TURN_DURATION_RATIO ** Math.log2(Math.abs(angle) / QUARTER_TURN);
}
