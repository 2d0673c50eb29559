import { createStore } from 'zustand/vanilla';
import { createFrameStore } from '../../rendering/frameStore';
import { UNSCRAMBLED_CUBE } from '../../store/documents/freePlay';
import { MAX_SOLVE_MS } from '../../times/results';
import { createTurnAnimator } from './turnAnimator';

export function selectCube(store, puzzleId) {
  return store.freePlay.cubes[puzzleId] ?? UNSCRAMBLED_CUBE;
}

export function isRaceStarted(race) {
  return race !== null && race.elapsedMs !== null;
}

/**
 * Returns the commands of one cube, whose scramble, moves and race are saved in `appStore`.
 * A move counts from the moment it is made; its animation only follows. `statusStore` holds the
 * current `state` and `resultEntry`, the time entry of the race that has just been finished.
 */
export function createGame({ puzzle, appStore, animation, playTick }) {
  const { saveFreePlayCube, recordFreePlayResult } = appStore.getState();
  const getCube = () => selectCube(appStore.getState(), puzzle.id);
  const computeState = ({ scramble, moves }) =>
    puzzle.applyMoves(puzzle.createSolvedState(), [...scramble, ...moves]);

  const statusStore = createStore(() => ({ state: computeState(getCube()), resultEntry: null }));
  const getState = () => statusStore.getState().state;
  const frameStore = createFrameStore({ state: getState() });
  const animator = createTurnAnimator(frameStore, animation);
  // The `performance.now()` at which the race's time was zero, or null while its clock is stopped.
  let clockOriginMs = null;

  function getElapsedMs() {
    if (clockOriginMs === null) return getCube().race?.elapsedMs ?? 0;
    return Math.min(performance.now() - clockOriginMs, MAX_SOLVE_MS);
  }

  function startClock() {
    clockOriginMs ??= performance.now() - getElapsedMs();
  }

  function saveCube(changes) {
    saveFreePlayCube(puzzle.id, { ...getCube(), ...changes });
  }

  function endRace() {
    clockOriginMs = null;
    if (getCube().race) saveCube({ race: null });
  }

  function finishRace() {
    const { scramble, moves } = getCube();
    const resultEntry = recordFreePlayResult({
      puzzleId: puzzle.id,
      ms: getElapsedMs(),
      scramble: scramble.join(' '),
      turnCount: moves.length,
    });
    endRace();
    statusStore.setState({ resultEntry });
  }

  /** Makes `move`, which is already shown up to `startFraction`, and saves `moves` as the history. */
  function applyMove(move, startFraction, moves) {
    const state = getState();
    const endState = puzzle.applyMoves(state, [move]);
    const isRacing = getCube().race !== null;
    if (isRacing) startClock();
    saveCube({ moves, race: isRacing ? { elapsedMs: getElapsedMs() } : null });
    statusStore.setState({ state: endState });
    animator.animateTurn({ state, move, startFraction, endFraction: 1, endState });
    playTick();
    if (isRacing && puzzle.isSolved(endState)) finishRace();
  }

  function replaceCube(changes) {
    clockOriginMs = null;
    saveCube({ ...UNSCRAMBLED_CUBE, ...changes });
    statusStore.setState({ state: computeState(getCube()), resultEntry: null });
    animator.showFrame(getState());
  }

  return {
    puzzle,
    statusStore,
    frameStore,
    getElapsedMs,
    endRace,
    resetCube: () => replaceCube({}),
    scrambleCube: (scramble) => replaceCube({ scramble }),
    startRace: (scramble) => replaceCube({ scramble, race: { elapsedMs: null } }),
    dismissResult: () => statusStore.setState({ resultEntry: null }),
    showPartialTurn: (move, fraction) => animator.showFrame(getState(), move, fraction),
    completeTurn: (move, fraction) => applyMove(move, fraction, [...getCube().moves, move]),

    cancelTurn(move, startFraction) {
      const state = getState();
      animator.animateTurn({ state, move, startFraction, endFraction: 0, endState: state });
    },

    undoTurn() {
      const { moves } = getCube();
      const [inverseMove] = puzzle.invertMoves(moves.slice(-1));
      if (inverseMove) applyMove(inverseMove, 0, moves.slice(0, -1));
    },

    pauseRace() {
      if (clockOriginMs === null) return;
      saveCube({ race: { elapsedMs: getElapsedMs() } });
      clockOriginMs = null;
    },

    resumeRace() {
      if (isRaceStarted(getCube().race)) startClock();
    },
  };
}
