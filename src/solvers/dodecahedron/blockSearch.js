import { searchBeam } from '../search/beamSearch';
import { hashIntegers } from '../search/hashIntegers';
import { extendCandidate, removeDuplicateCandidates, rotateCandidates } from './candidates';
import { readCoordinate } from './coordinates';

/** Returns `step` as a stage of search/beamSearch.js. A state holds one value per coordinate. */
function createBeamStage({ id, subgroup: { moves }, coordinates, pairs }, tables) {
  const moveCount = moves.length;
  const pairCount = pairs.length;
  const moveTables = coordinates.map((_, index) => tables[`${id}:moves${index}`]);
  const costs = tables[`${id}:costs`];
  const childCosts = tables[`${id}:childCosts`];
  const childRows = pairs.map(() => 0);

  function getEntry(state, { first, second, secondSize, offset }) {
    return offset + state[first] * secondSize + state[second];
  }

  function scoreChildren(state, moveIndices, scores) {
    const rows = childRows;
    const table = childCosts;
    const rowCount = pairCount;
    for (let pair = 0; pair < rowCount; pair++)
      rows[pair] = getEntry(state, pairs[pair]) * moveCount;
    for (let index = 0, count = moveIndices.length; index < count; index++) {
      const move = moveIndices[index];
      let score = 0;
      for (let pair = 0; pair < rowCount; pair++) score += table[rows[pair] + move];
      scores[index] = score;
    }
  }

  function applyMove(state, move) {
    const child = state.slice();
    for (let index = state.length - 1; index >= 0; index--) {
      child[index] = moveTables[index][state[index] * moveCount + move];
    }
    return child;
  }

  return {
    moves,
    listRootStates: ({ locations }) => [coordinates.map((item) => readCoordinate(item, locations))],
    scoreState: (state) => pairs.reduce((sum, pair) => sum + costs[getEntry(state, pair)], 0),
    scoreChildren,
    applyMove,
    hashState: hashIntegers,
  };
}

/**
 * Returns the shortest continuations of `candidates` that solve the block of `step` under any of
 * its rotations, in order of length. `beamOptions` are those of `searchBeam`.
 */
export function searchBlock({ step, tables, beamOptions }, candidates, job) {
  const roots = rotateCandidates(candidates, step.rotations, job);
  const paths = searchBeam(createBeamStage(step, tables), roots, beamOptions, job);
  return removeDuplicateCandidates(
    paths.map(({ candidate, moveIndices }) => {
      job.checkCancelled();
      const moves = moveIndices.map((index) => step.subgroup.moves[index]);
      return extendCandidate(candidate, moves, step.nextSubgroup.faceCodes);
    }),
  );
}
