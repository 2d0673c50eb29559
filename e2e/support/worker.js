/** Runs in the page: wraps `Worker` so that `globalThis.workerMode` controls tasks of `taskTypes`. */
function wrapWorker({ initialMode, taskTypes }) {
  globalThis.workerMode = initialMode;
  globalThis.terminatedWorkerCount = 0;
  globalThis.Worker = class extends Worker {
    postMessage(task) {
      const mode = taskTypes.includes(task.type) ? globalThis.workerMode : 'normal';
      if (mode === 'failing') {
        this.dispatchEvent(new ErrorEvent('error', { message: 'Simulated worker failure' }));
      } else if (mode === 'stalled') {
        const data = { type: 'progress', fraction: 0.4 };
        this.dispatchEvent(new MessageEvent('message', { data }));
        this.isStalled = true;
        globalThis.hasWorkerStalled = true;
      } else {
        super.postMessage(task);
      }
    }

    terminate() {
      if (this.isStalled) globalThis.terminatedWorkerCount++;
      super.terminate();
    }
  };
}

/**
 * Takes control of the solver's worker; call it before `openApp`. In mode "failing" a task of
 * `taskTypes` crashes the worker, in "stalled" it never finishes, and in "normal" it runs.
 */
export async function controlWorker(page, initialMode, taskTypes = ['solve', 'scramble']) {
  await page.addInitScript(wrapWorker, { initialMode, taskTypes });
  return {
    /** Applies to later requests. */
    setMode: (mode) => page.evaluate((value) => (globalThis.workerMode = value), mode),
    /** Resolves to the number of stalled workers that the app has terminated. */
    getTerminatedCount: () => page.evaluate(() => globalThis.terminatedWorkerCount),
    waitUntilStalled: () => page.waitForFunction(() => globalThis.hasWorkerStalled),
  };
}
