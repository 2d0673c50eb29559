const QUARTER_TURN_MS = 200;

/**
 * Draws turns into `frameStore`, timed by `animation` (see useProgressAnimation.js). Each call
 * replaces the running animation, so input never waits for one to end.
 */
export function createTurnAnimator(frameStore, animation) {
  function showFrame(state, move = null, fraction = 0) {
    animation.stop();
    frameStore.setState({ state, move, fraction });
  }

  /** Animates `move` on `state` from `startFraction` to `endFraction`, then shows `endState`. */
  function animateTurn({ state, move, startFraction, endFraction, endState }) {
    const distance = endFraction - startFraction;
    showFrame(state, move, startFraction);
    animation.start(QUARTER_TURN_MS * Math.sqrt(Math.abs(distance)), (progress) => {
      if (progress < 1) frameStore.setState({ fraction: startFraction + distance * progress });
      else showFrame(endState);
    });
  }

  return { showFrame, animateTurn };
}
