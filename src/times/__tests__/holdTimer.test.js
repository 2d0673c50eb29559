import { getInspectionPenalty, IDLE_STATE, reduceHoldTimer } from '../holdTimer';
import { MAX_SOLVE_MS } from '../results';

const press = (timestamp, fields) => ({
  type: 'press',
  timestamp,
  holdMs: 500,
  clockOffsetMs: 0,
  ...fields,
});
const release = (timestamp) => ({ type: 'release', timestamp, clockOffsetMs: 0 });
const runEvents = (...events) => events.reduce(reduceHoldTimer, IDLE_STATE);

const LEAVE_FOREGROUND = { type: 'leaveForeground' };
const START_AT_1000 = [press(0), release(1000)];
const INSPECT_FROM_0 = [press(0, { hasInspection: true }), release(0)];

it('measures from the release to the next press', () => {
  expect(runEvents(...START_AT_1000, press(13345.9)).result).toEqual({
    ms: 12345,
    penalty: 'none',
  });
});

it('cancels on an early release, even if the hold was reported complete first', () => {
  expect(runEvents(press(0), { type: 'completeHold' }, release(499)).phase).toBe('idle');
});

it('starts after a full hold that a busy thread has not reported complete', () => {
  expect(runEvents(press(0), release(500)).phase).toBe('running');
});

it('does not start again when the stopping touch is held', () => {
  expect(runEvents(...START_AT_1000, press(5000), release(9000)).phase).toBe('idle');
});

it('cancels a hold on leaving the foreground', () => {
  expect(runEvents(press(0), LEAVE_FOREGROUND, release(1000)).phase).toBe('idle');
});

it('adds the time that the device slept in the background', () => {
  const stop = press(3000, { clockOffsetMs: 60000 });

  expect(runEvents(...START_AT_1000, LEAVE_FOREGROUND, stop).result.ms).toBe(62000);
});

it('ignores a change of the wall clock in the foreground', () => {
  expect(runEvents(...START_AT_1000, press(3000, { clockOffsetMs: 60000 })).result.ms).toBe(2000);
});

it('has no result after more than 24 hours', () => {
  expect(runEvents(...START_AT_1000, press(1001 + MAX_SOLVE_MS)).result).toBeNull();
});

describe('inspection', () => {
  it.each([
    [14999, 'none'],
    [15000, 'plus2'],
    [16999, 'plus2'],
    [17000, 'dnf'],
  ])('of %i ms has the penalty %s', (inspectionMs, expectedPenalty) => {
    expect(getInspectionPenalty(inspectionMs)).toBe(expectedPenalty);
  });

  it('continues after an early release', () => {
    const state = runEvents(...INSPECT_FROM_0, press(3000), release(3100));

    expect(state).toMatchObject({ phase: 'inspecting', inspectionStartMs: 0 });
  });

  it('penalises the solve that follows it', () => {
    const state = runEvents(...INSPECT_FROM_0, press(14000), release(15000), press(20000));

    expect(state.result).toEqual({ ms: 5000, penalty: 'plus2' });
  });

  it('leaves no penalty behind when cancelled', () => {
    const events = [...INSPECT_FROM_0, { type: 'reset' }, press(20000), release(21000)];

    expect(runEvents(...events, press(22000)).result.penalty).toBe('none');
  });
});
