import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useAppStore } from '../../store/useAppStore';
import {
  getElapsedMs,
  IDLE_STATE,
  INSPECTION_CUES_MS,
  reduceHoldTimer,
} from '../../times/holdTimer';
import { useHaptics } from '../useHaptics';

function readClocks(timestamp = performance.now()) {
  return { timestamp, clockOffsetMs: Date.now() - performance.now() };
}

/**
 * Returns the hold-to-start timer to pass to HoldSurface; `phase` is that of times/holdTimer.js.
 * `onStop` receives `{ ms, penalty }`. A solve over 24 hours calls `onTooLong` instead.
 * While `disabled`, no solve can begin.
 */
export function useHoldTimer({ disabled = false, hasInspection = false, onStop, onTooLong }) {
  const holdMs = useAppStore((store) => store.settings.holdMs);
  const playTick = useHaptics();
  const [state, setState] = useState(IDLE_STATE);
  // Several touch events can arrive between two renders.
  const stateRef = useRef(state);
  const [dispatch] = useState(() => (event) => {
    stateRef.current = reduceHoldTimer(stateRef.current, event);
    setState(stateRef.current);
  });
  const { phase, readyAtMs, inspectionStartMs } = state;

  // Android's Back stays available under the digits. It cancels inspection and spares a solve.
  usePreventRemove(phase === 'running' || inspectionStartMs !== null, () => {
    if (stateRef.current.phase !== 'running') dispatch({ type: 'reset' });
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') dispatch({ type: 'leaveForeground' });
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (phase !== 'holding') return undefined;
    const timeoutId = setTimeout(
      () => {
        dispatch({ type: 'completeHold' });
        playTick();
      },
      Math.min(holdMs, readyAtMs - performance.now()),
    );
    return () => clearTimeout(timeoutId);
  }, [phase, readyAtMs, holdMs, dispatch, playTick]);

  useEffect(() => {
    if (inspectionStartMs === null) return undefined;
    const timeoutIds = INSPECTION_CUES_MS.map((cueMs) =>
      setTimeout(playTick, inspectionStartMs + cueMs - performance.now()),
    );
    return () => timeoutIds.forEach(clearTimeout);
  }, [inspectionStartMs, playTick]);

  function handlePress({ nativeEvent }) {
    const wasRunning = stateRef.current.phase === 'running';
    dispatch({ type: 'press', ...readClocks(nativeEvent.timestamp), holdMs, hasInspection });
    if (!wasRunning) return;
    const { result } = stateRef.current;
    if (result) onStop(result);
    else onTooLong?.();
  }

  function handleRelease(event) {
    // Keeps the end of the touch from also clicking the control that has appeared under it.
    event.preventDefault();
    dispatch({ type: 'release', ...readClocks(event.nativeEvent.timestamp) });
  }

  return {
    phase,
    inspectionStartMs,
    getElapsedMs: () => getElapsedMs(state, readClocks()),
    reset: () => dispatch({ type: 'reset' }),
    responderProps: {
      onStartShouldSetResponder: () => !disabled || stateRef.current.phase !== 'idle',
      onStartShouldSetResponderCapture: () => stateRef.current.phase === 'running',
      onResponderTerminationRequest: () => false,
      onResponderGrant: handlePress,
      onResponderRelease: handleRelease,
      onResponderTerminate: () => dispatch({ type: 'cancelTouch' }),
    },
  };
}
