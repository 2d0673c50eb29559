import KILOMINX from '../../data/puzzles/kilominx.json';
import MEGAMINX from '../../data/puzzles/megaminx.json';
import { createPuzzle } from '../createPuzzle';
import { EPSILON } from '../geometry/vector';
import { createMinxNotation, getTurningFace } from '../notation/minxNotation';
import { checkCornerTwist, checkEdgeFlip, createParityInvariant } from '../validation/invariants';

// A face turn is a 5-cycle of each kind of piece, so unlike on a cube each kind is even by itself.
const checkCornerParity = createParityInvariant(({ kind }) => kind === 'corner');
const checkEdgeParity = createParityInvariant(({ kind }) => kind === 'edge');

function createDodecahedron(definition, invariants) {
  const puzzle = createPuzzle(definition, { createNotation: createMinxNotation, invariants });
  return { ...puzzle, getTurningFace: (move) => getTurningFace(puzzle.geometry, move) };
}

function createMegaminx(definition) {
  const invariants = [checkCornerTwist, checkEdgeFlip, checkCornerParity, checkEdgeParity];
  return createDodecahedron(definition, invariants);
}

/** Returns true if the entry is incomplete and has a sticker on a face next to `face`. */
function isNextToEnteredFace({ facesByCode }, { stickers }, face) {
  const neighborIndices = face.neighborCodes.flatMap((code) => facesByCode[code].stickerIndices);
  return stickers.includes(null) && neighborIndices.some((index) => stickers[index] !== null);
}

function createKilominx(definition) {
  const puzzle = createDodecahedron(definition, [checkCornerTwist, checkCornerParity]);

  /** Without centers, the colors already entered around a face identify it best. */
  function describeHold(state, palette, faceCode) {
    const face = puzzle.geometry.facesByCode[faceCode];
    if (!face || !isNextToEnteredFace(puzzle.geometry, state, face)) {
      return puzzle.describeHold(state, palette, faceCode);
    }
    const hasPointUp = face.facePolygon.some(([x, y]) => Math.abs(x) < EPSILON && y < 0);
    return `${hasPointUp ? 'Point' : 'Flat edge'} up, sides matching the colour strips`;
  }

  return { ...puzzle, describeHold };
}

export const DODECAHEDRON_ENTRIES = [
  { definition: MEGAMINX, create: createMegaminx },
  { definition: KILOMINX, create: createKilominx },
];
