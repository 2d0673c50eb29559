import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { AppState } from 'react-native';
import { useHaptics } from '../../components/useHaptics';
import { useAppStoreApi } from '../../store/useAppStore';
import { createGame } from './game';
import { useProgressAnimation } from './useProgressAnimation';

/** Returns the game of `puzzle`. Its race clock runs only while the screen is in view. */
export function useGame(puzzle) {
  const appStore = useAppStoreApi();
  const animation = useProgressAnimation();
  const playTick = useHaptics();
  const game = useMemo(
    () => createGame({ puzzle, appStore, animation, playTick }),
    [puzzle, appStore, animation, playTick],
  );

  useFocusEffect(
    useCallback(() => {
      game.resumeRace();
      const subscription = AppState.addEventListener('change', (appState) =>
        appState === 'active' ? game.resumeRace() : game.pauseRace(),
      );
      return () => {
        subscription.remove();
        game.pauseRace();
      };
    }, [game]),
  );

  return game;
}
