import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { useStore } from 'zustand';
import { useViewController } from '../../rendering/viewController';
import { useAppStoreApi } from '../../store/useAppStore';
import { useHaptics } from '../useHaptics';
import { createPlaybackEngine } from './playbackEngine';
import { createTimeline } from './timeline';

/**
 * Plays `moves` from `state` at the speed in Settings; see timeline.js for the other options.
 * Returns the engine's commands and status, plus `timeline` and `viewController`. An option with a
 * new identity restarts playback, so pass constant or memoized values.
 */
export function usePlayback({ puzzle, state, moves, stages, highlightedIndices, startIndex }) {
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
  const status = useStore(engine.statusStore);
  const { moveIndex } = status;

  useFocusEffect(
    useCallback(() => {
      AccessibilityInfo.isReduceMotionEnabled().then(engine.setMotionReduced);
      const subscription = AppState.addEventListener('change', engine.stop);
      return () => {
        subscription.remove();
        engine.stop();
      };
    }, [engine]),
  );

  useEffect(() => {
    const move = timeline.moves[moveIndex];
    if (puzzle.revealsMoves && move) viewController.revealMove(timeline.states[moveIndex], move);
  }, [puzzle, timeline, moveIndex, viewController]);

  return { ...engine, ...status, timeline, viewController };
}
