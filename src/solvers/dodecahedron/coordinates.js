import { rankOrientation } from '../search/coordinates';
import { buildMoveTable } from '../search/moveTable';

/**
 * A coordinate is `{ solvedIndices, size, encode }`. It follows the stickers that belong at
 * `solvedIndices`, and `encode` maps their locations to an integer below `size`, which is 0
 * when they are solved.
 */

/** Returns every location that `subgroup` can move the sticker at `solvedIndex` to, that one first. */
function listReachableLocations({ turns }, solvedIndex) {
  const reachedLocations = [solvedIndex];
  for (const location of reachedLocations) {
    for (const turn of turns) {
      const [nextLocation] = turn.apply([location]);
      if (!reachedLocations.includes(nextLocation)) reachedLocations.push(nextLocation);
    }
  }
  return reachedLocations;
}

/** Returns the coordinate of the position and orientation of one piece. */
export function createPieceCoordinate(subgroup, { stickerIndices: [solvedIndex] }) {
  const reachableLocations = listReachableLocations(subgroup, solvedIndex);
  return {
    solvedIndices: [solvedIndex],
    size: reachableLocations.length,
    encode: (locations) => reachableLocations.indexOf(locations[0]),
  };
}

/**
 * Returns the coordinate of which edge positions of `subgroup` hold a flipped edge. `nextSubgroup`
 * must be unable to flip one: the stickers that it exchanges define the unflipped side.
 */
export function createFlipCoordinate(subgroup, nextSubgroup) {
  const isEdge = ({ kind }) => kind === 'edge';
  const [firstSolvedIndex] = nextSubgroup.pieces.find(isEdge).stickerIndices;
  const unflippedSides = listReachableLocations(nextSubgroup, firstSolvedIndex);
  const solvedIndices = subgroup.pieces
    .filter(isEdge)
    .map(({ stickerIndices: [first, second] }) =>
      unflippedSides.includes(second) ? second : first,
    );
  const listFlips = (locations) =>
    solvedIndices.map((solvedIndex) => (locations.includes(solvedIndex) ? 0 : 1));
  return {
    solvedIndices,
    size: 2 ** (solvedIndices.length - 1),
    encode: (locations) => rankOrientation(listFlips(locations), 2),
  };
}

/** Returns the value of `coordinate` in the state `locations`. */
export function readCoordinate({ solvedIndices, encode }, locations) {
  return encode(solvedIndices.map((solvedIndex) => locations[solvedIndex]));
}

export function buildCoordinateMoveTable(coordinate, { turns }, job) {
  return buildMoveTable(coordinate, { solvedState: coordinate.solvedIndices, turns }, job);
}

/** Returns the move table of `firstValue * secondSize + secondValue`, which must fit in 16 bits. */
export function combineMoveTables(firstMoves, secondMoves, moveCount) {
  const secondLength = secondMoves.length;
  const secondSize = secondLength / moveCount;
  const table = new Uint16Array(firstMoves.length * secondSize);
  let entry = 0;
  for (let firstRow = 0; firstRow < firstMoves.length; firstRow += moveCount) {
    for (let secondRow = 0; secondRow < secondLength; secondRow += moveCount) {
      for (let move = 0; move < moveCount; move++) {
        table[entry++] = firstMoves[firstRow + move] * secondSize + secondMoves[secondRow + move];
      }
    }
  }
  return table;
}
