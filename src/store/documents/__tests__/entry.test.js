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

it.each([
  ['too few dials', { state: { puzzleId: 'clock', dials: [0, 0] } }],
  ['no sq1Order', { state: { puzzleId: 'sq1' } }],
  ['an unknown Square-1 piece', { state: { puzzleId: 'sq1', sq1Order: 'XY' } }],
  ['a fourth Square-1 step', { state: { puzzleId: 'sq1', sq1Order: '' }, faceIndex: 3 }],
])('discards a Clock or Square-1 draft with %s', (_, draft) => {
  const data = { drafts: { [draft.state.puzzleId]: draft } };

  expect(entryDocument.parse(data, jest.fn()).drafts).toEqual({});
});
