import { isPlainObject, parseMap } from '../storedFormat';

function isValidDraft(draft, puzzleId) {
  return isPlainObject(draft) && draft.state?.puzzleId === puzzleId;
}

/**
 * `{ lastPuzzleId, drafts: { [puzzleId]: { state, faceIndex, flaggedIndices, notice } } }`: the
 * last-used puzzle and each puzzle's unfinished entry.
 */
export const entryDocument = {
  key: 'entry',
  migrations: [],

  parse: (data, reportInvalid) => ({
    lastPuzzleId: typeof data?.lastPuzzleId === 'string' ? data.lastPuzzleId : null,
    drafts: parseMap(data?.drafts, isValidDraft, reportInvalid),
  }),

  createActions: (updateValue) => ({
    setLastPuzzleId: (lastPuzzleId) => updateValue((entry) => ({ ...entry, lastPuzzleId })),

    /** Replaces the draft of `draft.state.puzzleId`. Only `state` is required. */
    saveDraft: (draft) =>
      updateValue(({ drafts }) => ({
        lastPuzzleId: draft.state.puzzleId,
        drafts: {
          ...drafts,
          [draft.state.puzzleId]: { faceIndex: 0, flaggedIndices: [], notice: null, ...draft },
        },
      })),

    removeDraft: (puzzleId) =>
      updateValue((entry) => {
        const { [puzzleId]: removedDraft, ...drafts } = entry.drafts;
        return { ...entry, drafts };
      }),
  }),
};
