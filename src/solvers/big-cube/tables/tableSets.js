import { getLoadedTables } from '../../search/tableStore';

// The table store holds flat objects of typed arrays, so a coordinate's arrays get dotted names.
const NAME_SEPARATOR = '.';

/**
 * Returns a table set (see search/tableStore.js). `createBuilders()` returns, by table name,
 * functions `(job, earlierTables)` that each return a typed array or a coordinate. They run in order.
 */
export function defineTableSet({ id, version, createBuilders }) {
  function buildTables(job) {
    const builders = Object.entries(createBuilders());
    const tables = {};
    builders.forEach(([name, buildTable], index) => {
      const subjob = job.createSubjob(index / builders.length, (index + 1) / builders.length);
      tables[name] = buildTable(subjob, tables);
      subjob.reportProgress(1);
    });
    return Object.fromEntries(Object.entries(tables).flatMap(flattenTable));
  }
  return { id: `big-cube-${id}`, version, build: buildTables };
}

function flattenTable([name, table]) {
  if (ArrayBuffer.isView(table)) return [[name, table]];
  return Object.entries(table).map(([field, array]) => [name + NAME_SEPARATOR + field, array]);
}

/** Returns the tables of a loaded `tableSet` in the form in which its builders returned them. */
export function readTables(tableSet) {
  const tables = {};
  for (const [flatName, array] of Object.entries(getLoadedTables(tableSet))) {
    const [name, field] = flatName.split(NAME_SEPARATOR);
    tables[name] = field ? { ...tables[name], [field]: array } : array;
  }
  return tables;
}
