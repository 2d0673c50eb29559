import { createJob } from '../job';

let store;

beforeEach(() => {
  jest.resetModules();
  store = require('../tableStore');
});

/** Returns a table set that takes `budgetShare` of the memory budget. */
function createTableSet(id, budgetShare) {
  const byteCount = store.TABLE_BUDGET_BYTES * budgetShare;
  return { id, version: 1, build: jest.fn(() => ({ depths: new Uint8Array(byteCount) })) };
}

function runJob(...tableSets) {
  store.pinTableSets(tableSets);
  for (const tableSet of tableSets) store.getTables(tableSet, createJob());
}

it('builds a set once', () => {
  const tableSet = createTableSet('small', 0.01);

  runJob(tableSet);
  runJob(tableSet);

  expect(tableSet.build).toHaveBeenCalledTimes(1);
});

it('releases the least recently used set when over the budget', () => {
  const tableSets = ['first', 'second', 'third'].map((id) => createTableSet(id, 0.4));

  for (const index of [0, 1, 0, 2]) runJob(tableSets[index]);

  expect(tableSets.map(store.hasTables)).toEqual([true, false, true]);
});

it('keeps a pinned set that the job has not read yet', () => {
  const [older, newer] = ['older', 'newer'].map((id) => createTableSet(id, 0.75));
  runJob(older);

  runJob(newer, older);

  expect(older.build).toHaveBeenCalledTimes(1);
});

it('keeps a set that the job read without declaring it', () => {
  const [optional, required] = ['optional', 'required'].map((id) => createTableSet(id, 0.75));
  runJob(optional);

  store.pinTableSets([required]);
  store.getLoadedTables(optional);
  store.getTables(required, createJob());

  expect(store.hasTables(optional)).toBe(true);
});

it('stays within the budget over a series of large puzzles', () => {
  for (let index = 0; index < 19; index++) {
    runJob(createTableSet(`puzzle-${index}`, 0.25));

    expect(store.getLoadedByteCount()).toBeLessThanOrEqual(store.TABLE_BUDGET_BYTES);
  }
});
