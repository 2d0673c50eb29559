import { useEffect, useRef, useState } from 'react';
import { CancellationError } from '../../solvers/search/job';
import { runStepsInSlices, waitForEventLoop } from '../../store/stepSlices';

/**
 * Runs one task at a time, and cancels it when the screen closes. `progress` is null or
 * `{ title, fraction }`. `runTask(task, onError)` calls `task({ signal, runPhase, showProgress })`;
 * a cancellation is not an error.
 */
export function useTask() {
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(task, onError) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const showProgress = (title, fraction = 0) => setProgress({ title, fraction });

    async function runPhase(title, steps) {
      showProgress(title);
      await waitForEventLoop();
      return runStepsInSlices(steps, {
        isCancelled: () => signal.aborted,
        onProgress: (fraction) => showProgress(title, fraction),
      });
    }

    try {
      await task({ signal, runPhase, showProgress });
    } catch (error) {
      if (!(error instanceof CancellationError)) onError(error);
    }
    controllerRef.current = null;
    setProgress(null);
  }

  return { progress, runTask, cancelTask: () => controllerRef.current?.abort() };
}
