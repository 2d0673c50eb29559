import { hashIntegers } from '../../search/hashIntegers';

/**
 * Completes a stage for search/beamSearch.js. `scoreChildren` must accept the move index
 * `moves.length`, the identity.
 */
export function createStage(stage) {
  const { moves, scoreChildren } = stage;
  const identityIndices = [moves.length];
  const identityScores = new Int32Array(1);
  function scoreState(state) {
    scoreChildren(state, identityIndices, identityScores);
    return identityScores[0];
  }
  return { ...stage, scoreState, hashState: hashIntegers };
}

/** Returns `applyMove` for states that hold one index for each of `coordinates`. */
export function createCoordinateMover(coordinates, moves) {
  const tables = coordinates.map(({ transitions }) => transitions);
  const columnCount = moves.length + 1;
  return function applyMove(state, moveIndex) {
    const child = [];
    for (let index = 0, count = tables.length; index < count; index++) {
      child[index] = tables[index][state[index] * columnCount + moveIndex];
    }
    return child;
  };
}

/**
 * Returns a stage whose states hold one index for each of `coordinates`, and whose score is the sum
 * of `terms`. A term is `{ pair, costs }`: two of the coordinates and their `buildPairCosts`.
 */
export function createPairCostStage({ moves, coordinates, terms, readState }) {
  const columnCount = moves.length + 1;
  const lookups = terms.map(({ pair: [first, second], costs }) => ({
    costs,
    firstPosition: coordinates.indexOf(first),
    secondPosition: coordinates.indexOf(second),
    firstMoves: first.transitions,
    secondMoves: second.transitions,
    rowLength: second.keys.length,
  }));

  function scoreChildren(state, moveIndices, scores) {
    const count = moveIndices.length;
    for (let termIndex = 0; termIndex < lookups.length; termIndex++) {
      const lookup = lookups[termIndex];
      const { costs, firstMoves, secondMoves, rowLength } = lookup;
      const firstRow = state[lookup.firstPosition] * columnCount;
      const secondRow = state[lookup.secondPosition] * columnCount;
      for (let index = 0; index < count; index++) {
        const move = moveIndices[index];
        const cost = costs[firstMoves[firstRow + move] * rowLength + secondMoves[secondRow + move]];
        scores[index] = termIndex === 0 ? cost : scores[index] + cost;
      }
    }
  }

  return createStage({
    moves,
    listRootStates: ({ stickers }) => [readState(stickers)],
    applyMove: createCoordinateMover(coordinates, moves),
    scoreChildren,
  });
}
