import { CancellationError } from '../solvers/search/job';

const SLICE_MS = 30;

/** Runs `steps` (see times/steps.js) for one slice of time, and returns the last iterator result. */
export function runSlice(steps) {
  const endMs = Date.now() + SLICE_MS;
  let step = steps.next();
  while (!step.done && Date.now() < endMs) step = steps.next();
  return step;
}

export function waitForEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Runs `steps` in slices, with a turn of the event loop between them so that the screen can update.
 * Rejects with a CancellationError once `isCancelled()` is true.
 */
export async function runStepsInSlices(steps, { isCancelled, onProgress }) {
  while (!isCancelled()) {
    const step = runSlice(steps);
    if (step.done) return step.value;
    onProgress?.(step.value);
    await waitForEventLoop();
  }
  throw new CancellationError();
}
