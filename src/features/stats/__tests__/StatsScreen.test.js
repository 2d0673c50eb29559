import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStorageWith, readStoredData } from '../../../__tests__/support/memoryStorage';
import { pressButton } from '../../../__tests__/support/pressing';
import { renderApp } from '../../../__tests__/support/renderApp';
import { createEntries, SESSION } from '../../../times/__tests__/support/entries';

const OTHER_SESSION = { ...SESSION, id: 'other', name: 'One-handed' };
const RACE = { ms: 5000, source: 'freeplay', sessionId: null, turnCount: 40 };

jest.useFakeTimers();

async function renderStats(results) {
  const documents = { sessions: [SESSION, OTHER_SESSION], times: createEntries(results) };
  const services = await renderApp({ route: 'Stats', documents });
  await waitFor(() => expect(screen.queryByText('Opening your times')).not.toBeOnTheScreen());
  return services;
}

it('does not claim to be empty while the history loads', async () => {
  const storage = { ...createStorageWith({}), getAllKeys: () => new Promise(() => {}) };

  await renderApp({ route: 'Stats', services: { storage } });

  expect(screen.getByText('Opening your times')).toBeOnTheScreen();
  expect(screen.queryByText('Do a solve to see stats')).not.toBeOnTheScreen();
});

it('lists the solves of an average, with the dropped ones in parentheses', async () => {
  await renderStats([10, 'DNF', 12, 13, 14]);

  await pressButton('Best ao5: 13.00');

  expect(screen.getAllByText(/^\(.*\)$/).map(({ props }) => props.children)).toEqual([
    '(10.00)',
    '(DNF)',
  ]);
});

it('limits the figures to the chosen session', async () => {
  await renderStats([10, { ms: 30000, sessionId: OTHER_SESSION.id }]);
  fireEvent.press(screen.getByText('3×3 · All sessions'));
  await pressButton('Session');

  await pressButton('One-handed');

  expect(screen.getByLabelText('Best single: 30.00')).toBeOnTheScreen();
});

it('shows the other averages, the distribution and the calendar under Analysis', async () => {
  await renderStats([10, 11, 15]);

  await pressButton('Analysis');

  expect(screen.getByLabelText('Current mo3: 12.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('10–11: 1 solve')).toBeOnTheScreen();
  expect(screen.getByText(/days of practice/)).toBeOnTheScreen();
});

it('lists a free-play result apart from the statistics', async () => {
  await renderStats([10, RACE]);

  await pressButton('Free play');

  expect(screen.getByLabelText('5.00, 40 turns, best')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best single: 10.00')).toBeOnTheScreen();
});

it('opens on the tab that the route names', async () => {
  const documents = { sessions: [SESSION], times: createEntries([10, RACE]) };

  await renderApp({ route: 'Stats', params: { initialTab: 'races' }, documents });

  expect(await screen.findByLabelText('5.00, 40 turns, best')).toBeOnTheScreen();
});

it('saves a note when its dialog closes', async () => {
  const { storage } = await renderStats([10]);
  await pressButton('10.00, best');
  fireEvent.press(screen.getByText('Add a note'));
  fireEvent.changeText(screen.getByLabelText('Note'), 'OLL skip');

  await pressButton('Close');

  expect(readStoredData(storage, 'times')).toMatchObject([{ note: 'OLL skip' }]);
});

it('can undo deleting the only solve', async () => {
  await renderStats([10]);
  await pressButton('10.00, best');
  await pressButton('Delete solve');
  expect(screen.getByText('Do a solve to see stats')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByLabelText('Solves: 1')).toBeOnTheScreen();
});

it.each([
  ['in another notation', 'UR3+ DL2-', /notation that Quarterturn can read/],
  ['that is empty', '', /No scramble was saved/],
])('offers no solution for a scramble %s', async (_, scramble, expectedMessage) => {
  await renderStats([{ scramble }]);

  await pressButton('10.00, best');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Show a solution')).toBeDisabled();
});

it('ends the streak at midnight after a day without a solve', async () => {
  jest.setSystemTime(new Date(2024, 5, 10, 23, 59));
  await renderStats([{ createdAt: new Date(2024, 5, 9, 12).toISOString() }]);
  expect(screen.getByLabelText('Streak: 1 day')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(60000));

  expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();
});
