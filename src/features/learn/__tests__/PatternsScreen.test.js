import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../__tests__/support/pressing';
import { renderApp } from '../../../__tests__/support/renderApp';

it('lists the patterns with their move counts', async () => {
  await renderApp({ route: 'Patterns' });

  expect(screen.getByLabelText('Superflip, 20 moves')).toBeOnTheScreen();
});

it('opens a pattern in the player at its first move', async () => {
  await renderApp({ route: 'Patterns' });

  await pressButton('Checkerboard, 6 moves');

  expect(screen.getByLabelText('Step 1: U2')).toBeSelected();
});
