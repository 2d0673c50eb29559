import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { GRID_FRACTION } from './faceGrid';

/** Android reports neither readiness nor an error while another app holds the camera. */
export const START_TIMEOUT_MS = 10000;
/** On Android, the promise of a capture never settles if the camera was unbound. */
export const CAPTURE_TIMEOUT_MS = 15000;

function useIsInForeground() {
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsInForeground(appState !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInForeground;
}

/**
 * Runs the camera while `isAllowed` and the screen is in view. `status` is 'starting', 'ready',
 * 'capturing', 'captureFailed' or 'unavailable'. Mount the camera's view with `viewProps` unless
 * they are null. `capturePhoto(onPhoto)` passes the pixels of the grid to `onPhoto`.
 */
export function useCameraCapture(isAllowed) {
  const { camera } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [status, setStatus] = useState('starting');
  const viewRef = useRef(null);
  const captureRef = useRef(null);
  const hasFailed = status === 'captureFailed' || status === 'unavailable';
  const isRunning = isAllowed && isFocused && isInForeground && !hasFailed;
  if (!isRunning && (status === 'ready' || status === 'capturing')) setStatus('starting');

  useEffect(() => {
    if (!isRunning || status === 'ready') return undefined;
    const timeoutId =
      status === 'starting'
        ? setTimeout(() => setStatus('unavailable'), START_TIMEOUT_MS)
        : setTimeout(() => setStatus('captureFailed'), CAPTURE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isRunning, status]);

  // Mounting or unmounting the view abandons a capture in progress.
  const attachView = useCallback((view) => {
    viewRef.current = view;
    captureRef.current = null;
  }, []);
  // Android reports readiness again whenever the camera reopens.
  const handleReady = useCallback(
    () => setStatus((current) => (current === 'starting' ? 'ready' : current)),
    [],
  );
  const handleMountError = useCallback(() => setStatus('unavailable'), []);

  async function capturePhoto(onPhoto) {
    if (captureRef.current) return;
    const capture = camera.capturePixels(viewRef.current, GRID_FRACTION);
    captureRef.current = capture;
    setStatus('capturing');
    const image = await capture.catch(() => null);
    if (captureRef.current !== capture) return;
    captureRef.current = null;
    setStatus(image ? 'ready' : 'captureFailed');
    if (image) onPhoto(image);
  }

  return {
    status,
    viewProps: isRunning
      ? { ref: attachView, onCameraReady: handleReady, onMountError: handleMountError }
      : null,
    capturePhoto,
    restartCamera: () => setStatus('starting'),
  };
}
