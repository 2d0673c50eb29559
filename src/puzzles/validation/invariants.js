import { getSum } from '../arrays';
import { getPermutationParity } from '../geometry/permutations';
import { getKindName } from '../text';
import { joinOrbits, listStickerIndices } from './pieceModel';

// An invariant is `(orbits) => problems`, where `orbits` comes from `readOrbits`. Twist, flip and
// parity are sums that identify no piece, so each highlights every piece of the orbits it covers.

function hasOrientationError({ orientation, pieces }) {
  return getSum(orientation) % pieces[0].stickerIndices.length !== 0;
}

export function createTwistProblem({ pieces }) {
  return {
    code: 'cornerTwist',
    message:
      'One corner is twisted. Check the highlighted pieces. If they match your puzzle, twist one ' +
      'corner in place by hand and enter it again.',
    stickerIndices: listStickerIndices(pieces),
  };
}

function createFlipProblem({ pieces }) {
  return {
    code: 'edgeFlip',
    message:
      'One edge is flipped. Check the highlighted pieces. If they match your puzzle, take one edge ' +
      'out, put it back the other way round and enter it again.',
    stickerIndices: listStickerIndices(pieces),
  };
}

function createParityProblem(orbits) {
  const [{ kind }] = orbits;
  const isOneKind = orbits.every((orbit) => orbit.kind === kind);
  return {
    code: 'parity',
    message:
      `Two ${isOneKind ? getKindName(kind) : 'piece'}s are swapped. Check the highlighted pieces. ` +
      'If they match your puzzle, take two pieces of the same shape out, swap them and enter ' +
      'them again.',
    stickerIndices: orbits.flatMap(({ pieces }) => listStickerIndices(pieces)),
  };
}

/** A corner that no move turns is an orbit of its own, and may still be the twisted one. */
export function checkCornerTwist(orbits) {
  const corners = orbits.filter(({ kind }) => kind === 'corner').reduce(joinOrbits);
  return hasOrientationError(corners) ? [createTwistProblem(corners)] : [];
}

export function checkEdgeFlip(orbits) {
  return orbits
    .filter((orbit) => orbit.kind === 'edge' && hasOrientationError(orbit))
    .map(createFlipProblem);
}

function checkParity(orbits) {
  return getPermutationParity(orbits.reduce(joinOrbits).permutation) === 0
    ? []
    : [createParityProblem(orbits)];
}

/** Returns the invariant that the orbits passing `isIncluded` form an even permutation together. */
export function createParityInvariant(isIncluded) {
  return (orbits) => checkParity(orbits.filter(isIncluded));
}

/** The invariant of a puzzle whose turns are all of odd order: each orbit is even by itself. */
export function checkEvenOrbits(orbits) {
  return orbits.flatMap((orbit) => checkParity([orbit]));
}

const MIDDLE_EDGE_COUNT = 12;

/** The invariants of a cube with an odd layer count. An even cube has only `checkCornerTwist`. */
export const ODD_CUBE_INVARIANTS = [
  checkCornerTwist,
  checkEdgeFlip,
  createParityInvariant(
    ({ kind, pieces }) =>
      kind === 'corner' || (kind === 'edge' && pieces.length === MIDDLE_EDGE_COUNT),
  ),
];
