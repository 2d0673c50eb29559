import { createScramble } from '../../solvers/createScramble';
import { CancellationError } from '../../solvers/search/job';
import { solvePuzzle } from '../../solvers/solvePuzzle';

/** Returns a `solver` service of mock functions that run the real solvers on this thread. */
export function createTestSolver() {
  let seed = 0;
  return {
    solve: jest.fn((request) => startJob(() => solvePuzzle(request))),
    createScramble: jest.fn(({ puzzleId }) =>
      startJob(() => createScramble({ puzzleId, seed: ++seed })),
    ),
    prepareTables: jest.fn(),
  };
}

/**
 * Returns a `solver` service whose jobs stay pending. Each call appends
 * `{ request, onProgress, resolve, reject, cancel }` to its `jobs`, for the test to settle.
 */
export function createManualSolver() {
  const jobs = [];
  function addJob(request, { onProgress } = {}) {
    const job = { request, onProgress, cancel: jest.fn() };
    const result = new Promise((resolve, reject) => Object.assign(job, { resolve, reject }));
    jobs.push(job);
    return { result, cancel: job.cancel };
  }
  return { jobs, solve: addJob, createScramble: addJob, prepareTables: jest.fn() };
}

function startJob(run) {
  let isCancelled = false;
  const result = Promise.resolve().then(() => {
    if (isCancelled) throw new CancellationError();
    return run();
  });
  result.catch(() => {});
  return {
    result,
    cancel() {
      isCancelled = true;
    },
  };
}
