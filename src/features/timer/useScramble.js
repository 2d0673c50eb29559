import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createScrambleQueue } from '../../components/timing/scrambleQueue';
import { useServices } from '../../services/ServicesContext';

/** Returns `{ moves, state, hasFailed, advance }`. `moves` and `state` are null until it is ready. */
export function useScramble(puzzle) {
  const { solver } = useServices();
  const queue = useMemo(
    () => createScrambleQueue(() => solver.createScramble({ puzzleId: puzzle.id })),
    [solver, puzzle],
  );
  const { scramble: moves, hasFailed, start, stop, advance } = useStore(queue);
  const state = useMemo(
    () => moves && puzzle.applyMoves(puzzle.createSolvedState(), moves),
    [puzzle, moves],
  );

  useEffect(() => {
    start();
    return stop;
  }, [start, stop]);

  return { moves, state, hasFailed, advance };
}
