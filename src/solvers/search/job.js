/** Thrown out of a search or table build when the caller's `isCancelled` returns true. */
export class CancellationError extends Error {
  constructor() {
    super('The job was cancelled');
    this.name = 'CancellationError';
  }
}

/**
 * Returns the handle through which long-running code polls for cancellation and reports progress.
 * Call `checkCancelled` at least every 50 ms on Hermes, table builds included.
 */
export function createJob({ isCancelled = () => false, reportProgress = () => {} } = {}) {
  return {
    reportProgress,
    checkCancelled() {
      if (isCancelled()) throw new CancellationError();
    },
    /** Returns a job whose progress from 0 to 1 maps to `startFraction` to `endFraction` of this one. */
    createSubjob(startFraction, endFraction) {
      return createJob({
        isCancelled,
        reportProgress: (fraction) =>
          reportProgress(startFraction + fraction * (endFraction - startFraction)),
      });
    },
  };
}
