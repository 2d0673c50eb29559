import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import METHODS from '../../data/methods.json';
import { useServices } from '../../services/ServicesContext';
import { useSolverPrefs } from './useSolverPrefs';

const IDLE = { status: 'idle', solution: null, progress: 0 };
const STARTED = { status: 'solving', solution: null, progress: 0 };

/**
 * Solves `request`, which is `{ state, method }` or null, and returns
 * `{ status, solution, progress, retry, cancel }`. `status` is idle, solving, done, failed or
 * cancelled. The job is cancelled when the screen loses focus, and restarted when it returns.
 */
export function useSolution(request) {
  const { solver, createId } = useServices();
  const prefs = useSolverPrefs();
  const isFocused = useIsFocused();
  // Requests are compared by value, and an outcome counts only for the request that produced it.
  const requestJson = request ? serializeRequest(request, prefs) : null;
  const [latest, setLatest] = useState({ requestJson: null, outcome: IDLE });
  if (latest.requestJson !== requestJson) {
    setLatest({ requestJson, outcome: request ? STARTED : IDLE });
  }
  const { outcome } = latest;
  const shouldSolve = isFocused && outcome.status === 'solving';

  useEffect(() => {
    if (!shouldSolve) return undefined;
    let isCurrent = true;
    function updateOutcome(changes) {
      if (!isCurrent) return;
      setLatest((previous) =>
        previous.requestJson === requestJson
          ? { requestJson, outcome: { ...previous.outcome, ...changes } }
          : previous,
      );
    }

    const solverRequest = JSON.parse(requestJson);
    const job = solver.solve(solverRequest, {
      onProgress: (progress) => updateOutcome({ progress }),
    });
    job.result.then(
      (result) => {
        const solution = createSolution(createId(), solverRequest, result);
        updateOutcome({ status: 'done', solution, progress: 1 });
      },
      () => updateOutcome({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
      job.cancel();
    };
  }, [shouldSolve, requestJson, solver, createId]);

  return {
    ...outcome,
    retry: () => setLatest({ requestJson, outcome: request ? STARTED : IDLE }),
    cancel: () => setLatest({ requestJson, outcome: { ...IDLE, status: 'cancelled' } }),
  };
}

function serializeRequest({ state, method }, prefs) {
  // Omitting unused prefs keeps a change of setting from restarting the solve.
  const methodPrefs = Object.fromEntries(
    METHODS[method].prefNames.map((name) => [name, prefs[name]]),
  );
  return JSON.stringify({ puzzleId: state.puzzleId, state, method, prefs: methodPrefs });
}

function createSolution(id, { puzzleId, state, method }, { moves, stages, computeMs }) {
  const createdAt = new Date().toISOString();
  return { id, puzzleId, state, method, moves, stages, computeMs, createdAt };
}
