import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAppStore } from '../../store/useAppStore';
import { SCAN_PUZZLE_ID } from './scanSteps';

/**
 * Owns the ways out of the scan. While `hasCapturedFaces`, an exit waits for `confirmExit` or
 * `cancelExit`, except `finishScan(draft)`, which keeps the faces.
 */
export function useScanExit(method, hasCapturedFaces) {
  const navigation = useNavigation();
  const saveDraft = useAppStore((store) => store.saveDraft);
  const [pendingAction, setPendingAction] = useState(null);
  const isSavedRef = useRef(false);

  usePreventRemove(hasCapturedFaces, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  // `popTo` returns to the Input that opened the scan, or replaces the scan with a new one.
  const openInput = () => navigation.popTo('Input', { puzzleId: SCAN_PUZZLE_ID, method });

  return {
    isExitPending: pendingAction !== null,
    openInput,
    cancelExit: () => setPendingAction(null),
    confirmExit() {
      setPendingAction(null);
      navigation.dispatch(pendingAction);
    },
    finishScan(draft) {
      if (isSavedRef.current) return;
      saveDraft(draft);
      isSavedRef.current = true;
      setPendingAction(null);
      openInput();
    },
  };
}
