const LONG_TASK_TYPES = ['buildTables', 'solve', 'solveWithoutTables', 'scramble'];

/** Resolves once every pending promise callback has run. */
export function flushPromises() {
  return new Promise(setImmediate);
}

/**
 * Returns a transport to the real `runTask`, with table memory of its own. A build, solve or
 * scramble stays paused until `finishTask` or its cancellation; `log` lists how each one ended.
 */
export function createPausedWorker() {
  jest.resetModules();
  const { runTask } = require('../../../solvers/worker/runTask');
  const log = [];
  let pausedTask = null;

  function startTask(task, reportProgress) {
    const executeTask = async () => runTask(task, { reportProgress });
    if (!LONG_TASK_TYPES.includes(task.type)) return { result: executeTask() };

    const name = `${task.type} ${task.tableSetId ?? task.request.puzzleId}`;
    const result = new Promise((resolve) => {
      pausedTask = {
        reportProgress,
        end(error) {
          pausedTask = null;
          log.push(error ? `${name}: ${error.message}` : name);
          resolve(error ? Promise.reject(error) : executeTask());
        },
      };
    });
    return { result, cancel: () => pausedTask?.end(new Error('cancelled')) };
  }

  /** Runs the paused task, or fails it with `error`. */
  async function finishTask(error) {
    await flushPromises();
    pausedTask.end(error);
    await flushPromises();
  }

  async function finishAllTasks() {
    await flushPromises();
    while (pausedTask) await finishTask();
  }

  const reportProgress = (fraction) => pausedTask.reportProgress(fraction);
  return { startTask, log, reportProgress, finishTask, finishAllTasks };
}
