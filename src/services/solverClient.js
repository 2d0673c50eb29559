import { createSolverQueue, PRIORITY } from './solverQueue';

const ignoreProgress = () => {};

/**
 * Returns the `solver` service, which runs solvers on the worker behind `transport`.
 *
 * `solve` and `createScramble` return `{ result, cancel }`; after `cancel`, `result` rejects with a
 * CancellationError. `onProgress` receives increasing fractions from 0 to 1.
 */
export function createSolverClient({ transport, tableCache, createSeed }) {
  const queue = createSolverQueue({ transport, tableCache });
  let preparation = null;

  return {
    /** `request` and the result are those of `solvePuzzle`. */
    solve(request, { onProgress = ignoreProgress } = {}) {
      const { puzzleId, method } = request;
      // Worklets caches what it sends by identity and freezes it in development, so send a copy.
      let workerRequest = JSON.parse(JSON.stringify(request));
      const selectSolvers = (solvers) =>
        solvers.filter((solver) => solver.puzzleId === puzzleId && solver.method === method);
      return queue.addJob({
        priority: PRIORITY.request,
        selectTableSets: (solvers) => selectSolvers(solvers).flatMap((solver) => solver.tableSets),
        async runWithoutTables(step, solvers) {
          if (!selectSolvers(solvers).some((solver) => solver.canSolveWithoutTables)) return null;
          const task = { type: 'solveWithoutTables', request: workerRequest };
          const solution = await step.runLongTask(task, ignoreProgress);
          workerRequest = { ...workerRequest, requiresTables: true };
          return solution;
        },
        run: (step, reportProgress) =>
          step.runLongTask({ type: 'solve', request: workerRequest }, reportProgress),
        onProgress,
      });
    },

    /** The result is an array of moves. */
    createScramble({ puzzleId }, { onProgress = ignoreProgress } = {}) {
      const task = { type: 'scramble', request: { puzzleId, seed: createSeed() } };
      return queue.addJob({
        priority: PRIORITY.request,
        selectTableSets: (solvers) =>
          solvers
            .filter((solver) => solver.puzzleId === puzzleId)
            .flatMap((solver) => solver.scrambleTableSets),
        run: (step, reportProgress) => step.runLongTask(task, reportProgress),
        onProgress,
      });
    },

    /** Loads or builds a puzzle's tables while the worker is idle. Replaces any earlier call. */
    prepareTables(puzzleId) {
      preparation?.cancel();
      preparation = queue.addJob({
        priority: PRIORITY.preparation,
        selectTableSets(solvers) {
          const puzzleSolvers = solvers.filter((solver) => solver.puzzleId === puzzleId);
          return [
            ...puzzleSolvers.flatMap((solver) => solver.tableSets),
            ...puzzleSolvers.flatMap((solver) => solver.optionalTableSets),
          ];
        },
      });
    },
  };
}
