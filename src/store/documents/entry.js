import { getPuzzle, listPuzzles } from '../../puzzles/catalog';
import { DIAL_COUNT } from '../../puzzles/clock/dials';
import { hasOnlyKnownPieces } from '../../puzzles/square-one/layers';
import { isPlainObject, parseMap } from '../storedFormat';

/** For each `inputKind`, tests whether its editor can draw a stored state. */
const STATE_CHECKS = {
  net: ({ stickers }) => Array.isArray(stickers),
  clock: ({ dials }) => Array.isArray(dials) && dials.length === DIAL_COUNT,
  sq1: ({ sq1Order }) => typeof sq1Order === 'string' && hasOnlyKnownPieces(sq1Order),
};

/**
 * `flaggedIndices` are stickers for the user to check, and `notice` is a message for the Input
 * screen. `isSubmitted` is true from an accepted Solve until the next edit.
 */
export function createDraft(state) {
  return { state, faceIndex: 0, flaggedIndices: [], notice: null, isSubmitted: false };
}

export function isUnfinishedDraft({ state, isSubmitted }) {
  const blankState = getPuzzle(state.puzzleId).createEntryState();
  const hasEdits = Object.entries(blankState).some(
    ([field, blankValue]) => JSON.stringify(state[field]) !== JSON.stringify(blankValue),
  );
  return hasEdits && !isSubmitted;
}

function completeDraft(draft) {
  return { ...createDraft(draft.state), ...draft };
}

function findPuzzle(puzzleId) {
  return listPuzzles().find(({ id }) => id === puzzleId);
}

function isValidDraft(draft, puzzleId) {
  const puzzle = findPuzzle(puzzleId);
  if (!puzzle || !isPlainObject(draft) || draft.state?.puzzleId !== puzzleId) return false;
  const { state, faceIndex, flaggedIndices } = completeDraft(draft);
  const stepCount = puzzle.entryStepCount ?? puzzle.faceCount;
  const hasFace = Number.isInteger(faceIndex) && faceIndex >= 0 && faceIndex < stepCount;
  return hasFace && STATE_CHECKS[puzzle.inputKind](state) && Array.isArray(flaggedIndices);
}

function parseDrafts(data, reportInvalid) {
  const entries = Object.entries(parseMap(data, isValidDraft, reportInvalid));
  return Object.fromEntries(entries.map(([puzzleId, draft]) => [puzzleId, completeDraft(draft)]));
}

/**
 * `{ lastPuzzleId, drafts: { [puzzleId]: draft } }`: the last-used puzzle and each puzzle's entry.
 */
export const entryDocument = {
  key: 'entry',
  migrations: [],

  parse: (data, reportInvalid) => ({
    lastPuzzleId: findPuzzle(data?.lastPuzzleId)?.id ?? null,
    drafts: parseDrafts(data?.drafts, reportInvalid),
  }),

  merge: (current, imported) => ({
    lastPuzzleId: current.lastPuzzleId ?? imported.lastPuzzleId,
    drafts: { ...imported.drafts, ...current.drafts },
  }),

  createActions: (updateValue) => ({
    setLastPuzzleId: (lastPuzzleId) => updateValue((entry) => ({ ...entry, lastPuzzleId })),

    /** Replaces the draft of `draft.state.puzzleId`. Only `state` is required. */
    saveDraft: (draft) =>
      updateValue(({ drafts }) => ({
        lastPuzzleId: draft.state.puzzleId,
        drafts: { ...drafts, [draft.state.puzzleId]: completeDraft(draft) },
      })),

    removeDraft: (puzzleId) =>
      updateValue((entry) => {
        const { [puzzleId]: removedDraft, ...drafts } = entry.drafts;
        return { ...entry, drafts };
      }),
  }),
};
