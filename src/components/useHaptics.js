import { useCallback } from 'react';
import { useServices } from '../services/ServicesContext';
import { useAppStoreApi } from '../store/useAppStore';

/** Returns `playTick()`, which does nothing while haptics are off in Settings. */
export function useHaptics() {
  const { haptics } = useServices();
  const store = useAppStoreApi();
  return useCallback(() => {
    if (store.getState().settings.useHaptics) haptics.playTick();
  }, [haptics, store]);
}
