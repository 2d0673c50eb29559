import { getPuzzle } from '../../../puzzles/catalog';
import { listUnfinishedTasks } from '../unfinishedTasks';

const cube = getPuzzle('333');
const state = cube.createSolvedState();

function listLabels({ draft, playback = null }) {
  const entry = { lastPuzzleId: '333', drafts: draft ? { 333: draft } : {} };
  return listUnfinishedTasks({ entry, playback, scan: { faces: [] } }).map((task) => task.label);
}

it('lists nothing on a new install', () => {
  expect(listLabels({})).toEqual([]);
});

it('lists an unfinished entry', () => {
  expect(listLabels({ draft: { state } })).toEqual(['3×3 entry']);
});

it('omits an entry that has no edits', () => {
  expect(listLabels({ draft: { state: cube.createEntryState() } })).toEqual([]);
});

it('omits an entry that was submitted', () => {
  expect(listLabels({ draft: { state, isSubmitted: true } })).toEqual([]);
});

it('lists the position in a solution without counting rotations', () => {
  const solution = { puzzleId: '333', state, moves: ['x', 'R', 'U', 'F'] };

  expect(listLabels({ playback: { solution, moveIndex: 2 } })).toEqual(['3×3, move 2 of 3']);
});
