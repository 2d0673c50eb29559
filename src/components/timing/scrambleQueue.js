import { createStore } from 'zustand/vanilla';

/**
 * Returns a store of `{ scramble, hasFailed }` that keeps one more scramble in reserve, so that
 * `advance()` shows the next one at once. `scramble` is null while there is none to show.
 * `startJob()` returns `{ result, cancel }`, where `result` resolves to a scramble.
 */
export function createScrambleQueue(startJob) {
  let reserveScramble = null;
  let job = null;

  return createStore((set, get) => {
    function fillQueue() {
      if (job || reserveScramble) return;
      const newJob = startJob();
      job = newJob;
      newJob.result.then(
        (scramble) => job === newJob && acceptScramble(scramble),
        () => job === newJob && reportFailure(),
      );
    }

    function acceptScramble(scramble) {
      job = null;
      if (get().scramble) reserveScramble = scramble;
      else set({ scramble, hasFailed: false });
      fillQueue();
    }

    // A failure to fill the reserve is not shown, because `advance` tries again.
    function reportFailure() {
      job = null;
      if (!get().scramble) set({ hasFailed: true });
    }

    return {
      scramble: null,
      hasFailed: false,
      start: fillQueue,
      stop() {
        job?.cancel();
        job = null;
      },
      advance() {
        set({ scramble: reserveScramble, hasFailed: false });
        reserveScramble = null;
        fillQueue();
      },
    };
  });
}
