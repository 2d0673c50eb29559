import { CORNER_MODULUS, CORNER_NAMES, EDGE_MODULUS, EDGE_NAMES } from '../cube/cubeLayout';
import { FACE_MOVES, FACE_TURNS, getMoveCube } from '../cube/cubeMoves';
import { findMappedSlot, mapFaces } from '../cube/cubeSymmetry';
import { buildConjugationTable } from '../search/conjugationTable';
import {
  getBinomial,
  rankCombination,
  rankOrientation,
  unrankCombination,
  unrankOrientation,
} from '../search/coordinates';
import { buildMoveTable } from '../search/moveTable';
import { createSolvedOrbit, invertPermutation, multiplyOrbits } from '../search/orbit';
import { buildPerimeter } from './perimeter';
import { buildClassTables, listMoveImages, listSymmetries, SYMMETRY_COUNT } from './symmetryTables';

export const PHASE_1_RADIUS = 7;

/** The four edges of the slice between U and D come last in the slot order. */
export const FIRST_SLICE_EDGE = 8;

const EDGE_COUNT = EDGE_NAMES.length;
const SLICE_EDGE_COUNT = EDGE_COUNT - FIRST_SLICE_EDGE;
const FLIP_BIT_COUNT = EDGE_COUNT - 1;
const PERIMETER_START_FRACTION = 0.2;

// The primary, secondary and tertiary coordinates. Phase 1 ends when all three are 0.
export const TWIST = {
  size: CORNER_MODULUS ** (CORNER_NAMES.length - 1),
  encode: (corners) => rankOrientation(corners.orientation, CORNER_MODULUS),
};
export const FLIP = {
  size: EDGE_MODULUS ** FLIP_BIT_COUNT,
  encode: (edges) => rankOrientation(edges.orientation, EDGE_MODULUS),
};
export const SLICE = {
  size: getBinomial(EDGE_COUNT, SLICE_EDGE_COUNT),
  encode: (edges) => rankCombination(edges.permutation.map((edge) => edge >= FIRST_SLICE_EDGE)),
};

function createOrbitModel(orbitName, pieceCount, modulus) {
  const turns = FACE_TURNS.map((turn) => {
    const moveOrbit = getMoveCube(turn.names[0])[orbitName];
    return { ...turn, apply: (orbit) => multiplyOrbits(orbit, moveOrbit, modulus) };
  });
  return { solvedState: createSolvedOrbit(pieceCount), turns };
}

/** Moves each edge's flip to the image of its slot. `buildSliceKeys` supplies the correction. */
function buildFlipKeys() {
  const keys = new Int32Array(FLIP.size * SYMMETRY_COUNT);
  listSymmetries().forEach((symmetry, symmetryIndex) => {
    const targetSlots = EDGE_NAMES.map((name) => findMappedSlot(name, EDGE_NAMES, symmetry));
    const sourceSlots = invertPermutation(targetSlots);
    // The map is linear under XOR, so the images of the single bits determine all others.
    for (let bit = 1; bit < FLIP.size; bit *= 2) {
      const orientation = unrankOrientation(bit, EDGE_COUNT, EDGE_MODULUS);
      const bitImage = FLIP.encode({ orientation: sourceSlots.map((slot) => orientation[slot]) });
      for (let flip = 0; flip < bit; flip++) {
        keys[(bit + flip) * SYMMETRY_COUNT + symmetryIndex] =
          bitImage ^ keys[flip * SYMMETRY_COUNT + symmetryIndex];
      }
    }
  });
  return keys;
}

/**
 * Each key is the image of the slice coordinate, followed by a correction to the image of the flip.
 * Flip is measured against the F-B axis, so a symmetry that exchanges it with the R-L axis also
 * flips each slice edge outside the slice and each other edge inside it.
 */
function buildSliceKeys(sliceImages) {
  const exchangesAxes = listSymmetries().map((symmetry) => 'RL'.includes(mapFaces('F', symmetry)));
  const flipCorrections = Array.from({ length: SLICE.size }, (_, slice) => {
    const orientation = unrankCombination(slice, EDGE_COUNT, SLICE_EDGE_COUNT).map(
      (hasSliceEdge, slot) => Number(hasSliceEdge !== slot >= FIRST_SLICE_EDGE),
    );
    return FLIP.encode({ orientation });
  });
  return Int32Array.from(sliceImages, (slice, index) => {
    const flipCorrection = exchangesAxes[index % SYMMETRY_COUNT] ? flipCorrections[slice] : 0;
    return (slice << FLIP_BIT_COUNT) | flipCorrection;
  });
}

function buildPhase1Tables(job) {
  const cornerModel = createOrbitModel('corners', CORNER_NAMES.length, CORNER_MODULUS);
  const edgeModel = createOrbitModel('edges', EDGE_COUNT, EDGE_MODULUS);
  const moveImages = listMoveImages(FACE_MOVES);
  const twistMoves = buildMoveTable(TWIST, cornerModel, job);
  const sliceMoves = buildMoveTable(SLICE, edgeModel, job);
  const tables = {
    primaryMoves: twistMoves,
    secondaryMoves: buildMoveTable(FLIP, edgeModel, job),
    tertiaryMoves: sliceMoves,
    secondaryKeys: buildFlipKeys(),
    ...buildClassTables(buildConjugationTable(twistMoves, moveImages, job), job),
    tertiaryKeys: buildSliceKeys(buildConjugationTable(sliceMoves, moveImages, job)),
  };
  const perimeter = buildPerimeter(
    { tables, moves: FACE_MOVES, radius: PHASE_1_RADIUS },
    job.createSubjob(PERIMETER_START_FRACTION, 1),
  );
  return { ...tables, ...perimeter };
}

export const PHASE_1_TABLE_SET = { id: 'two-phase-1', version: 1, build: buildPhase1Tables };
