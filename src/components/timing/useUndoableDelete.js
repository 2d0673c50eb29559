import { useState } from 'react';
import { useAppStoreApi } from '../../store/useAppStore';
import { formatEntry } from '../../times/results';

/** Returns `deleteEntry(entry)`, and the props of a Notice that offers Undo, or null. */
export function useUndoableDelete() {
  const store = useAppStoreApi();
  const [deletedEntry, setDeletedEntry] = useState(null);
  const dismissUndo = () => setDeletedEntry(null);

  function deleteEntry(entry) {
    store.getState().deleteTime(entry.id);
    setDeletedEntry(entry);
  }

  function undoDelete() {
    store.getState().restoreTime(deletedEntry);
    dismissUndo();
  }

  const undoNotice = deletedEntry && {
    tone: 'neutral',
    message: `Deleted ${formatEntry(deletedEntry)}`,
    actionLabel: 'Undo',
    onAction: undoDelete,
    onDismiss: dismissUndo,
  };
  return { deleteEntry, dismissUndo, undoNotice };
}
