import { useEffect, useMemo, useState } from 'react';
import { runSlice } from '../../store/stepSlices';

function startRun(createSteps) {
  const steps = createSteps();
  return { steps, firstStep: runSlice(steps) };
}

/**
 * Computes the result of the steps (see times/steps.js) from the memoised `createSteps`, and returns
 * `{ result, isPending }`. Work that fits one slice is done in the render. Longer work continues in
 * the background, and `result` is meanwhile the previous one. A null `createSteps` has no result.
 */
export function useSteps(createSteps) {
  const run = useMemo(() => createSteps && startRun(createSteps), [createSteps]);
  const [finished, setFinished] = useState({ run: null, result: null });
  const isPending = finished.run !== run;

  if (isPending && (!run || run.firstStep.done)) {
    setFinished({ run, result: run ? run.firstStep.value : null });
  }

  useEffect(() => {
    if (!isPending) return undefined;
    let timeoutId = setTimeout(function continueRun() {
      const step = runSlice(run.steps);
      if (step.done) setFinished({ run, result: step.value });
      else timeoutId = setTimeout(continueRun);
    });
    return () => clearTimeout(timeoutId);
  }, [run, isPending]);

  return { result: finished.result, isPending };
}
