import { listUnfinishedTasks } from '../unfinishedTasks';

const STATE = { puzzleId: '333', stickers: ['U', 'R'] };
const OTHER_STATE = { puzzleId: '333', stickers: ['U', null] };
const PLAYBACK = { solution: { puzzleId: '333', state: STATE, moves: ['R', 'U'] }, moveIndex: 1 };

function listLabels({ draftState, playback = null }) {
  const entry = { lastPuzzleId: '333', drafts: draftState ? { 333: { state: draftState } } : {} };
  return listUnfinishedTasks({ entry, playback }).map((task) => task.label);
}

it('lists nothing on a new install', () => {
  expect(listLabels({})).toEqual([]);
});

it('lists an unfinished entry', () => {
  expect(listLabels({ draftState: STATE })).toEqual(['3×3 entry']);
});

it('lists only the solution when it belongs to the entry', () => {
  expect(listLabels({ draftState: STATE, playback: PLAYBACK })).toEqual(['3×3, move 2 of 2']);
});

it('lists both when the entry is another puzzle state', () => {
  expect(listLabels({ draftState: OTHER_STATE, playback: PLAYBACK })).toHaveLength(2);
});
