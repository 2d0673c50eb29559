import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../__tests__/support/testServices';
import { getPuzzle } from '../../../puzzles/catalog';
import { ServicesContext } from '../../../services/ServicesContext';
import { createAppStore } from '../../../store/createAppStore';
import { StoreContext } from '../../../store/useAppStore';
import ThemeProvider from '../../../theme/ThemeProvider';
import CompactPlaybackCard from '../CompactPlaybackCard';
import { usePlayback } from '../usePlayback';

const mockViewController = { revealMove: jest.fn() };
jest.mock('../../../rendering/viewController', () => ({
  useViewController: () => mockViewController,
}));

const MOVES = ['R', 'B', "U'"];
const cube = getPuzzle('333');
const state = cube.createSolvedState();

function Example({ puzzle }) {
  return <CompactPlaybackCard playback={usePlayback({ puzzle, state, moves: MOVES })} />;
}

function renderExample(puzzle) {
  const services = createTestServices();
  render(
    <ServicesContext value={services}>
      <StoreContext value={createAppStore(services)}>
        <ThemeProvider>
          <NavigationContainer>
            <Example puzzle={puzzle} />
          </NavigationContainer>
        </ThemeProvider>
      </StoreContext>
    </ServicesContext>,
  );
}

it('seeks to a tapped move', () => {
  renderExample(cube);
  fireEvent.press(screen.getByLabelText('Step 2: B'));

  expect(screen.getByText('2 / 3')).toBeOnTheScreen();
});

it('turns the view to the current move of a puzzle with revealsMoves', () => {
  renderExample({ ...cube, revealsMoves: true });
  fireEvent.press(screen.getByLabelText('Step 2: B'));

  expect(mockViewController.revealMove).toHaveBeenLastCalledWith(
    cube.applyMoves(state, ['R']),
    'B',
  );
});
