import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

/**
 * Returns `{ status, start(onScramble), retry, cancel }`. `status` is idle, pending or failed, and
 * `onScramble` receives the moves.
 */
export function useScrambleRequest(puzzleId) {
  const { solver } = useServices();
  const [request, setRequest] = useState(null);

  useEffect(() => {
    solver.prepareTables(puzzleId);
  }, [solver, puzzleId]);

  useEffect(() => {
    if (request?.status !== 'pending') return undefined;
    let isCurrent = true;
    const job = solver.createScramble({ puzzleId: request.puzzleId });
    job.result.then(
      (moves) => {
        if (!isCurrent) return;
        setRequest(null);
        request.onScramble(moves);
      },
      () => isCurrent && setRequest({ ...request, status: 'failed' }),
    );
    return () => {
      isCurrent = false;
      job.cancel();
    };
  }, [solver, request]);

  return {
    status: request?.status ?? 'idle',
    start: (onScramble) => setRequest({ status: 'pending', puzzleId, onScramble }),
    retry: () => setRequest({ ...request, status: 'pending' }),
    cancel: () => setRequest(null),
  };
}
