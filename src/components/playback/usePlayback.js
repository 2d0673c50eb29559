import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useViewController } from '../../rendering/viewController';
import { useAppStoreApi } from '../../store/useAppStore';
import { useHaptics } from '../useHaptics';
import { createPlaybackEngine } from './playbackEngine';
import { createTimeline } from './timeline';

/** Omits `isTurning`, so that a move renders once and not also at the start of its turn. */
function selectStatus({ moveIndex, isPlaying, isTurning, isHighlighting }, startIndex) {
  return {
    moveIndex,
    isPlaying,
    isHighlighting,
    isAtStart: moveIndex === 0 && !isTurning,
    isBeforeFirstTurn: [0, startIndex].includes(moveIndex) && !isPlaying && !isTurning,
  };
}

/**
 * Plays `moves` from `state` at the speed in Settings; see timeline.js for the other options.
 * Returns `engine`, `timeline`, `viewController` and the fields of `selectStatus`. An option with a
 * new identity restarts playback, so pass constant or memoized values.
 *
 * With `startsWithHold`, `isShowingHold` is true before the first turn, until `confirmHold`. The view
 * does not reveal the move meanwhile, so it matches the way to hold the puzzle.
 */
export function usePlayback({
  puzzle,
  state,
  moves,
  stages,
  highlightedIndices,
  startIndex,
  startsWithHold = false,
}) {
  const appStore = useAppStoreApi();
  const playTick = useHaptics();
  const viewController = useViewController(puzzle);

  const timeline = useMemo(
    () => createTimeline({ puzzle, state, moves, stages, highlightedIndices }),
    [puzzle, state, moves, stages, highlightedIndices],
  );
  const engine = useMemo(
    () =>
      createPlaybackEngine({
        timeline,
        startIndex,
        getMoveMs: () => appStore.getState().settings.moveSeconds * 1000,
        onTurnEnd: playTick,
      }),
    [timeline, startIndex, appStore, playTick],
  );
  const status = useStore(
    engine.statusStore,
    useShallow((engineStatus) => selectStatus(engineStatus, startIndex)),
  );
  const { moveIndex, isBeforeFirstTurn } = status;

  const [isHoldConfirmed, setIsHoldConfirmed] = useState(false);
  if (isHoldConfirmed && !isBeforeFirstTurn) setIsHoldConfirmed(false);
  const isShowingHold =
    startsWithHold && isBeforeFirstTurn && moveIndex < moves.length && !isHoldConfirmed;
  const confirmHold = () => setIsHoldConfirmed(true);

  useFocusEffect(
    useCallback(() => {
      AccessibilityInfo.isReduceMotionEnabled().then(engine.setMotionReduced);
      const subscription = AppState.addEventListener('change', engine.stopPlayback);
      return () => {
        subscription.remove();
        engine.stopPlayback();
      };
    }, [engine]),
  );

  useEffect(() => {
    const move = timeline.moves[moveIndex];
    if (!puzzle.revealsMoves || !move) return;
    viewController.revealMove(timeline.states[moveIndex], isShowingHold ? null : move);
  }, [puzzle, timeline, moveIndex, isShowingHold, viewController]);

  return { ...status, engine, timeline, viewController, isShowingHold, confirmHold };
}
