import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressButton } from '../../../../../__tests__/support/pressing';
import { renderInput } from '../../../__tests__/support/renderInput';

/** Sends the gesture `states` of one touch on the first sticker of a 3×3. */
function touchFirstSticker(states) {
  const events = states.map((state) => ({ state, x: 70, y: 70 }));
  return act(async () => fireGestureHandler(getByGestureTestId('paint-gesture'), events));
}

it('paints a sticker when the drag ends', async () => {
  await renderInput('333');

  await touchFirstSticker([State.BEGAN, State.ACTIVE, State.END]);

  expect(screen.getByLabelText('Sticker 1 of 9, white')).toBeOnTheScreen();
});

it('paints nothing with a drag that the system cancels', async () => {
  await renderInput('333');

  await touchFirstSticker([State.BEGAN, State.ACTIVE, State.CANCELLED]);

  expect(screen.getByLabelText('Sticker 1 of 9, blank')).toBeOnTheScreen();
});

it('lets a screen reader give a Mirror tile its height', async () => {
  await renderInput('mirror-333');
  await pressButton('height 6, 0 of 9');

  await act(async () => fireEvent(screen.getByLabelText('Tile 1 of 9, blank'), 'accessibilityTap'));

  expect(screen.getByLabelText('Tile 1 of 9, height 6')).toBeOnTheScreen();
});

it('counts a filled Gear face as nine stickers', async () => {
  await renderInput('gear');
  await pressButton('green, 1 of 9');

  await pressButton('Fill face with green');

  expect(screen.getByLabelText('green, 9 of 9')).toBeOnTheScreen();
});

it('chooses a tilt on the step after the last Gear face', async () => {
  await renderInput('gear');
  await pressButton('Previous face');

  await pressButton('Top front gear, turned clockwise');

  expect(screen.getByLabelText('Top front gear, turned clockwise')).toBeChecked();
});
