import { createScramble } from '../createScramble';
import { createJob } from '../search/job';
import {
  getLoadedTables,
  getTables,
  hasTables,
  pinTableSets,
  storeTables,
} from '../search/tableStore';
import { solvePuzzle, solvePuzzleWithoutTables } from '../solvePuzzle';
import { getScrambleTableSets, listSolvers } from '../solverRegistry';
import { allocateTables, countChunks, createLayout, readChunk, writeChunk } from './tableChunks';

const PROGRESS_INTERVAL_MS = 100;

// The tables that `importChunk` is filling.
let importedTables = null;

const TASK_HANDLERS = {
  solve: ({ request }, options) => solvePuzzle(request, options),
  solveWithoutTables: ({ request }, options) => solvePuzzleWithoutTables(request, options),
  scramble: ({ request }, options) => createScramble(request, options),
  describeSolvers: () => listSolvers().map(describeSolver),

  /** Pins the sets, and returns the index of the first that is not in memory, or -1. */
  pinTables({ tableSetIds }) {
    const tableSets = tableSetIds.map(findTableSet);
    pinTableSets(tableSets);
    return tableSets.findIndex((tableSet) => !hasTables(tableSet));
  },
  buildTables({ tableSetId }, options) {
    getTables(findTableSet(tableSetId), createJob(options));
  },

  /** Returns null if the set has been released since it was built. */
  startExport({ tableSetId }) {
    const tables = getLoadedTables(findTableSet(tableSetId));
    return tables && { layout: createLayout(tables), chunkCount: countChunks(tables) };
  },
  exportChunk({ tableSetId, chunkIndex }) {
    return readChunk(getLoadedTables(findTableSet(tableSetId)), chunkIndex);
  },

  /** Returns the number of chunks to import. */
  startImport({ layout }) {
    importedTables = allocateTables(layout);
    return countChunks(importedTables);
  },
  importChunk({ chunkIndex, chunk }) {
    writeChunk(importedTables, chunkIndex, chunk);
  },
  commitImport({ tableSetId }) {
    storeTables(findTableSet(tableSetId), importedTables);
    importedTables = null;
  },
  abortImport() {
    importedTables = null;
  },
};

/** The worker's entry point: runs `task`, which is `{ type, ...parameters }`, synchronously. */
export function runTask(task, { isCancelled, reportProgress }) {
  return TASK_HANDLERS[task.type](task, {
    isCancelled,
    reportProgress: throttleProgress(reportProgress),
  });
}

function throttleProgress(reportProgress) {
  let nextReportMs = 0;
  return (fraction) => {
    const nowMs = Date.now();
    if (nowMs < nextReportMs) return;
    nextReportMs = nowMs + PROGRESS_INTERVAL_MS;
    reportProgress(fraction);
  };
}

/** Returns the fields of `solver` that can cross to the main runtime. */
function describeSolver(solver) {
  const describeTableSet = ({ id, version }) => ({ id, version });
  return {
    puzzleId: solver.puzzleId,
    method: solver.method,
    canSolveWithoutTables: Boolean(solver.solveWithoutTables),
    tableSets: solver.tableSets.map(describeTableSet),
    optionalTableSets: (solver.optionalTableSets ?? []).map(describeTableSet),
    scrambleTableSets: getScrambleTableSets(solver).map(describeTableSet),
  };
}

function findTableSet(tableSetId) {
  return listSolvers()
    .flatMap((solver) => [solver.tableSets, solver.optionalTableSets, solver.scrambleTableSets])
    .flat()
    .find((tableSet) => tableSet?.id === tableSetId);
}
