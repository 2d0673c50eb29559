import { useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// Positions arrive from the UI thread asynchronously. Each animation has its own range of length 1,
// so that a late position of an interrupted animation is below the current range.
const RANGE_STRIDE = 2;

function createProgressAnimation(position) {
  let rangeStart = 0;
  let listener = null;

  return {
    start(durationMs, onProgress) {
      rangeStart += RANGE_STRIDE;
      listener = onProgress;
      position.set(rangeStart);
      position.set(
        withTiming(rangeStart + 1, { duration: durationMs, easing: Easing.out(Easing.quad) }),
      );
    },

    stop() {
      listener = null;
    },

    reportPosition(value) {
      if (value >= rangeStart) listener?.(value - rangeStart);
    },
  };
}

/**
 * Returns `{ start(durationMs, onProgress), stop() }`. `onProgress` runs on the JavaScript thread,
 * where the cube is drawn, with eased values up to exactly 1. With reduced motion it gets 1 at once.
 */
export function useProgressAnimation() {
  const position = useSharedValue(0);
  const [animation] = useState(() => createProgressAnimation(position));
  const { reportPosition } = animation;

  useAnimatedReaction(
    () => position.get(),
    (value) => scheduleOnRN(reportPosition, value),
  );

  return animation;
}
