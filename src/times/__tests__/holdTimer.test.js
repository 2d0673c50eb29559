import { getInspectionPenalty, IDLE_STATE, reduceHoldTimer } from '../holdTimer';
import { MAX_SOLVE_MS } from '../results';

const createPress = (timestamp, fields) => ({
  type: 'press',
  timestamp,
  holdMs: 500,
  clockOffsetMs: 0,
  ...fields,
});
const createRelease = (timestamp) => ({ type: 'release', timestamp, clockOffsetMs: 0 });
const runEvents = (...events) => events.reduce(reduceHoldTimer, IDLE_STATE);

const LEAVE_FOREGROUND = { type: 'leaveForeground' };
const START_AT_1000 = [createPress(0), createRelease(1000)];
const INSPECT_FROM_0 = [createPress(0, { hasInspection: true }), createRelease(0)];

it('measures from the release to the next press', () => {
  expect(runEvents(...START_AT_1000, createPress(13345.9)).result).toEqual({
    ms: 12345,
    penalty: 'none',
  });
});

it('cancels on an early release, even if the hold was reported complete first', () => {
  expect(runEvents(createPress(0), { type: 'completeHold' }, createRelease(499)).phase).toBe(
    'idle',
  );
});

it('starts after a full hold that a busy thread has not reported complete', () => {
  expect(runEvents(createPress(0), createRelease(500)).phase).toBe('running');
});

it('does not start again when the stopping touch is held', () => {
  expect(runEvents(...START_AT_1000, createPress(5000), createRelease(9000)).phase).toBe('idle');
});

it('cancels a hold on leaving the foreground', () => {
  expect(runEvents(createPress(0), LEAVE_FOREGROUND, createRelease(1000)).phase).toBe('idle');
});

it('adds the time that the device slept in the background', () => {
  const stop = createPress(3000, { clockOffsetMs: 60000 });

  expect(runEvents(...START_AT_1000, LEAVE_FOREGROUND, stop).result.ms).toBe(62000);
});

it('ignores a change of the wall clock in the foreground', () => {
  expect(runEvents(...START_AT_1000, createPress(3000, { clockOffsetMs: 60000 })).result.ms).toBe(
    2000,
  );
});

it('has no result after more than 24 hours', () => {
  expect(runEvents(...START_AT_1000, createPress(1001 + MAX_SOLVE_MS)).result).toBeNull();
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
    const state = runEvents(...INSPECT_FROM_0, createPress(3000), createRelease(3100));

    expect(state).toMatchObject({ phase: 'inspecting', inspectionStartMs: 0 });
  });

  it('penalises the solve that follows it', () => {
    const state = runEvents(
      ...INSPECT_FROM_0,
      createPress(14000),
      createRelease(15000),
      createPress(20000),
    );

    expect(state.result).toEqual({ ms: 5000, penalty: 'plus2' });
  });

  it('leaves no penalty behind when cancelled', () => {
    const events = [...INSPECT_FROM_0, { type: 'reset' }, createPress(20000), createRelease(21000)];

    expect(runEvents(...events, createPress(22000)).result.penalty).toBe('none');
  });
});
