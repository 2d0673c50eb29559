import { isPlainObject, parseList, parseMap } from '../storedFormat';

const RECENT_ATTEMPT_COUNT = 5;

const isDuration = (ms) => Number.isFinite(ms) && ms >= 0;

function isValidRecord(record) {
  return (
    isDuration(record?.bestMs) &&
    Number.isInteger(record.attemptCount) &&
    Array.isArray(record.recentMs) &&
    record.recentMs.length > 0 &&
    record.recentMs.every(isDuration)
  );
}

function addAttempt(record, ms) {
  const { bestMs, attemptCount, recentMs } = record ?? {
    bestMs: ms,
    attemptCount: 0,
    recentMs: [],
  };
  return {
    bestMs: Math.min(bestMs, ms),
    attemptCount: attemptCount + 1,
    recentMs: [...recentMs, ms].slice(-RECENT_ATTEMPT_COUNT),
  };
}

function replaceRecord(trainer, caseId, record) {
  const { [caseId]: previousRecord, ...records } = trainer.records;
  return { ...trainer, records: record ? { ...records, [caseId]: record } : records };
}

/**
 * `{ caseIds, records }`: the cases selected for training, and
 * `{ [caseId]: { bestMs, attemptCount, recentMs } }` with `recentMs` oldest first.
 */
export const trainerDocument = {
  key: 'trainer',
  migrations: [],

  parse(data, reportInvalid) {
    if (data !== undefined && !isPlainObject(data)) reportInvalid();
    return {
      caseIds: parseList(data?.caseIds, (caseId) => typeof caseId === 'string', reportInvalid),
      records: parseMap(data?.records, isValidRecord, reportInvalid),
    };
  },

  merge: (current, imported) => ({
    caseIds: current.caseIds.length > 0 ? current.caseIds : imported.caseIds,
    records: { ...imported.records, ...current.records },
  }),

  createActions: (updateValue) => ({
    selectTrainerCases: (caseIds) => updateValue((trainer) => ({ ...trainer, caseIds })),

    addCaseAttempt: (caseId, ms) =>
      updateValue((trainer) =>
        replaceRecord(trainer, caseId, addAttempt(trainer.records[caseId], ms)),
      ),

    /** An undefined `record` removes the case's times. */
    setCaseRecord: (caseId, record) =>
      updateValue((trainer) => replaceRecord(trainer, caseId, record)),
  }),
};
