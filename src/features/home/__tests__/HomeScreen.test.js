import { fireEvent, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../__tests__/support/memoryStorage';
import { renderApp } from '../../../__tests__/support/renderApp';

it('opens a feature from its tile', async () => {
  await renderApp();

  fireEvent.press(screen.getByText('Solve'));

  expect(await screen.findByText('Choose a puzzle')).toBeOnTheScreen();
});

it('starts with a notice when stored data is corrupt', async () => {
  await renderApp({ services: { storage: createMemoryStorage({ settings: '{' }) } });

  expect(screen.getByText(/Some saved data was damaged/)).toBeOnTheScreen();
});
