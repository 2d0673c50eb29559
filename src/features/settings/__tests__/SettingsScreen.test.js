import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readStoredData } from '../../../__tests__/support/memoryStorage';
import { renderApp } from '../../../__tests__/support/renderApp';

function deleteAllData() {
  fireEvent.press(screen.getByText('Delete all data'));
  fireEvent.press(screen.getByText('Delete everything'));
}

it('stores a changed setting', async () => {
  const { storage } = await renderApp({ route: 'Settings' });

  fireEvent.press(screen.getByRole('switch', { name: 'Letters on stickers' }));

  await waitFor(() => expect(readStoredData(storage, 'settings').showLetters).toBe(true));
});

it('keeps the data when deletion is cancelled', async () => {
  const { storage } = await renderApp({ route: 'Settings', documents: { algPrefs: { OLL21: 1 } } });

  fireEvent.press(screen.getByText('Delete all data'));
  fireEvent.press(screen.getByText('Cancel'));

  expect(readStoredData(storage, 'algPrefs')).toEqual({ OLL21: 1 });
});

it('removes every key when deletion is confirmed', async () => {
  const { storage } = await renderApp({ route: 'Settings', documents: { algPrefs: { OLL21: 1 } } });

  deleteAllData();

  await screen.findByText('All your data has been deleted.');
  expect(storage.items.size).toBe(0);
});

it('reports a failed deletion', async () => {
  const { storage } = await renderApp({ route: 'Settings' });
  storage.multiRemove = () => Promise.reject(new Error('database is locked'));

  deleteAllData();

  expect(await screen.findByText('Your data could not be deleted.')).toBeOnTheScreen();
});

it('reports a failed write', async () => {
  const { storage } = await renderApp({ route: 'Settings' });
  storage.setItem = () => Promise.reject(new Error('disk is full'));

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(await screen.findByText(/latest changes are not saved/)).toBeOnTheScreen();
});
