import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useViewController } from '../../rendering/viewController';
import { useAppStoreApi } from '../../store/useAppStore';

/** Returns a view controller that shows the cube of `puzzle` the way up that the user left it. */
export function useSavedView(puzzle) {
  const appStore = useAppStoreApi();
  const viewController = useViewController(puzzle);

  useEffect(() => {
    const { freePlay, saveFreePlayOrientation } = appStore.getState();
    const storedOrientation = freePlay.orientations[puzzle.id];
    if (storedOrientation) viewController.setOrientation(storedOrientation);

    const saveOrientation = () =>
      saveFreePlayOrientation(puzzle.id, viewController.getOrientation());
    const subscription = AppState.addEventListener('change', saveOrientation);
    return () => {
      subscription.remove();
      saveOrientation();
    };
  }, [appStore, puzzle, viewController]);

  return viewController;
}
