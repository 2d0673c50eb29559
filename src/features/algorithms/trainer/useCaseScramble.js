import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createRandom } from '../../../puzzles/random';
import { useServices } from '../../../services/ServicesContext';
import { createCaseScramble } from '../../../solvers/case-scramble/caseScramble';
import { CancellationError } from '../../../solvers/search/job';
import { useAppStoreApi } from '../../../store/useAppStore';
import { chooseCase } from './chooseCase';

const PENDING = { cases: null, lastLayerCase: null, moves: null, hasFailed: false };

/**
 * Returns `{ lastLayerCase, moves, hasFailed, advance }` for one of `cases`, a memoised array.
 * `moves` is null until the worker has answered. No job runs while the screen is not focused.
 */
export function useCaseScramble(cases) {
  const { solver, createSeed } = useServices();
  const store = useAppStoreApi();
  const isFocused = useIsFocused();
  const [outcome, setOutcome] = useState(PENDING);
  const isPending = outcome.cases !== cases;

  useEffect(() => {
    if (!isPending || !isFocused) return undefined;
    let isCurrent = true;
    let job = null;

    function solveState(state) {
      if (!isCurrent) throw new CancellationError();
      job = solver.solve({ puzzleId: state.puzzleId, state, method: 'fastest' });
      return job.result;
    }

    const random = createRandom(createSeed());
    const lastLayerCase = chooseCase(cases, store.getState().trainer.records, random);
    createCaseScramble(lastLayerCase, random, solveState).then(
      (moves) => isCurrent && setOutcome({ ...PENDING, cases, lastLayerCase, moves }),
      () => isCurrent && setOutcome({ ...PENDING, cases, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
      job?.cancel();
    };
  }, [isPending, isFocused, cases, solver, createSeed, store]);

  const { lastLayerCase, moves, hasFailed } = isPending ? PENDING : outcome;
  return { lastLayerCase, moves, hasFailed, advance: () => setOutcome(PENDING) };
}
