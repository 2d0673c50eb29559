import { searchIdaStar } from './idaStar';
import { listMoves } from './moves';
import { buildMoveTable } from './moveTable';
import { buildPruningTable } from './pruningTable';
import { getTables } from './tableStore';

const MOVE_TABLES_END_FRACTION = 0.3;

/** Returns the subjob of step `index` out of `count` equal steps. */
function createStepJob(job, index, count) {
  return job.createSubjob(index / count, (index + 1) / count);
}

/**
 * Numbers the reachable encodings of `coordinate` from 0, which keeps the tables dense. Returns the
 * `encodings` by value and the `moveTable` of those values.
 */
function buildDenseMoveTable({ size, encode }, model, job) {
  const valuesByEncoding = new Map();
  function getValue(state) {
    const encoding = encode(state);
    if (!valuesByEncoding.has(encoding)) valuesByEncoding.set(encoding, valuesByEncoding.size);
    return valuesByEncoding.get(encoding);
  }
  const moveTable = buildMoveTable({ size, encode: getValue }, model, job);
  if (valuesByEncoding.size > size) {
    throw new RangeError(`coordinate has ${valuesByEncoding.size} values, but its size is ${size}`);
  }
  // Hermes reads an iterator passed to `Float64Array.from` as empty.
  return { encodings: new Float64Array([...valuesByEncoding.keys()]), moveTable };
}

/**
 * Returns `{ tableSet, findMoves(state, job) }` for a puzzle that is small enough to solve optimally.
 * `findMoves` returns the move names of a shortest solution, or null if there is none.
 *
 * - `id`, `version`: of the table set
 * - `getModel()`: returns `{ solvedState, turns, goalStates? }` as for `buildMoveTable`. It is called
 *   lazily. `goalStates` defaults to the solved state alone, and each must be reachable from it.
 * - `coordinates`: `{ [name]: { size, encode(state) } }`, which together identify a state. `encode`
 *   returns any number, and moves reach at most `size` different ones.
 * - `pruningGroups`: lists of one or two coordinate names, one list per pruning table
 * - `maxLength`: the greatest distance of any solvable state
 */
export function createCoordinateSearch(definition) {
  const { id, version, getModel, coordinates, pruningGroups, maxLength } = definition;
  const names = Object.keys(coordinates);
  const getMoveTableKey = (name) => `moves:${name}`;
  const getPruningTableKey = (group) => `distances:${group.join('+')}`;
  const getGoalStates = ({ solvedState, goalStates = [solvedState] }) => goalStates;
  const getEncodingTableKey = (name) => `encodings:${name}`;

  /** Returns -1 if no moves reach the encoding of `state`. */
  function getValue(name, state, tables) {
    return tables[getEncodingTableKey(name)].indexOf(coordinates[name].encode(state));
  }

  function getPruningIndex(group, state, tables) {
    return group.reduce(
      (index, name) => index * coordinates[name].size + getValue(name, state, tables),
      0,
    );
  }

  function buildTables(job) {
    const model = getModel();
    const tables = {};
    const moveTableJob = job.createSubjob(0, MOVE_TABLES_END_FRACTION);
    names.forEach((name, index) => {
      const { encodings, moveTable } = buildDenseMoveTable(coordinates[name], model, job);
      tables[getEncodingTableKey(name)] = encodings;
      tables[getMoveTableKey(name)] = moveTable;
      moveTableJob.reportProgress((index + 1) / names.length);
    });
    const pruningJob = job.createSubjob(MOVE_TABLES_END_FRACTION, 1);
    pruningGroups.forEach((group, index) => {
      tables[getPruningTableKey(group)] = buildPruningTable(
        {
          moveTables: group.map((name) => tables[getMoveTableKey(name)]),
          moveCount: listMoves(model.turns).length,
          goalIndices: getGoalStates(model).map((state) => getPruningIndex(group, state, tables)),
        },
        createStepJob(pruningJob, index, pruningGroups.length),
      );
    });
    return tables;
  }

  const tableSet = { id, version, build: buildTables };

  function findMoves(state, job) {
    const model = getModel();
    const moves = listMoves(model.turns);
    const tables = getTables(tableSet, job);
    const getValues = (item) => names.map((name) => getValue(name, item, tables));
    const start = getValues(state);
    if (start.includes(-1)) return null;
    const problem = {
      moves,
      moveTables: names.map((name) => tables[getMoveTableKey(name)]),
      heuristics: pruningGroups.map((group) => ({
        distances: tables[getPruningTableKey(group)],
        coordinateIndices: group.map((name) => names.indexOf(name)),
      })),
      start,
      goals: getGoalStates(model).map(getValues),
      maxLength,
    };
    return searchIdaStar(problem, job)?.map((moveIndex) => moves[moveIndex].name) ?? null;
  }

  return { tableSet, findMoves };
}
