import { runTask } from '../src/solvers/worker/runTask';

self.onmessage = ({ data: task }) => {
  const reportProgress = (fraction) => self.postMessage({ type: 'progress', fraction });
  try {
    self.postMessage({ type: 'result', result: runTask(task, { reportProgress }) });
  } catch (error) {
    self.postMessage({ type: 'error', error });
  }
};
