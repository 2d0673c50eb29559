import { FACE_MOVES, getMoveCube } from '../cube/cubeMoves';
import { buildConjugationTable } from '../search/conjugationTable';
import { buildPermutationMoveTable } from '../search/moveTable';
import { invertPermutation } from '../search/orbit';
import { buildPruningTable } from '../search/pruningTable';
import { getTables } from '../search/tableStore';
import { buildPerimeter } from './perimeter';
import { FIRST_SLICE_EDGE } from './phase1Tables';
import { buildClassTables, listMoveImages } from './symmetryTables';

export const PHASE_2_RADIUS = 8;
export const EXTENDED_PHASE_2_RADIUS = 9;

/** The moves that keep phase 1 solved: every turn of U and D, and half turns of the other faces. */
export const PHASE_2_MOVES = FACE_MOVES.filter(({ name }) => /^[UD]|2$/.test(name));

const EDGE_RANK_BIT_COUNT = 16;
const PERIMETER_START_FRACTION = 0.6;

/** Returns, for each of `moves`, the slot to which it sends the piece in each slot of the orbit. */
export function listTargetSlots(moves, orbitName) {
  return moves.map(({ name }) => invertPermutation(getMoveCube(name)[orbitName].permutation));
}

/**
 * The primary, secondary and tertiary coordinates are the permutation ranks of the slots of the
 * corners, of the U and D edges, and of the slice edges.
 */
function buildPhase2Tables(job) {
  const edgeTargets = listTargetSlots(PHASE_2_MOVES, 'edges');
  const cornerMoves = buildPermutationMoveTable(listTargetSlots(PHASE_2_MOVES, 'corners'), job);
  const edgeMoves = buildPermutationMoveTable(
    edgeTargets.map((slots) => slots.slice(0, FIRST_SLICE_EDGE)),
    job,
  );
  const sliceMoves = buildPermutationMoveTable(
    edgeTargets.map((slots) => slots.slice(FIRST_SLICE_EDGE)),
    job,
  );
  const moveImages = listMoveImages(PHASE_2_MOVES);
  const sliceImages = buildConjugationTable(sliceMoves, moveImages, job);
  const tables = {
    primaryMoves: cornerMoves,
    secondaryMoves: edgeMoves,
    tertiaryMoves: sliceMoves,
    ...buildClassTables(buildConjugationTable(cornerMoves, moveImages, job), job),
    secondaryKeys: buildConjugationTable(edgeMoves, moveImages, job),
    tertiaryKeys: Int32Array.from(sliceImages, (slice) => slice << EDGE_RANK_BIT_COUNT),
  };
  const cornerDistances = buildPruningTable(
    { moveTables: [cornerMoves], moveCount: PHASE_2_MOVES.length, goalIndices: [0] },
    job.createSubjob(0, PERIMETER_START_FRACTION),
  );
  const perimeter = buildPerimeter(
    { tables, moves: PHASE_2_MOVES, radius: PHASE_2_RADIUS },
    job.createSubjob(PERIMETER_START_FRACTION, 1),
  );
  return { ...tables, ...perimeter, cornerDistances };
}

export const PHASE_2_TABLE_SET = { id: 'two-phase-2', version: 1, build: buildPhase2Tables };

function buildExtendedPerimeter(job) {
  const tables = getTables(PHASE_2_TABLE_SET, job.createSubjob(0, 0));
  return buildPerimeter({ tables, moves: PHASE_2_MOVES, radius: EXTENDED_PHASE_2_RADIUS }, job);
}

/** A perimeter one move deeper, which speeds up the search when it is in memory. */
export const EXTENDED_PERIMETER_TABLE_SET = {
  id: 'two-phase-2-extended',
  // The hashes come from the phase 2 tables, so the two sets expire together.
  version: PHASE_2_TABLE_SET.version,
  build: buildExtendedPerimeter,
};
