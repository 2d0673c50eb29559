import { MAX_SOLVE_MS } from './results';

/**
 * The state machine of a hold-to-start timer. Every time in it is a touch timestamp, so a delay in
 * handling an event cannot change a result.
 *
 *   idle -> holding -> ready -> running -> stopped -> idle
 *   idle -> pressed -> inspecting -> holding...          (with inspection)
 *
 * The touch clock pauses while the device sleeps. `clockOffsetMs` is the wall clock minus the touch
 * clock, so its growth during a solve is the time spent asleep.
 */

export const INSPECTION_MS = 15000;
export const INSPECTION_CUES_MS = [8000, 12000];
const INSPECTION_DNF_MS = 17000;
// A smaller change of clockOffsetMs is clock noise.
const MIN_SLEEP_MS = 250;

export const IDLE_STATE = { phase: 'idle', inspectionStartMs: null };

/** WCA regulations A4d1 and A4d2. */
export function getInspectionPenalty(inspectionMs) {
  if (inspectionMs >= INSPECTION_DNF_MS) return 'dnf';
  return inspectionMs >= INSPECTION_MS ? 'plus2' : 'none';
}

/** Returns the duration of the running solve at `timestamp`. */
export function getElapsedMs(state, { timestamp, clockOffsetMs }) {
  const sleepMs = clockOffsetMs - state.clockOffsetMs;
  const hasSlept = state.hasLeftForeground && sleepMs >= MIN_SLEEP_MS;
  return Math.max(0, timestamp - state.startMs + (hasSlept ? sleepMs : 0));
}

function stopSolve(state, event) {
  // Rounding to microseconds first keeps floating-point error from truncating 10 s to 9.99.
  const ms = Math.floor(Math.round(getElapsedMs(state, event) * 1000) / 1000);
  const wallClockMs = getElapsedMs({ ...state, hasLeftForeground: true }, event);
  const result = wallClockMs > MAX_SOLVE_MS ? null : { ms, penalty: state.penalty };
  return { ...IDLE_STATE, phase: 'stopped', result };
}

function handlePress(state, event) {
  if (state.phase === 'running') return stopSolve(state, event);
  if (state.phase === 'idle' && event.hasInspection) return { ...state, phase: 'pressed' };
  if (state.phase !== 'idle' && state.phase !== 'inspecting') return state;
  return { ...state, phase: 'holding', readyAtMs: event.timestamp + event.holdMs };
}

function cancelTouch(state) {
  if (state.phase === 'running') return state;
  return state.inspectionStartMs === null ? IDLE_STATE : { ...state, phase: 'inspecting' };
}

function handleRelease(state, { timestamp, clockOffsetMs }) {
  const { phase, readyAtMs, inspectionStartMs } = state;
  if (phase === 'pressed') return { phase: 'inspecting', inspectionStartMs: timestamp };
  if ((phase !== 'holding' && phase !== 'ready') || timestamp < readyAtMs) {
    return cancelTouch(state);
  }
  return {
    ...IDLE_STATE,
    phase: 'running',
    startMs: timestamp,
    clockOffsetMs,
    hasLeftForeground: false,
    penalty: getInspectionPenalty(timestamp - (inspectionStartMs ?? timestamp)),
  };
}

const HANDLERS = {
  press: handlePress,
  release: handleRelease,
  cancelTouch,
  completeHold: (state) => (state.phase === 'holding' ? { ...state, phase: 'ready' } : state),
  leaveForeground: (state) =>
    state.phase === 'running' ? { ...state, hasLeftForeground: true } : IDLE_STATE,
  reset: () => IDLE_STATE,
};

/** Returns the state after `event`. When stopped, `result` is `{ ms, penalty }`, or null over 24 h. */
export function reduceHoldTimer(state, event) {
  return HANDLERS[event.type](state, event);
}
