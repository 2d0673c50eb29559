import { getPuzzle } from '../../../puzzles/catalog';
import { createDraft, entryDocument } from '../entry';

const cube = getPuzzle('333');
const STATE = cube.createEntryState();
const [R_STATE, U_STATE, F_STATE, L_STATE] = ['R', 'U', 'F', 'L'].map((move) =>
  cube.applyMoves(cube.createSolvedState(), [move]),
);

/** Returns the document after `saveDraft` of each of `states`, on a new install. */
function saveStates(states) {
  let entry = entryDocument.parse(undefined);
  const { saveDraft } = entryDocument.createActions((computeValue) => {
    entry = computeValue(entry);
  });
  for (const state of states) saveDraft({ state });
  return entry;
}

function parseDraft(draft) {
  return entryDocument.parse({ drafts: { 333: draft } }, jest.fn()).drafts[333];
}

it('completes a stored draft that has only a state', () => {
  expect(parseDraft({ state: STATE })).toEqual(createDraft(STATE));
});

it.each([
  ['a faceIndex out of range', { state: STATE, faceIndex: 6 }],
  ['no stickers', { state: { puzzleId: '333' } }],
  ['too few stickers', { state: { puzzleId: '333', stickers: ['U'] } }],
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

it('loads a document that has no earlierStates without reporting damage', () => {
  const reportInvalid = jest.fn();

  const entry = entryDocument.parse({ drafts: { 333: createDraft(R_STATE) } }, reportInvalid);

  expect(entry.drafts[333].state).toEqual(R_STATE);
  expect(reportInvalid).not.toHaveBeenCalled();
});

it('discards earlier states of another puzzle', () => {
  const data = { earlierStates: { 222: [R_STATE] } };

  expect(entryDocument.parse(data, jest.fn()).earlierStates).toEqual({});
});

describe('saveDraft', () => {
  it('archives the three latest replaced states, newest first', () => {
    const { earlierStates } = saveStates([R_STATE, U_STATE, F_STATE, L_STATE, STATE]);

    expect(earlierStates[333]).toEqual([L_STATE, F_STATE, U_STATE]);
  });

  it('does not archive a blank state', () => {
    expect(saveStates([STATE, R_STATE]).earlierStates[333]).toEqual([]);
  });

  it('swaps the draft with an earlier state that is restored', () => {
    expect(saveStates([R_STATE, U_STATE, R_STATE]).earlierStates[333]).toEqual([U_STATE]);
  });
});

describe('merge', () => {
  it('keeps a draft that has edits', () => {
    const { drafts } = entryDocument.merge(saveStates([R_STATE]), saveStates([U_STATE]));

    expect(drafts[333].state).toEqual(R_STATE);
  });

  it('takes the imported draft in place of a blank one', () => {
    const { drafts } = entryDocument.merge(saveStates([STATE]), saveStates([U_STATE]));

    expect(drafts[333].state).toEqual(U_STATE);
  });
});
