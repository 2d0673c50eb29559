import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { readStoredData } from '../../../__tests__/support/memoryStorage';
import { pressButton } from '../../../__tests__/support/pressing';
import { renderApp } from '../../../__tests__/support/renderApp';

// The sizes of FlashList's own jestSetup.js, whose other mock fails in this version. Without sizes,
// the list renders every case.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

const TRAINER = { records: { OLL21: { bestMs: 1500, attemptCount: 2, recentMs: [1500, 2500] } } };

async function searchLibrary(query, documents) {
  const services = await renderApp({ route: 'Algorithms', documents });
  await pressButton('Search');
  await userEvent.paste(screen.getByPlaceholderText(/^Number/), query);
  return services;
}

async function expandOll21(documents) {
  const services = await searchLibrary('21', documents);
  await pressButton(/^OLL 21,/);
  return services;
}

it('stores the preferred variant', async () => {
  const { storage } = await expandOll21();

  await pressButton(/^Variant 3:/);

  await waitFor(() => expect(readStoredData(storage, 'algPrefs')).toEqual({ OLL21: 2 }));
});

it('removes a mark', async () => {
  const { storage } = await expandOll21({ algMarks: { OLL21: 'learned' } });

  await pressButton('Not started');

  await waitFor(() => expect(readStoredData(storage, 'algMarks')).toEqual({}));
});

it('names the turn before a variant that starts at another angle', async () => {
  await expandOll21();

  expect(screen.getAllByText(/^From the diagram, turn U'? first$/).length).toBeGreaterThan(0);
});

it('lists only marked cases under a mark filter', async () => {
  await renderApp({ route: 'Algorithms', documents: { algMarks: { OLL40: 'learning' } } });

  await pressButton('Learning');

  expect(screen.getAllByText(/^OLL \d+$/)).toEqual([screen.getByText('OLL 40')]);
});

it('explains the two looks above the 2-look cases', async () => {
  await renderApp({ route: 'Algorithms' });

  await pressButton('2-look');

  expect(screen.getByText(/^First make the cross/)).toBeOnTheScreen();
});

it('offers every case after a search without results', async () => {
  await searchLibrary('zzz');

  await pressButton('Show all cases');

  expect(screen.getByText('OLL 1')).toBeOnTheScreen();
});

it('shows the best time and recent mean from the trainer', async () => {
  await searchLibrary('21', { trainer: TRAINER });

  expect(screen.getByText('Best 1.50 · Mean 2.00')).toBeOnTheScreen();
});

it('resets the times of a case after confirmation', async () => {
  const { storage } = await expandOll21({ trainer: TRAINER });

  await pressButton('Reset trainer times');
  await pressButton('Reset times');

  await waitFor(() => expect(readStoredData(storage, 'trainer').records).toEqual({}));
});
