import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createScrambleQueue } from '../../../components/timing/scrambleQueue';
import { createRandom } from '../../../puzzles/random';
import { useServices } from '../../../services/ServicesContext';
import { createCaseScramble } from '../../../solvers/case-scramble/caseScramble';
import { CancellationError } from '../../../solvers/search/job';
import { useAppStoreApi } from '../../../store/useAppStore';
import { chooseCase } from './chooseCase';

/** Returns `{ result, cancel }`. `result` resolves to `{ lastLayerCase, moves }`. */
function startScrambleJob(solver, lastLayerCase, random) {
  let isCancelled = false;
  let solveJob = null;

  function solveState(state) {
    if (isCancelled) throw new CancellationError();
    solveJob = solver.solve({ puzzleId: state.puzzleId, state, method: 'fastest' });
    return solveJob.result;
  }

  const movesPromise = createCaseScramble(lastLayerCase, random, solveState);
  return {
    result: movesPromise.then((moves) => ({ lastLayerCase, moves })),
    cancel() {
      isCancelled = true;
      solveJob?.cancel();
    },
  };
}

/**
 * Returns `{ lastLayerCase, moves, hasFailed, advance }` for one of `cases`, a memoised array.
 * `moves` is undefined until the worker has answered. No job runs while the screen is not focused.
 */
export function useCaseScramble(cases) {
  const { solver, createSeed } = useServices();
  const store = useAppStoreApi();
  const isFocused = useIsFocused();
  const queue = useMemo(
    () =>
      createScrambleQueue(() => {
        const random = createRandom(createSeed());
        const lastLayerCase = chooseCase(cases, store.getState().trainer.records, random);
        return startScrambleJob(solver, lastLayerCase, random);
      }),
    [cases, solver, createSeed, store],
  );
  const { scramble, hasFailed, start, stop, advance } = useStore(queue);

  useEffect(() => {
    if (!isFocused) return undefined;
    start();
    return stop;
  }, [isFocused, start, stop]);

  return { ...scramble, hasFailed, advance };
}
