import { memoizeFunction } from '../../puzzles/memoizeFunction';
import { searchIdaStar } from './idaStar';
import { buildSuccessorLists, listMoves } from './moves';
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
 * - `createModel()`: returns `{ solvedState, turns, goalStates? }` as for `buildMoveTable`. It runs on
 *   first use. `goalStates` defaults to the solved state alone, and each must be reachable from it.
 * - `coordinates`: `{ [name]: { size, encode(state) } }`, which together identify a state. `encode`
 *   returns any number, and moves reach at most `size` different ones.
 * - `pruningGroups`: lists of one or two coordinate names, one list per pruning table
 * - `maxLength`: the greatest distance of any solvable state
 */
export function createCoordinateSearch(definition) {
  const { id, version, createModel, coordinates, pruningGroups, maxLength } = definition;
  const names = Object.keys(coordinates);
  const encodingTableKeys = names.map((name) => `encodings:${name}`);
  const moveTableKeys = names.map((name) => `moves:${name}`);
  const groups = pruningGroups.map((group) => ({
    key: `distances:${group.join('+')}`,
    coordinateIndices: group.map((name) => names.indexOf(name)),
  }));

  const encodeState = (state) => names.map((name) => coordinates[name].encode(state));

  /** Holds no tables, which would prevent their release. */
  const getSearchPlan = memoizeFunction(() => {
    const model = createModel();
    const { solvedState, turns, goalStates = [solvedState] } = model;
    const moves = listMoves(turns);
    const successorLists = buildSuccessorLists(moves);
    return { model, moves, successorLists, goalEncodings: goalStates.map(encodeState) };
  });

  /** Returns the value of each coordinate, or -1 where no moves reach its encoding. */
  function getValues(encodings, tables) {
    return encodings.map((encoding, index) => tables[encodingTableKeys[index]].indexOf(encoding));
  }

  function getPruningIndex(coordinateIndices, values) {
    return coordinateIndices.reduce(
      (pruningIndex, index) => pruningIndex * coordinates[names[index]].size + values[index],
      0,
    );
  }

  function buildTables(job) {
    const { model, moves, goalEncodings } = getSearchPlan();
    const tables = {};
    const moveTableJob = job.createSubjob(0, MOVE_TABLES_END_FRACTION);
    names.forEach((name, index) => {
      const { encodings, moveTable } = buildDenseMoveTable(coordinates[name], model, job);
      tables[encodingTableKeys[index]] = encodings;
      tables[moveTableKeys[index]] = moveTable;
      moveTableJob.reportProgress((index + 1) / names.length);
    });
    const goals = goalEncodings.map((encodings) => getValues(encodings, tables));
    const pruningJob = job.createSubjob(MOVE_TABLES_END_FRACTION, 1);
    groups.forEach(({ key, coordinateIndices }, groupIndex) => {
      tables[key] = buildPruningTable(
        {
          moveTables: coordinateIndices.map((index) => tables[moveTableKeys[index]]),
          moveCount: moves.length,
          goalIndices: goals.map((values) => getPruningIndex(coordinateIndices, values)),
        },
        createStepJob(pruningJob, groupIndex, groups.length),
      );
    });
    return tables;
  }

  const tableSet = { id, version, build: buildTables };

  function findMoves(state, job) {
    const { moves, successorLists, goalEncodings } = getSearchPlan();
    const tables = getTables(tableSet, job);
    const start = getValues(encodeState(state), tables);
    if (start.includes(-1)) return null;
    const problem = {
      successorLists,
      moveTables: moveTableKeys.map((key) => tables[key]),
      heuristics: groups.map(({ key, coordinateIndices }) => ({
        distances: tables[key],
        coordinateIndices,
      })),
      start,
      goals: goalEncodings.map((encodings) => getValues(encodings, tables)),
      maxLength,
    };
    return searchIdaStar(problem, job)?.map((moveIndex) => moves[moveIndex].name) ?? null;
  }

  return { tableSet, findMoves };
}
