import { createJob } from '../solvers/search/job';

/**
 * Returns a step: a series of worker tasks that is cancelled as a whole.
 *
 * `transport.startTask(task, onProgress)` returns `{ result, cancel }`, and `result` settles when
 * the worker is free again.
 */
export function createStep(transport) {
  let isCancelled = false;
  let longTask = null;
  const { checkCancelled } = createJob({ isCancelled: () => isCancelled });

  return {
    /** The set that the step is loading or building, if any. */
    tableSetId: null,
    checkCancelled,
    isCancelled: () => isCancelled,
    cancel() {
      isCancelled = true;
      longTask?.cancel();
    },
    /** Runs a task of a few milliseconds, which is never interrupted. */
    runTask: (task) => transport.startTask(task, () => {}).result,
    /** Runs a search or a table build, which `cancel` interrupts. */
    async runLongTask(task, onProgress) {
      checkCancelled();
      longTask = transport.startTask(task, onProgress);
      try {
        return await longTask.result;
      } finally {
        longTask = null;
      }
    },
  };
}
