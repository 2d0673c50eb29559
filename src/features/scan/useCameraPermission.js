import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';

/**
 * Requests camera access and returns 'pending', 'granted' or 'denied'. It checks again when the app
 * becomes active, because the user may have allowed access in the system settings.
 */
export function useCameraPermission() {
  const { camera } = useServices();
  const [permission, setPermission] = useState('pending');

  useEffect(() => {
    camera.requestPermission().then(
      (isGranted) => setPermission(isGranted ? 'granted' : 'denied'),
      () => setPermission('denied'),
    );
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await camera.hasPermission())) setPermission('granted');
    });
    return () => subscription.remove();
  }, [camera]);

  return permission;
}
