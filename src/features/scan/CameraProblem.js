import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useServices } from '../../services/ServicesContext';

const EXPLANATIONS = {
  denied: {
    icon: 'camera-lock-outline',
    title: 'Camera access is off',
    message:
      'Quarterturn needs the camera to read your cube’s colours. Pictures never leave your phone. Allow access in settings, then come back.',
  },
  unavailable: {
    icon: 'camera-off-outline',
    title: 'No camera available',
    message: 'The camera did not start. If another app is using it, close that app and try again.',
  },
  captureFailed: {
    icon: 'image-broken-variant',
    title: 'That photo did not work',
    message: 'The camera could not take the picture. Any faces you have scanned are still here.',
  },
};

/** `cause` is 'denied', 'unavailable' or 'captureFailed'. */
export default function CameraProblem({ cause, onRetry, onType }) {
  const { camera } = useServices();
  return (
    <EmptyState
      {...EXPLANATIONS[cause]}
      actions={
        <>
          {cause === 'denied' ? (
            <Button icon="cog-outline" label="Open settings" onPress={camera.openSettings} />
          ) : (
            <Button icon="refresh" label="Try again" onPress={onRetry} />
          )}
          <Button variant="secondary" label="Type colours instead" onPress={onType} />
        </>
      }
    />
  );
}
