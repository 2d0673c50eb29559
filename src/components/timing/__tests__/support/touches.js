import { act, screen } from '@testing-library/react-native';

const LONG_HOLD_MS = 1000;

function fireTouch(eventName, timestamp) {
  const event = { nativeEvent: { timestamp }, preventDefault() {} };
  act(() => screen.getByTestId('hold-surface').props[eventName](event));
}

export function pressSurface(timestamp) {
  if (screen.getByTestId('hold-surface').props.onStartShouldSetResponder()) {
    fireTouch('onResponderGrant', timestamp);
  }
}

export function releaseSurface(timestamp) {
  fireTouch('onResponderRelease', timestamp);
}

export function startSolve(startMs = performance.now()) {
  pressSurface(startMs - LONG_HOLD_MS);
  releaseSurface(startMs);
  return startMs;
}

export function tapSurface(timestamp) {
  pressSurface(timestamp);
  releaseSurface(timestamp);
}

/** Holds, releases and stops the HoldSurface on screen, with touches `ms` apart. */
export function timeSolve(ms) {
  tapSurface(startSolve() + ms);
}
