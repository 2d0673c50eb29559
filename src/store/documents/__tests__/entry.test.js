import { getPuzzle } from '../../../puzzles/catalog';
import { createDraft, entryDocument } from '../entry';

const STATE = getPuzzle('333').createEntryState();

function parseDraft(draft) {
  return entryDocument.parse({ drafts: { 333: draft } }, jest.fn()).drafts[333];
}

it('completes a stored draft that has only a state', () => {
  expect(parseDraft({ state: STATE })).toEqual(createDraft(STATE));
});

it.each([
  ['a faceIndex out of range', { state: STATE, faceIndex: 6 }],
  ['no stickers', { state: { puzzleId: '333' } }],
  ['flaggedIndices that is not an array', { state: STATE, flaggedIndices: 3 }],
])('discards a draft with %s', (_, draft) => {
  expect(parseDraft(draft)).toBeUndefined();
});

it('discards a lastPuzzleId that is not in the catalog', () => {
  expect(entryDocument.parse({ lastPuzzleId: '999' }, jest.fn()).lastPuzzleId).toBeNull();
});
