import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { getPuzzle } from '../../puzzles/catalog';
import { useAppStore } from '../../store/useAppStore';
import { createCompleteDraft, createPartialDraft } from './scanDraft';
import { SCAN_PUZZLE_ID } from './scanSteps';

/** Returns the ways from the scan to colour entry. `method` is passed on to it. */
export function useScanExit(method, palette) {
  const navigation = useNavigation();
  const saveDraft = useAppStore((store) => store.saveDraft);
  const saveScanFaces = useAppStore((store) => store.saveScanFaces);
  const [completeFaces, setCompleteFaces] = useState(null);

  function openInput() {
    // `popTo` returns to the Input that opened the scan, or replaces the scan with a new one.
    navigation.popTo('Input', { puzzleId: SCAN_PUZZLE_ID, method });
  }

  // An unsolvable result keeps its faces, so that one of them can be retaken.
  const saveCompleteScan = useEffectEvent(() => {
    const draft = createCompleteDraft(completeFaces, palette);
    const isSolvable = getPuzzle(SCAN_PUZZLE_ID).validateState(draft.state).length === 0;
    saveDraft(draft);
    saveScanFaces(isSolvable ? [] : completeFaces);
    openInput();
  });

  // Classifying a misread cube blocks the thread, so it starts after `isFinishing` has rendered.
  useEffect(() => {
    if (!completeFaces) return undefined;
    const timeoutId = setTimeout(() => saveCompleteScan());
    return () => clearTimeout(timeoutId);
  }, [completeFaces]);

  return {
    isFinishing: completeFaces !== null,
    openInput,
    finishScan: setCompleteFaces,

    typeRemainingFaces(faces) {
      saveDraft(createPartialDraft(faces));
      saveScanFaces([]);
      openInput();
    },

    discardScan() {
      saveScanFaces([]);
      openInput();
    },
  };
}
