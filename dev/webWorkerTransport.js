import { CancellationError } from '../src/solvers/search/job';

/**
 * Returns a transport to a Web Worker. A busy Web Worker receives no messages, so cancelling
 * terminates it; the next task starts a new one, which loads its tables from the cache.
 */
export function createWebWorkerTransport() {
  let worker = null;

  function startTask(task, onProgress) {
    worker ??= new Worker(new URL('./solver.worker', window.location.href));
    const { promise, resolve, reject } = Promise.withResolvers();

    function terminateWorker(error) {
      worker?.terminate();
      worker = null;
      reject(error);
    }

    worker.onmessage = ({ data }) => {
      if (data.type === 'progress') onProgress(data.fraction);
      else if (data.type === 'result') resolve(data.result);
      else reject(data.error);
    };
    worker.onerror = (event) => {
      event.preventDefault();
      terminateWorker(new Error(`The solver worker failed: ${event.message}`));
    };
    worker.postMessage(task);
    return { result: promise, cancel: () => terminateWorker(new CancellationError()) };
  }

  return { startTask };
}
