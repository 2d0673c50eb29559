import { getPuzzle, listPuzzles } from '../../puzzles/catalog';
import { DIAL_COUNT } from '../../puzzles/clock/dials';
import { hasOnlyKnownPieces } from '../../puzzles/square-one/layers';
import { isPlainObject, parseMap } from '../storedFormat';

const MAX_EARLIER_STATE_COUNT = 3;

/** For each `inputKind`, tests whether its editor can draw a stored state. */
const STATE_CHECKS = {
  net: ({ stickers }, { stickerCount }) =>
    Array.isArray(stickers) && stickers.length === stickerCount,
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

/** Compares two states of one puzzle, whatever their `source`. */
export function isSameState(state, otherState) {
  const serializeState = ({ puzzleId, source, ...fields }) => JSON.stringify(fields);
  return serializeState(state) === serializeState(otherState);
}

export function hasEdits(state) {
  return !isSameState(state, getPuzzle(state.puzzleId).createEntryState());
}

export function isUnfinishedDraft({ state, isSubmitted }) {
  return hasEdits(state) && !isSubmitted;
}

function completeDraft(draft) {
  return { ...createDraft(draft.state), ...draft };
}

function findPuzzle(puzzleId) {
  return listPuzzles().find(({ id }) => id === puzzleId);
}

function isValidState(state, puzzleId) {
  const puzzle = findPuzzle(puzzleId);
  if (!puzzle || state?.puzzleId !== puzzleId) return false;
  return STATE_CHECKS[puzzle.inputKind](state, puzzle);
}

function isValidStateList(states, puzzleId) {
  return (
    Array.isArray(states) &&
    states.length <= MAX_EARLIER_STATE_COUNT &&
    states.every((state) => isValidState(state, puzzleId))
  );
}

function isValidDraft(draft, puzzleId) {
  if (!isPlainObject(draft) || !isValidState(draft.state, puzzleId)) return false;
  const { faceIndex, flaggedIndices } = completeDraft(draft);
  const { entryStepCount, faceCount } = findPuzzle(puzzleId);
  const stepCount = entryStepCount ?? faceCount;
  const hasFace = Number.isInteger(faceIndex) && faceIndex >= 0 && faceIndex < stepCount;
  return hasFace && Array.isArray(flaggedIndices);
}

function parseDrafts(data, reportInvalid) {
  const entries = Object.entries(parseMap(data, isValidDraft, reportInvalid));
  return Object.fromEntries(entries.map(([puzzleId, draft]) => [puzzleId, completeDraft(draft)]));
}

function setDraft(entry, draft) {
  const { puzzleId } = draft.state;
  const drafts = { ...entry.drafts, [puzzleId]: completeDraft(draft) };
  return { ...entry, lastPuzzleId: puzzleId, drafts };
}

/** Adds the state that `nextState` replaces to `earlierStates`, unless it is blank or a duplicate. */
function archiveState(entry, nextState) {
  const { puzzleId } = nextState;
  const replacedState = entry.drafts[puzzleId]?.state;
  const states = [replacedState, ...(entry.earlierStates[puzzleId] ?? [])]
    .filter((state) => state && hasEdits(state) && !isSameState(state, nextState))
    .filter((state, index, all) => all.findIndex((other) => isSameState(other, state)) === index)
    .slice(0, MAX_EARLIER_STATE_COUNT);
  return { ...entry, earlierStates: { ...entry.earlierStates, [puzzleId]: states } };
}

/**
 * `{ lastPuzzleId, drafts, earlierStates }`. By puzzle id, `drafts` holds the current entry, and
 * `earlierStates` the states of the latest entries that were cleared or replaced, newest first.
 */
export const entryDocument = {
  key: 'entry',
  migrations: [],

  parse: (data, reportInvalid) => ({
    lastPuzzleId: findPuzzle(data?.lastPuzzleId)?.id ?? null,
    drafts: parseDrafts(data?.drafts, reportInvalid),
    earlierStates: parseMap(data?.earlierStates, isValidStateList, reportInvalid),
  }),

  merge(current, imported) {
    const editedEntries = Object.entries(current.drafts).filter(([, { state }]) => hasEdits(state));
    return {
      lastPuzzleId: current.lastPuzzleId ?? imported.lastPuzzleId,
      drafts: { ...imported.drafts, ...Object.fromEntries(editedEntries) },
      earlierStates: { ...imported.earlierStates, ...current.earlierStates },
    };
  },

  createActions: (updateValue) => ({
    setLastPuzzleId: (lastPuzzleId) =>
      updateValue((entry) =>
        entry.lastPuzzleId === lastPuzzleId ? entry : { ...entry, lastPuzzleId },
      ),

    /** Starts a new entry and archives the one that it replaces. Only `draft.state` is required. */
    saveDraft: (draft) => updateValue((entry) => setDraft(archiveState(entry, draft.state), draft)),

    /** Stores a change to the current entry. */
    saveDraftEdit: (draft) => updateValue((entry) => setDraft(entry, draft)),
  }),
};
