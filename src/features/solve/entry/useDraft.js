import { useMemo, useState } from 'react';
import { createDraft, hasEdits, isSameState } from '../../../store/documents/entry';
import { useAppStore, useAppStoreApi } from '../../../store/useAppStore';

/** The undo stack applies only to the state it led to: another screen may replace the draft. */
function getUndoStack(history, state) {
  return history.state === state ? history.undoStack : [];
}

/** Returns the stored draft of `puzzle` and the actions that change it. */
export function useDraft(puzzle) {
  const store = useAppStoreApi();
  const emptyDraft = useMemo(() => createDraft(puzzle.createEntryState()), [puzzle]);
  const draft = useAppStore(({ entry }) => entry.drafts[puzzle.id]) ?? emptyDraft;
  const earlierStates = useAppStore(({ entry }) => entry.earlierStates[puzzle.id]) ?? [];
  const [history, setHistory] = useState({ state: null, undoStack: [] });
  const undoStack = getUndoStack(history, draft.state);
  const { saveDraft, saveDraftEdit } = store.getState();

  // Gesture callbacks can run twice between renders, so actions read the store, not `draft`.
  function readDraft() {
    return store.getState().entry.drafts[puzzle.id] ?? emptyDraft;
  }

  function pushUndoStep(nextState) {
    const previousDraft = readDraft();
    setHistory((previousHistory) => ({
      state: nextState,
      undoStack: [...getUndoStack(previousHistory, previousDraft.state), previousDraft],
    }));
  }

  /** Starts a new entry at `state`, as one undo step. */
  function replaceState(state) {
    pushUndoStep(state);
    saveDraft({ state });
  }

  /** Applies `computeState` as one undo step, and removes the flags of `editedIndices`. */
  function editState(computeState, editedIndices = []) {
    const previousDraft = readDraft();
    const state = computeState(previousDraft.state);
    const flaggedIndices = previousDraft.flaggedIndices.filter(
      (index) => !editedIndices.includes(index),
    );
    const hasSameFlags = flaggedIndices.length === previousDraft.flaggedIndices.length;
    if (hasSameFlags && isSameState(state, previousDraft.state)) return;
    pushUndoStep(state);
    saveDraftEdit({ ...previousDraft, state, flaggedIndices, isSubmitted: false });
  }

  function undoEdit() {
    const previousDraft = undoStack.at(-1);
    setHistory({ state: previousDraft.state, undoStack: undoStack.slice(0, -1) });
    saveDraftEdit(previousDraft);
  }

  return {
    draft,
    earlierStates: earlierStates.filter((state) => !isSameState(state, draft.state)),
    canUndo: undoStack.length > 0,
    canClear: hasEdits(draft.state),
    editState,
    replaceState,
    undoEdit,
    /** Changes the draft's other fields, without an undo step. */
    updateDraft: (changes) => saveDraftEdit({ ...readDraft(), ...changes }),
  };
}
