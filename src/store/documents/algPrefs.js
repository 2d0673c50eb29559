import { parseMap } from '../storedFormat';

/** `{ [caseId]: variantIndex }`: the preferred algorithm of each OLL and PLL case. */
export const algPrefsDocument = {
  key: 'algPrefs',
  migrations: [],

  parse: (data, reportInvalid) =>
    parseMap(data, (index) => Number.isInteger(index) && index >= 0, reportInvalid),

  merge: (current, imported) => ({ ...imported, ...current }),

  createActions: (updateValue) => ({
    setPreferredVariant: (caseId, variantIndex) =>
      updateValue((algPrefs) => ({ ...algPrefs, [caseId]: variantIndex })),
  }),
};
