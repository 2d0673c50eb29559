import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readStoredData } from '../../../__tests__/support/memoryStorage';
import { renderApp } from '../../../__tests__/support/renderApp';

async function chooseTopColor(colorName) {
  const { storage } = await renderApp({ route: 'ColorScheme', params: { colorSchemeId: 'cube' } });
  fireEvent.press(screen.getByText('Top'));
  fireEvent.press(screen.getByRole('radio', { name: colorName }));
  await waitFor(() => expect(storage.items.has('settings')).toBe(true));
  return storage;
}

it('gives a face an unused colour', async () => {
  const storage = await chooseTopColor('black');

  expect(readStoredData(storage, 'settings').faceColours.cube.U).toBe('black');
});

it('swaps two faces rather than letting them share a colour', async () => {
  const storage = await chooseTopColor('blue');

  expect(readStoredData(storage, 'settings').faceColours.cube).toMatchObject({
    U: 'blue',
    B: 'white',
  });
});

it('restores the standard colours', async () => {
  const storage = await chooseTopColor('black');

  fireEvent.press(screen.getByText('Use the standard colours'));
  fireEvent.press(screen.getByText('Reset colours'));

  await waitFor(() => expect(readStoredData(storage, 'settings').faceColours).toEqual({}));
});
