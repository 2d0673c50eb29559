import { useNavigation } from '@react-navigation/native';
import { getPuzzle } from '../../puzzles/catalog';
import { useAppStore } from '../../store/useAppStore';
import { createCompleteDraft, createPartialDraft } from './scanDraft';
import { SCAN_PUZZLE_ID } from './scanSteps';

/** Returns the ways from the scan to colour entry. `method` is passed on to it. */
export function useScanExit(method) {
  const navigation = useNavigation();
  const saveDraft = useAppStore((store) => store.saveDraft);
  const saveScanFaces = useAppStore((store) => store.saveScanFaces);

  function openInput() {
    // `popTo` returns to the Input that opened the scan, or replaces the scan with a new one.
    navigation.popTo('Input', { puzzleId: SCAN_PUZZLE_ID, method });
  }

  return {
    openInput,

    /** An unsolvable result keeps its faces, so that one of them can be retaken. */
    finishScan(faces, palette) {
      const draft = createCompleteDraft(faces, palette);
      const isSolvable = getPuzzle(SCAN_PUZZLE_ID).validateState(draft.state).length === 0;
      saveDraft(draft);
      saveScanFaces(isSolvable ? [] : faces);
      openInput();
    },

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
