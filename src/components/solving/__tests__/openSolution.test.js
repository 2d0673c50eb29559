import { openSolution } from '../openSolution';

jest.mock('../../../puzzles/catalog', () => ({
  getPuzzle: (puzzleId) => ({ methods: puzzleId === '333' ? ['fastest'] : ['generic'] }),
}));

it.each([
  ['333', undefined, 'MethodChoice', undefined],
  ['333', 'fastest', 'Player', 'fastest'],
  ['222', undefined, 'Player', 'generic'],
])('opens puzzle %s with method %s on %s', (puzzleId, method, expectedRoute, expectedMethod) => {
  const navigate = jest.fn();
  const state = { puzzleId };

  openSolution({ navigate }, state, method);

  expect(navigate).toHaveBeenCalledWith(expectedRoute, { state, method: expectedMethod });
});
