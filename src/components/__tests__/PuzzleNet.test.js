import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { createTestServices } from '../../__tests__/support/testServices';
import { getPuzzle } from '../../puzzles/catalog';
import { createAppStore } from '../../store/createAppStore';
import { StoreContext } from '../../store/useAppStore';
import PuzzleNet from '../PuzzleNet';

const cube = getPuzzle('333');

// At this size each face is 90 points wide, inside a margin of 2.
function renderNet(props) {
  render(
    <StoreContext value={createAppStore(createTestServices())}>
      <PuzzleNet
        puzzle={cube}
        state={cube.createSolvedState()}
        width={364}
        height={274}
        {...props}
      />
    </StoreContext>,
  );
}

function pressNet(locationX, locationY) {
  const { onResponderRelease } = screen.getByTestId('puzzle-net').props;
  onResponderRelease({ nativeEvent: { locationX, locationY } });
}

it('draws one path per colour', () => {
  renderNet();

  expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(6);
});

it.each([
  ['the front centre', 137, 137, 22],
  ['the gap beside the top left front sticker', 93, 105, 18],
])('reports a press on %s', (_, x, y, expectedIndex) => {
  const onPressSticker = jest.fn();
  renderNet({ onPressSticker });

  pressNet(x, y);

  expect(onPressSticker).toHaveBeenCalledWith(expectedIndex);
});

it('ignores a press outside the net', () => {
  const onPressSticker = jest.fn();
  renderNet({ onPressSticker });

  pressNet(10, 10);

  expect(onPressSticker).not.toHaveBeenCalled();
});
