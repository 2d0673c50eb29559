import { useSolution } from '../../components/solving/useSolution';

function useKnownOrNewSolution(state, method, knownSolutions) {
  const knownSolution = knownSolutions[method];
  const solving = useSolution(knownSolution ? null : { state, method });
  return { ...solving, ...(knownSolution && { status: 'done', solution: knownSolution }), method };
}

/**
 * Solves `state` with each 3×3 method that `knownSolutions`, keyed by method, lacks. Returns the four
 * results of `useSolution`, each with its `method`, in the order in which the solver takes them.
 */
export function useMethodSolutions(state, knownSolutions = {}) {
  return [
    useKnownOrNewSolution(state, 'fastest', knownSolutions),
    useKnownOrNewSolution(state, 'beginner', knownSolutions),
    useKnownOrNewSolution(state, 'cfop2', knownSolutions),
    useKnownOrNewSolution(state, 'cfop', knownSolutions),
  ];
}
