import { isDeepStrictEqual } from 'node:util';
import { createSolvedCube, multiplyCubes } from '../../cube';
import { getMoveCube } from '../../cubeMoves';

export function isSolvedCube(cube) {
  return isDeepStrictEqual(cube, createSolvedCube());
}

export function applyFaceMoves(cube, moveNames) {
  return moveNames.reduce((result, moveName) => multiplyCubes(result, getMoveCube(moveName)), cube);
}
