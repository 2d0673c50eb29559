import { parseMap } from '../storedFormat';

const MARKS = ['learning', 'learned'];

/** `{ [caseId]: 'learning' | 'learned' }`. An unmarked case is absent. */
export const algMarksDocument = {
  key: 'algMarks',
  migrations: [],

  parse: (data, reportInvalid) => parseMap(data, (mark) => MARKS.includes(mark), reportInvalid),

  merge: (current, imported) => ({ ...imported, ...current }),

  createActions: (updateValue) => ({
    setCaseMark: (caseId, mark) =>
      updateValue(({ [caseId]: previousMark, ...algMarks }) =>
        mark ? { ...algMarks, [caseId]: mark } : algMarks,
      ),
  }),
};
