import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../../../services/ServicesContext';
import { CAPTURE_TIMEOUT_MS, START_TIMEOUT_MS, useCameraCapture } from '../useCameraCapture';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.useFakeTimers();

function renderCapture() {
  const camera = { capturePixels: jest.fn(() => new Promise(() => {})) };
  const Providers = ({ children }) => (
    <ServicesContext value={{ camera }}>{children}</ServicesContext>
  );
  return { camera, ...renderHook(() => useCameraCapture(true), { wrapper: Providers }) };
}

beforeEach(() => useIsFocused.mockReturnValue(true));

it('reports a camera that never starts', () => {
  const { result } = renderCapture();

  act(() => jest.advanceTimersByTime(START_TIMEOUT_MS));

  expect(result.current.status).toBe('unavailable');
});

it('reports a capture that never settles', () => {
  const { result } = renderCapture();
  act(() => result.current.viewProps.onCameraReady());

  act(() => void result.current.capturePhoto(jest.fn()));
  act(() => jest.advanceTimersByTime(CAPTURE_TIMEOUT_MS));

  expect(result.current.status).toBe('captureFailed');
});

it('takes one photo for a double tap', () => {
  const { result, camera } = renderCapture();
  act(() => result.current.viewProps.onCameraReady());

  act(() => {
    result.current.capturePhoto(jest.fn());
    result.current.capturePhoto(jest.fn());
  });

  expect(camera.capturePixels).toHaveBeenCalledTimes(1);
});

it('stops the camera when the screen loses focus', () => {
  const { result, rerender } = renderCapture();
  act(() => result.current.viewProps.onCameraReady());

  useIsFocused.mockReturnValue(false);
  rerender();

  expect(result.current).toMatchObject({ viewProps: null, status: 'starting' });
});
