import { useEffect } from 'react';
import { View } from 'react-native';

function TestCameraView({ onCameraReady, ...viewProps }) {
  useEffect(() => onCameraReady(), [onCameraReady]);
  return <View {...viewProps} />;
}

/** Returns a permitted camera that is ready at once. A test supplies what `capturePixels` gives. */
export function createTestCamera(overrides = {}) {
  return {
    View: TestCameraView,
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    openSettings: jest.fn(),
    capturePixels: jest.fn(),
    ...overrides,
  };
}
