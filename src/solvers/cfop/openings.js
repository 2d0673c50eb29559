/** The first step of a solve: which colour goes on the bottom, and its cross or x-cross. */
import { getPuzzle } from '../../puzzles/catalog';
import { getFaceColor, ROTATIONS_TO_BOTTOM } from '../cube/cubeOrientation';
import { createCubeFromStickers } from '../cube/cubeStickers';
import { applyMoveIndices, CROSS_HALVES, readCoordinate, SLOT_PIECES } from './coordinates';
import { getCrossDistance, listCrossSolutions } from './crossSearch';
import { addPair, createCandidate } from './f2lSearch';
import { getTriggerDistance } from './triggers';

/** Returns `{ rotation, state, colorCode, halves, pairs }` for each face turned to the bottom. */
export function listHolds(startState) {
  return Object.values(ROTATIONS_TO_BOTTOM).map((rotation) => {
    const state = getPuzzle('333').applyMoves(startState, rotation);
    const cube = createCubeFromStickers(state.stickers);
    const readCoordinates = (pieceLists) => pieceLists.map((names) => readCoordinate(cube, names));
    return {
      rotation,
      state,
      colorCode: getFaceColor(state, 'D'),
      halves: readCoordinates(CROSS_HALVES),
      pairs: readCoordinates(SLOT_PIECES),
    };
  });
}

/** Returns a candidate (see f2lSearch.js) for each shortest cross of `hold`. */
export function listCrossOpenings(tables, hold, job) {
  const length = getCrossDistance(tables, hold.halves);
  return listCrossSolutions(tables, { halves: hold.halves }, length, job).map((moves) =>
    createCandidate(tables, hold, moves),
  );
}

/** Returns the number of `moves` after which the cross of `hold` is first complete. */
function findCrossEnd(tables, hold, moves) {
  let { halves } = hold;
  let end = 0;
  for (; getCrossDistance(tables, halves) > 0; end++) {
    halves = halves.map((half) => applyMoveIndices(tables.halfMoves, half, [moves[end]]));
  }
  return end;
}

/** `moves` are an x-cross unless the cross is complete before their end, or needs them all anyway. */
function createOpening(tables, hold, slot, moves) {
  const crossEnd = findCrossEnd(tables, hold, moves);
  const isXCross = crossEnd === moves.length && crossEnd > getCrossDistance(tables, hold.halves);
  const cross = createCandidate(tables, hold, moves.slice(0, crossEnd));
  return { ...addPair(tables, cross, slot, moves.slice(crossEnd)), isXCross };
}

function countSolvedPairs(tables, { pairs }) {
  return pairs.filter((pair, slot) => getTriggerDistance(tables, 0, slot, pair) === 0).length;
}

function filterHighest(items, getScore) {
  const maxScore = items.reduce((score, item) => Math.max(score, getScore(item)), -Infinity);
  return items.filter((item) => getScore(item) === maxScore);
}

/**
 * Returns a candidate for each shortest way to solve a cross and one pair, over all `holds`. Of
 * equal ones, it keeps those that leave the most pairs solved, so that finished layers are
 * continued, and a plain cross before an x-cross.
 */
export function listFirstPairOpenings(tables, holds, job) {
  for (let length = 0; ; length++) {
    // The holds of a symmetric pattern repeat one search.
    const solutionsByKey = {};
    const openings = holds.flatMap((hold) =>
      hold.pairs.flatMap((pair, slot) => {
        const start = { halves: hold.halves, slot, pair };
        const key = JSON.stringify(start);
        solutionsByKey[key] ??= listCrossSolutions(tables, start, length, job);
        return solutionsByKey[key].map((moves) => createOpening(tables, hold, slot, moves));
      }),
    );
    if (openings.length > 0) {
      const plainestOpenings = filterHighest(openings, ({ isXCross }) => (isXCross ? 0 : 1));
      return filterHighest(plainestOpenings, (opening) => countSolvedPairs(tables, opening));
    }
  }
}
