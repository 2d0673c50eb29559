import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../__tests__/support/pressing';
import { renderInput } from './support/renderInput';

function renderTopLayer(sq1Order) {
  return renderInput('sq1', { draft: { state: { puzzleId: 'sq1', sq1Order }, faceIndex: 1 } });
}

describe('Clock', () => {
  it('moves to the next blank dial after each hour', async () => {
    await renderInput('clock');

    await pressButton('3 o’clock');
    await pressButton('12 o’clock');

    expect(screen.getByLabelText('top left dial, 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('top dial, 0')).toBeOnTheScreen();
  });

  it('sets the counterpart of a corner dial', async () => {
    await renderInput('clock');

    await pressButton('3 o’clock');
    await pressButton('Other side');

    expect(screen.getByLabelText('top right dial, 9')).toBeOnTheScreen();
  });

  it('opens the side that has blank dials after a refused Solve', async () => {
    const dials = [...new Array(13).fill(0), null, 0, 0, 0, 0];
    await renderInput('clock', { draft: { state: { puzzleId: 'clock', dials } } });

    await pressButton('Solve');
    await pressButton('Carry on');

    expect(screen.getByLabelText('centre dial, blank')).toBeSelected();
  });
});

describe('Square-1', () => {
  it('disables a piece that is placed', async () => {
    await renderTopLayer('');

    await pressButton('Yellow and red edge');

    expect(screen.getByLabelText('Yellow and red edge')).toBeDisabled();
  });

  it('lets a screen reader take a piece out', async () => {
    await renderTopLayer('UF');

    const placedPiece = screen.getByLabelText('Remove the yellow and red edge');
    await act(async () => fireEvent(placedPiece, 'accessibilityTap'));

    expect(screen.getByLabelText('Yellow and red edge')).toBeEnabled();
  });

  it('explains why a full layer takes no more pieces', async () => {
    await renderTopLayer('UFL UFL UL ULB ULB UB UBR UBR UR URF URF UF');

    await pressButton('White and red edge');

    expect(screen.getByText(/^The top layer is full/)).toBeOnTheScreen();
  });

  it('opens its own color scheme', async () => {
    await renderInput('sq1');

    await pressButton('My colours are different');
    await pressButton('Change colours');

    expect(screen.getByText('Face colours')).toBeOnTheScreen();
  });
});
