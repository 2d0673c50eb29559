/**
 * The lookup tables in this runtime's memory.
 *
 * A table set is `{ id, version, build(job) }`. `build` returns a flat object of typed arrays, which
 * is what the table cache saves. Increment `version` whenever the contents change.
 */
const tablesById = new Map();

/** Returns the tables of `tableSet`, building them if they are not in memory. */
export function getTables(tableSet, job) {
  if (!tablesById.has(tableSet.id)) tablesById.set(tableSet.id, tableSet.build(job));
  return tablesById.get(tableSet.id);
}

/** Returns the tables of `tableSet`, or null if they are not in memory. */
export function getLoadedTables(tableSet) {
  return tablesById.get(tableSet.id) ?? null;
}
