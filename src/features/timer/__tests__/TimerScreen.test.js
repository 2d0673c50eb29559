import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState, BackHandler } from 'react-native';
import { readStoredData } from '../../../__tests__/support/memoryStorage';
import { pressButton } from '../../../__tests__/support/pressing';
import { renderApp } from '../../../__tests__/support/renderApp';
import {
  pressSurface,
  releaseSurface,
  startSolve,
  tapSurface,
  timeSolve,
} from '../../../components/timing/__tests__/support/touches';
import { createEntries, SESSION } from '../../../times/__tests__/support/entries';
import { MAX_SOLVE_MS } from '../../../times/results';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

jest.useFakeTimers();

/** Returns a solver whose scrambles are "R", "R R", "R R R"... */
function createCountingSolver() {
  const moves = [];
  const createScramble = jest.fn(() => {
    moves.push('R');
    return { result: Promise.resolve([...moves]), cancel() {} };
  });
  return { createScramble };
}

async function renderTimer(results = [], settings = {}) {
  const services = await renderApp({
    route: 'Timer',
    documents: { sessions: [SESSION], times: createEntries(results), settings },
    services: { solver: createCountingSolver() },
  });
  await screen.findByLabelText(`Solves: ${results.length}`);
  await screen.findByTestId('scramble');
  return services;
}

async function saveText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton('Save');
}

function expectStoredTimes(storage, expectedTimes) {
  return waitFor(() => expect(readStoredData(storage, 'times')).toMatchObject(expectedTimes));
}

function advanceTime(ms) {
  act(() => jest.advanceTimersByTime(ms));
}

it('saves a solve with the scramble that was shown, and shows the next', async () => {
  const { storage } = await renderTimer();

  timeSolve(12345);

  await expectStoredTimes(storage, [{ ms: 12345, scramble: 'R' }]);
  expect(screen.getByTestId('scramble')).toHaveTextContent('R R');
});

it('turns ready with a tick after the hold time from Settings', async () => {
  const { haptics } = await renderTimer([], { holdMs: 800 });
  pressSurface(performance.now());

  advanceTime(799);
  expect(haptics.playTick).not.toHaveBeenCalled();
  advanceTime(1);

  expect(haptics.playTick).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Let go to start')).toBeOnTheScreen();
});

it('shows only the digits while running, and keeps the screen awake', async () => {
  await renderTimer();
  useKeepAwake.mockClear();

  startSolve();

  expect(screen.queryByTestId('scramble')).not.toBeOnTheScreen();
  expect(useKeepAwake).toHaveBeenCalled();
});

it('cancels a hold when the app goes to the background', async () => {
  AppState.addEventListener.mockClear();
  await renderTimer();
  pressSurface(0);

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );
  releaseSurface(1000);

  expect(screen.getByTestId('scramble')).toBeOnTheScreen();
});

it('gives inspection cues at 8 and 12 seconds', async () => {
  const { haptics } = await renderTimer([], { useInspection: true });
  tapSurface(performance.now());

  const tickCounts = [7999, 1, 3999, 1].map((ms) => {
    advanceTime(ms);
    return haptics.playTick.mock.calls.length;
  });

  expect(tickCounts).toEqual([0, 1, 1, 2]);
});

it('rejects a solve over 24 hours', async () => {
  await renderTimer();

  timeSolve(MAX_SOLVE_MS + 1000);

  expect(screen.getByText('A solve over 24 hours cannot be saved.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Solves: 0')).toBeOnTheScreen();
});

it('marks a new best until a penalty takes it away', async () => {
  await renderTimer([10]);
  timeSolve(9000);
  expect(screen.getByText('New best single')).toBeOnTheScreen();

  await pressButton('+2');

  expect(screen.queryByText('New best single')).not.toBeOnTheScreen();
});

it('brings a deleted solve back with its note', async () => {
  const { storage } = await renderTimer();
  timeSolve(9000);
  await pressButton('Add a note');
  await saveText('Note', 'PLL skip');
  await pressButton('Delete solve');
  await expectStoredTimes(storage, []);

  await pressButton('Undo');

  await expectStoredTimes(storage, [{ ms: 9000, note: 'PLL skip' }]);
});

it('explains a typed time that it cannot read', async () => {
  await renderTimer();
  await pressButton('Enter a time');

  await saveText('Time', '1:75');

  expect(screen.getByText('Enter a time such as 12.34 or 1:02.50.')).toBeOnTheScreen();
});

it('shows a failure to save', async () => {
  const { storage } = await renderTimer();
  storage.setItem = () => Promise.reject(new Error());

  timeSolve(9000);

  expect(await screen.findByText(/latest changes are not saved/)).toBeOnTheScreen();
});

describe("Android's Back button", () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

  function pressBackButton() {
    const [, listener] = addBackListener.mock.lastCall;
    act(() => void listener());
  }

  it('leaves a running solve running', async () => {
    const { storage } = await renderTimer();
    const startMs = startSolve();

    pressBackButton();
    tapSurface(startMs + 9000);

    await expectStoredTimes(storage, [{ ms: 9000 }]);
  });

  it('cancels inspection without closing the timer', async () => {
    await renderTimer([], { useInspection: true });
    tapSurface(performance.now());

    pressBackButton();

    expect(screen.getByText('Tap to start inspection')).toBeOnTheScreen();
  });
});

describe('sessions', () => {
  async function openSessions() {
    const services = await renderTimer([10]);
    fireEvent.press(screen.getByText('3×3'));
    await pressButton('Session');
    return services;
  }

  it('switches to a new session and keeps the scramble', async () => {
    await openSessions();
    await pressButton('New session');

    await saveText('Name', 'One-handed');

    expect(screen.getByLabelText('Solves: 0')).toBeOnTheScreen();
    expect(screen.getByTestId('scramble')).toHaveTextContent('R');
  });

  it('renames a session', async () => {
    const { storage } = await openSessions();
    await pressButton('Rename Main');

    await saveText('Name', 'Warm-up');

    expect(readStoredData(storage, 'sessions')).toMatchObject([{ name: 'Warm-up' }]);
  });

  it('deletes a session with its solves after asking', async () => {
    const { storage } = await openSessions();
    await pressButton('Delete Main');

    await pressButton('Delete session');

    await expectStoredTimes(storage, []);
  });
});
