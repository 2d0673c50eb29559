import { useMemo, useState } from 'react';
import { createDraft } from '../../../store/documents/entry';
import { useAppStore, useAppStoreApi } from '../../../store/useAppStore';

/** The undo stack applies only to the state it led to: another screen may replace the draft. */
function getUndoStack(history, state) {
  return history.state === state ? history.undoStack : [];
}

function isSameState(state, otherState) {
  return JSON.stringify(state) === JSON.stringify(otherState);
}

/** Returns the stored draft of `puzzle` and the actions that change it. */
export function useDraft(puzzle) {
  const store = useAppStoreApi();
  const emptyDraft = useMemo(
    () => createDraft({ ...puzzle.createEntryState(), source: 'typed' }),
    [puzzle],
  );
  const draft = useAppStore(({ entry }) => entry.drafts[puzzle.id]) ?? emptyDraft;
  const [history, setHistory] = useState({ state: null, undoStack: [] });
  const undoStack = getUndoStack(history, draft.state);
  const { saveDraft, removeDraft } = store.getState();

  // Gesture callbacks can run twice between renders, so actions read the store, not `draft`.
  function readDraft() {
    return store.getState().entry.drafts[puzzle.id] ?? emptyDraft;
  }

  function writeDraft(nextDraft) {
    if (nextDraft === emptyDraft) removeDraft(puzzle.id);
    else saveDraft(nextDraft);
  }

  function commitDraft(nextDraft) {
    const previousDraft = readDraft();
    setHistory((previousHistory) => ({
      state: nextDraft.state,
      undoStack: [...getUndoStack(previousHistory, previousDraft.state), previousDraft],
    }));
    writeDraft(nextDraft);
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
    commitDraft({ ...previousDraft, state, flaggedIndices, isSubmitted: false });
  }

  function undoEdit() {
    const previousDraft = undoStack.at(-1);
    setHistory({ state: previousDraft.state, undoStack: undoStack.slice(0, -1) });
    writeDraft(previousDraft);
  }

  return {
    draft,
    canUndo: undoStack.length > 0,
    canClear: !isSameState(draft.state, emptyDraft.state),
    editState,
    undoEdit,
    clearDraft: () => commitDraft(emptyDraft),
    /** Changes the draft's other fields, without an undo step. */
    updateDraft: (changes) => writeDraft({ ...readDraft(), ...changes }),
  };
}
