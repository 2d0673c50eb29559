import { useState } from 'react';
import { useAppStoreApi } from '../../../store/useAppStore';
import { truncateSingleMs } from '../../../times/results';

/**
 * Saves attempts, and returns the latest as `attempt`:
 * `{ lastLayerCase, ms, isBest, isDeleted, previousRecord }` or null.
 */
export function useLatestAttempt() {
  const store = useAppStoreApi();
  const [attempt, setAttempt] = useState(null);

  function saveAttempt(lastLayerCase, elapsedMs) {
    const { trainer, addCaseAttempt } = store.getState();
    const previousRecord = trainer.records[lastLayerCase.id];
    const ms = truncateSingleMs(elapsedMs);
    const isBest = previousRecord !== undefined && ms < previousRecord.bestMs;
    addCaseAttempt(lastLayerCase.id, ms);
    setAttempt({ lastLayerCase, ms, isBest, isDeleted: false, previousRecord });
  }

  function deleteAttempt() {
    store.getState().setCaseRecord(attempt.lastLayerCase.id, attempt.previousRecord);
    setAttempt({ ...attempt, isDeleted: true });
  }

  return {
    attempt,
    saveAttempt,
    deleteAttempt,
    restoreAttempt: () => saveAttempt(attempt.lastLayerCase, attempt.ms),
  };
}
