import { Camera, CameraView } from 'expo-camera';
import { createDeviceCamera } from '../src/services/deviceCamera';
import SimulatedCameraView from './SimulatedCameraView';

/** A browser's view ignores `pictureRef`, and returns a `{ uri }` that has no `release`. */
function addPictureRelease(view) {
  return {
    takePictureAsync: async (options) => ({
      ...(await view.takePictureAsync(options)),
      release() {},
    }),
  };
}

/**
 * Returns the camera service of the preview. It simulates the camera if `isSimulationRequested` or
 * the machine has none. Either view's photos pass through the app's own cropping and decoding.
 */
export function createPreviewCamera({ isSimulationRequested }) {
  // A browser's photos are in memory, so there is no file to delete.
  const webcam = createDeviceCamera({ deleteFile() {} });
  let isSimulated = isSimulationRequested;

  /** A machine without a camera has nothing to prompt for, but a blocked site stays blocked. */
  async function checkPermission(checkWebcamPermission) {
    if (isSimulationRequested) return true;
    isSimulated = !(await CameraView.isAvailableAsync());
    if (!isSimulated) return checkWebcamPermission();
    return (await Camera.getCameraPermissionsAsync()).status !== 'denied';
  }

  return {
    ...webcam,
    View: (props) => (isSimulated ? <SimulatedCameraView {...props} /> : <CameraView {...props} />),
    capturePixels: (view, gridFraction) =>
      webcam.capturePixels(addPictureRelease(view), gridFraction),
    hasPermission: () => checkPermission(webcam.hasPermission),
    requestPermission: () => checkPermission(webcam.requestPermission),
    openSettings: () => window.alert('Allow the camera in your browser’s site settings.'),
  };
}
