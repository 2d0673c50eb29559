/**
 * The lookup tables in this runtime's memory.
 *
 * A table set is `{ id, version, build(job) }`. `build` returns a flat object of typed arrays, which
 * is what the table cache saves. Increment `version` whenever the contents change. Keep no reference
 * to the tables between jobs: it would prevent their release.
 */

/** A set's size is known only once it exists, so memory peaks at this budget plus one set. */
export const TABLE_BUDGET_BYTES = 60e6;

// Iteration order is least recently used first.
const tablesById = new Map();
let pinnedIds = new Set();

/** Returns the tables of `tableSet`, building them if they are not in memory. */
export function getTables(tableSet, job) {
  if (!hasTables(tableSet)) storeTables(tableSet, tableSet.build(job));
  return getLoadedTables(tableSet);
}

/** Returns the tables of `tableSet`, or null if they are not in memory. */
export function getLoadedTables(tableSet) {
  const tables = tablesById.get(tableSet.id);
  if (!tables) return null;
  markUsed(tableSet.id, tables);
  return tables;
}

export function hasTables(tableSet) {
  return tablesById.has(tableSet.id);
}

/** Adds `tables`, then releases the least recently used unpinned sets that exceed the budget. */
export function storeTables(tableSet, tables) {
  markUsed(tableSet.id, tables);
  for (const id of [...tablesById.keys()]) {
    if (getLoadedByteCount() <= TABLE_BUDGET_BYTES) return;
    if (!pinnedIds.has(id)) tablesById.delete(id);
  }
}

/** Starts a job: until the next call, `tableSets` and every set that is read stay in memory. */
export function pinTableSets(tableSets) {
  pinnedIds = new Set(tableSets.map(({ id }) => id));
}

export function getLoadedByteCount() {
  return [...tablesById.values()]
    .flatMap((tables) => Object.values(tables))
    .reduce((byteCount, table) => byteCount + table.byteLength, 0);
}

function markUsed(id, tables) {
  tablesById.delete(id);
  tablesById.set(id, tables);
  pinnedIds.add(id);
}
