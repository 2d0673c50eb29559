import { useScaledHeight } from './useScaledHeight';

const MIN_REGULAR_HEIGHT = 740;
const MIN_COMPACT_HEIGHT = 520;

/** Returns true when the safe area is too short for full-size controls. */
export function useIsCompact() {
  return useScaledHeight() < MIN_REGULAR_HEIGHT;
}

/** Returns true when even compact controls leave little height, as with large text on a small phone. */
export function useIsVeryCompact() {
  return useScaledHeight() < MIN_COMPACT_HEIGHT;
}
