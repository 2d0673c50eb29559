import { getPermutationParity } from '../../puzzles/geometry/permutations';
import { createRandomOrbit, createSolvedOrbit, invertOrbit, multiplyOrbits } from '../search/orbit';
import { CORNER_MODULUS, CORNER_NAMES, EDGE_MODULUS, EDGE_NAMES } from './cubeLayout';

/**
 * A cube is the 3x3 as pieces relative to its centres: `{ corners, edges }`, two orbits (see
 * search/orbit.js) in the slot order of cubeLayout.js. No function modifies a cube.
 */
export function createSolvedCube() {
  return {
    corners: createSolvedOrbit(CORNER_NAMES.length),
    edges: createSolvedOrbit(EDGE_NAMES.length),
  };
}

/** Returns the result of applying `second` after `first`. */
export function multiplyCubes(first, second) {
  return {
    corners: multiplyOrbits(first.corners, second.corners, CORNER_MODULUS),
    edges: multiplyOrbits(first.edges, second.edges, EDGE_MODULUS),
  };
}

export function invertCube({ corners, edges }) {
  return {
    corners: invertOrbit(corners, CORNER_MODULUS),
    edges: invertOrbit(edges, EDGE_MODULUS),
  };
}

function isValidOrbit({ permutation, orientation }, modulus) {
  const orientationSum = orientation.reduce((sum, value) => sum + value);
  return new Set(permutation).size === permutation.length && orientationSum % modulus === 0;
}

export function isSolvableCube({ corners, edges }) {
  return (
    isValidOrbit(corners, CORNER_MODULUS) &&
    isValidOrbit(edges, EDGE_MODULUS) &&
    getPermutationParity(corners.permutation) === getPermutationParity(edges.permutation)
  );
}

/** Returns each solvable cube with equal probability, by rejection sampling on parity. */
export function createRandomCube(random) {
  const cube = {
    corners: createRandomOrbit(CORNER_NAMES.length, CORNER_MODULUS, random),
    edges: createRandomOrbit(EDGE_NAMES.length, EDGE_MODULUS, random),
  };
  return isSolvableCube(cube) ? cube : createRandomCube(random);
}
