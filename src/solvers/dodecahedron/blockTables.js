import { buildPruningTable } from '../search/pruningTable';
import { listBlockRotations } from './candidates';
import {
  buildCoordinateMoveTable,
  createFlipCoordinate,
  createPieceCoordinate,
} from './coordinates';
import { createSubgroup } from './model';

/** Two faces cannot flip an edge, so the step that leaves two must also orient every edge. */
const FLIPLESS_FACE_COUNT = 2;

/**
 * Returns the step that turns `faceCodes` to solve the pieces that `nextFaceCodes` do not move.
 *
 * `pairs` lists every two of its `coordinates` as `{ first, second, secondSize, offset }`. The entry
 * of a pair in the cost tables is `offset + firstValue * secondSize + secondValue`.
 */
export function createBlockStep(puzzleId, faceCodes, nextFaceCodes) {
  const subgroup = createSubgroup(puzzleId, faceCodes);
  const nextSubgroup = createSubgroup(puzzleId, nextFaceCodes);
  const coordinates = subgroup.pieces
    .filter((piece) => !nextSubgroup.pieces.includes(piece))
    .map((piece) => createPieceCoordinate(subgroup, piece));
  if (nextFaceCodes.length === FLIPLESS_FACE_COUNT) {
    coordinates.push(createFlipCoordinate(subgroup, nextSubgroup));
  }

  const pairs = [];
  let entryCount = 0;
  coordinates.forEach(({ size: secondSize }, second) => {
    for (let first = 0; first < second; first++) {
      pairs.push({ first, second, secondSize, offset: entryCount });
      entryCount += coordinates[first].size * secondSize;
    }
  });
  const id = `block${faceCodes.length}`;
  const rotations = listBlockRotations(puzzleId, subgroup, nextSubgroup);
  return { id, subgroup, nextSubgroup, rotations, coordinates, pairs, entryCount };
}

/**
 * Returns the tables of `step`, each under a key that starts with its id:
 * - `moves0`, `moves1`, ...: the move table of each coordinate
 * - `costs`: the squared number of moves that each pair needs. Squaring favours even progress.
 * - `childCosts`: the cost after each move, at `entry * moveCount + moveIndex`
 */
export function buildBlockTables({ id, subgroup, coordinates, pairs, entryCount }, job) {
  const moveCount = subgroup.moves.length;
  const moveTables = coordinates.map((item) => buildCoordinateMoveTable(item, subgroup, job));
  const costs = new Uint8Array(entryCount);
  const childCosts = new Uint8Array(entryCount * moveCount);

  for (const { first, second, secondSize, offset } of pairs) {
    const [firstMoves, secondMoves] = [moveTables[first], moveTables[second]];
    const endOffset = offset + coordinates[first].size * secondSize;
    const pairCosts = buildPruningTable(
      { moveTables: [firstMoves, secondMoves], moveCount, goalIndices: [0] },
      job.createSubjob(offset / entryCount, endOffset / entryCount),
    ).map((distance) => distance * distance);
    costs.set(pairCosts, offset);

    let childEntry = offset * moveCount;
    for (let firstRow = 0; firstRow < firstMoves.length; firstRow += moveCount) {
      job.checkCancelled();
      for (let secondRow = 0; secondRow < secondMoves.length; secondRow += moveCount) {
        for (let move = 0; move < moveCount; move++) {
          childCosts[childEntry++] =
            pairCosts[firstMoves[firstRow + move] * secondSize + secondMoves[secondRow + move]];
        }
      }
    }
  }

  return {
    ...Object.fromEntries(moveTables.map((table, index) => [`${id}:moves${index}`, table])),
    [`${id}:costs`]: costs,
    [`${id}:childCosts`]: childCosts,
  };
}
