import { getSum, groupItems } from '../arrays';
import { getPermutationParity } from '../geometry/permutations';
import { EPSILON } from '../geometry/vector';
import { createTwistProblem } from './invariants';
import { joinOrbits } from './pieceModel';

// A Skewb's corners form two tetrads of four that never mix. A turn twists one corner of a tetrad
// and cycles three of the other, so the permutation of each tetrad fixes the other's total twist.

const AXIS_COUNT = 3;

/** Returns 1 for the tetrad of the top front right corner and -1 for the other. */
function getTetradSign({ pieces: [{ center }] }) {
  return Math.sign(center[0] * center[1] * center[2]);
}

/** Returns 0, 1 or 2 for the x, y or z axis of the face that two corners of a tetrad share. */
function getSharedAxis(first, second) {
  return first.center.findIndex((value, axis) => Math.abs(value - second.center[axis]) < EPSILON);
}

/** An even permutation of a tetrad is a rotation. Returns how far it shifts the axes x, y, z. */
function getAxisShift({ pieces, permutation }) {
  const solvedAxis = getSharedAxis(pieces[permutation[0]], pieces[permutation[1]]);
  return getSharedAxis(pieces[0], pieces[1]) - solvedAxis;
}

function hasLegalTwist(tetrad, otherTetrad) {
  const twist = getSum(tetrad.orientation);
  return (twist + getTetradSign(tetrad) * getAxisShift(otherTetrad)) % AXIS_COUNT === 0;
}

/** The invariant of the Skewb's corner twists. An odd tetrad is left to the parity invariant. */
export function checkSkewbTwist(orbits) {
  const cornerOrbits = orbits.filter(({ kind }) => kind === 'corner');
  const tetrads = [...groupItems(cornerOrbits, getTetradSign).values()].map((tetradOrbits) =>
    tetradOrbits.reduce(joinOrbits),
  );
  if (tetrads.some(({ permutation }) => getPermutationParity(permutation) === 1)) return [];
  return tetrads
    .filter((tetrad, index) => !hasLegalTwist(tetrad, tetrads[1 - index]))
    .map(createTwistProblem);
}
