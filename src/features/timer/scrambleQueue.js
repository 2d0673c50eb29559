import { createStore } from 'zustand/vanilla';

/**
 * Returns a store of `{ moves, hasFailed }` that keeps one more scramble in reserve, so that
 * `advance()` shows the next one at once. `moves` is null while there is none to show.
 */
export function createScrambleQueue(solver, puzzleId) {
  let reserveMoves = null;
  let job = null;

  return createStore((set, get) => {
    function fillQueue() {
      if (job || reserveMoves) return;
      const newJob = solver.createScramble({ puzzleId });
      job = newJob;
      newJob.result.then(
        (moves) => job === newJob && acceptMoves(moves),
        () => job === newJob && reportFailure(),
      );
    }

    function acceptMoves(moves) {
      job = null;
      if (get().moves) reserveMoves = moves;
      else set({ moves });
      fillQueue();
    }

    // A failure to fill the reserve is not shown, because `advance` tries again.
    function reportFailure() {
      job = null;
      if (!get().moves) set({ hasFailed: true });
    }

    return {
      moves: null,
      hasFailed: false,
      start: fillQueue,
      stop() {
        job?.cancel();
        job = null;
      },
      advance() {
        set({ moves: reserveMoves, hasFailed: false });
        reserveMoves = null;
        fillQueue();
      },
    };
  });
}
