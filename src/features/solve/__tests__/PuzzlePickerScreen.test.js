import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readStoredData } from '../../../__tests__/support/memoryStorage';
import { pressElement } from '../../../__tests__/support/pressing';
import { renderApp } from '../../../__tests__/support/renderApp';

it('remembers the chosen puzzle', async () => {
  const { storage } = await renderApp({ route: 'PuzzlePicker' });

  fireEvent.press(screen.getByLabelText('3×3'));

  await waitFor(() => expect(readStoredData(storage, 'entry').lastPuzzleId).toBe('333'));
});

it('offers the last-used puzzle first', async () => {
  await renderApp({ route: 'PuzzlePicker', documents: { entry: { lastPuzzleId: '333' } } });

  expect(screen.getByLabelText('Last used: 3×3')).toBeOnTheScreen();
});

it('offers the scan when the last-used puzzle cannot be scanned', async () => {
  await renderApp({ route: 'PuzzlePicker', documents: { entry: { lastPuzzleId: 'skewb' } } });

  await pressElement(screen.getByText('Scan a 3×3'));

  expect(await screen.findByText('Scan your cube')).toBeOnTheScreen();
});
