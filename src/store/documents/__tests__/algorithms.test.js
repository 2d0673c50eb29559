import { algMarksDocument } from '../algMarks';
import { algPrefsDocument } from '../algPrefs';
import { trainerDocument } from '../trainer';

const createRecord = (ms) => ({ bestMs: ms, attemptCount: 1, recentMs: [ms] });

describe.each([
  {
    definition: algPrefsDocument,
    current: { OLL1: 0 },
    imported: { OLL1: 1, OLL2: 2 },
    expected: { OLL1: 0, OLL2: 2 },
  },
  {
    definition: algMarksDocument,
    current: { OLL1: 'learning' },
    imported: { OLL1: 'learned', OLL2: 'learned' },
    expected: { OLL1: 'learning', OLL2: 'learned' },
  },
  {
    definition: trainerDocument,
    current: { caseIds: ['OLL1'], records: { OLL1: createRecord(3000) } },
    imported: { caseIds: ['OLL2'], records: { OLL1: createRecord(900), OLL2: createRecord(800) } },
    expected: { caseIds: ['OLL1'], records: { OLL1: createRecord(3000), OLL2: createRecord(800) } },
  },
])('merge of $definition.key', ({ definition, current, imported, expected }) => {
  it('adds what is missing and replaces nothing', () => {
    expect(definition.merge(current, imported)).toEqual(expected);
  });

  it('changes nothing when repeated', () => {
    expect(definition.merge(expected, imported)).toEqual(expected);
  });

  it('restores everything into the defaults', () => {
    expect(definition.merge(definition.parse(undefined), imported)).toEqual(imported);
  });
});

describe('the trainer document', () => {
  it('keeps the best of all attempts and the latest five times', () => {
    let trainer = trainerDocument.parse(undefined);
    const { addCaseAttempt } = trainerDocument.createActions((computeValue) => {
      trainer = computeValue(trainer);
    });

    [1000, 2000, 3000, 4000, 5000, 6000].forEach((ms) => addCaseAttempt('OLL1', ms));

    expect(trainer.records.OLL1).toEqual({
      bestMs: 1000,
      attemptCount: 6,
      recentMs: [2000, 3000, 4000, 5000, 6000],
    });
  });

  it('discards and reports an invalid record', () => {
    const reportInvalid = jest.fn();
    const records = { OLL1: createRecord(1000), OLL2: createRecord('fast'), OLL3: null };

    expect(trainerDocument.parse({ records }, reportInvalid).records).toEqual({
      OLL1: records.OLL1,
    });
    expect(reportInvalid).toHaveBeenCalled();
  });
});
