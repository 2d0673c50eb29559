import { playbackDocument } from '../documents/playback';

const SOLUTION = { puzzleId: '333', state: { puzzleId: '333' }, moves: ['R', 'U'], stages: [] };

it('keeps a position inside a solution', () => {
  const playback = { solution: SOLUTION, moveIndex: 1 };

  expect(playbackDocument.parse(playback, jest.fn())).toEqual(playback);
});

it.each([
  ['a moveIndex past the last move', { solution: SOLUTION, moveIndex: 2 }],
  ['an unknown puzzle', { solution: { ...SOLUTION, puzzleId: '999' }, moveIndex: 0 }],
  ['a solution without a state', { solution: { ...SOLUTION, state: null }, moveIndex: 0 }],
])('discards and reports %s', (_, playback) => {
  const reportInvalid = jest.fn();

  expect(playbackDocument.parse(playback, reportInvalid)).toBeNull();
  expect(reportInvalid).toHaveBeenCalled();
});
