import {
  createSynchronizable,
  createWorkletRuntime,
  runOnRuntimeAsync,
  scheduleOnRN,
} from 'react-native-worklets';
// Bundle Mode forwards only named imports to the worker.
import { runTask } from '../solvers/worker/runTask';

function runTaskOnWorker(task, cancelFlag, onProgress) {
  'worklet';
  return runTask(task, {
    isCancelled: () => cancelFlag.getBlocking(),
    reportProgress: (fraction) => scheduleOnRN(onProgress, fraction),
  });
}

/**
 * Returns a transport to a second Hermes runtime on its own thread, which starts with the first
 * task. A runtime cannot be terminated, so a task polls a shared flag for cancellation.
 */
export function createWorkletTransport() {
  let runtime = null;
  return {
    startTask(task, onProgress) {
      runtime ??= createWorkletRuntime({ name: 'solver', enableEventLoop: false });
      const cancelFlag = createSynchronizable(false);
      return {
        result: runOnRuntimeAsync(runtime, runTaskOnWorker, task, cancelFlag, onProgress),
        cancel: () => cancelFlag.setBlocking(true),
      };
    },
  };
}
