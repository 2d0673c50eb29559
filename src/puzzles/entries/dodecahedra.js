import KILOMINX from '../../data/puzzles/kilominx.json';
import MEGAMINX from '../../data/puzzles/megaminx.json';
import { createPuzzle } from '../createPuzzle';
import { createMinxNotation, getTurningFace } from '../notation/minxNotation';
import { checkCornerTwist, checkEdgeFlip, createParityInvariant } from '../validation/invariants';

// A face turn is a 5-cycle of each kind of piece, so unlike on a cube each kind is even by itself.
const checkCornerParity = createParityInvariant(({ kind }) => kind === 'corner');
const checkEdgeParity = createParityInvariant(({ kind }) => kind === 'edge');

function createDodecahedron(definition, invariants) {
  const puzzle = createPuzzle(definition, { createNotation: createMinxNotation, invariants });
  return { ...puzzle, getTurningFace: (move) => getTurningFace(puzzle.geometry, move) };
}

export const DODECAHEDRON_ENTRIES = [
  {
    definition: MEGAMINX,
    create: (definition) =>
      createDodecahedron(definition, [
        checkCornerTwist,
        checkEdgeFlip,
        checkCornerParity,
        checkEdgeParity,
      ]),
  },
  {
    definition: KILOMINX,
    create: (definition) => createDodecahedron(definition, [checkCornerTwist, checkCornerParity]),
  },
];
