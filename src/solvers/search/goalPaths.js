import { NO_MOVE } from './searchGraph';

/** Paths may be this many moves longer than the shortest one. */
const MAX_EXTRA_LENGTH = 3;

/**
 * A suffix is the end of a path. `run` holds its leading moves that share an axis, sorted, so that
 * `key` is the same for every order of commuting moves. `laterKey` covers the moves after the run.
 */
const EMPTY_SUFFIX = { moveIndices: [], run: [], laterKey: '', key: '' };

/** Returns `suffix` with `moveIndex` in front, or null if the move would merge with a later one. */
function prependMove(suffix, moveIndex, moves) {
  const { axis, turnIndex } = moves[moveIndex];
  if (suffix.run.some((index) => moves[index].turnIndex === turnIndex)) return null;
  const isSameAxis = suffix.run.length > 0 && moves[suffix.run[0]].axis === axis;
  const run = isSameAxis ? [moveIndex, ...suffix.run].sort((a, b) => a - b) : [moveIndex];
  const laterKey = isSameAxis ? suffix.laterKey : suffix.key;
  const moveIndices = [moveIndex].concat(suffix.moveIndices);
  return { moveIndices, run, laterKey, key: `${run.join()} ${laterKey}` };
}

/**
 * Returns up to `pathLimit` distinct paths `{ candidate, moveIndices }` from a root of `graph` (see
 * searchGraph.js) to a goal, in order of total length, by walking backwards from the goals.
 */
export function listGoalPaths(graph, moves, candidates, pathLimit) {
  const paths = [];

  /** Collects the paths that reach `node` after exactly `length` moves and end with `suffix`. */
  function collectPaths(node, length, suffix, visitedKeys) {
    const visitKey = `${node}:${suffix.key}`;
    if (visitedKeys.has(visitKey)) return;
    visitedKeys.add(visitKey);

    for (const { source, moveIndex } of graph.listEdges(node)) {
      if (paths.length === pathLimit) return;
      if (moveIndex === NO_MOVE) {
        const candidate = candidates[source];
        const { moveIndices } = suffix;
        if (candidate.moves.length === length) paths.push({ candidate, moveIndices });
      } else if (graph.getLevel(source) < length) {
        const longerSuffix = prependMove(suffix, moveIndex, moves);
        if (longerSuffix) collectPaths(source, length - 1, longerSuffix, visitedKeys);
      }
    }
  }

  if (graph.goalNodes.length === 0) return paths;
  const minLength = graph.getLevel(graph.goalNodes[0]);
  for (let length = minLength; length <= minLength + MAX_EXTRA_LENGTH; length++) {
    const visitedKeys = new Set();
    for (const node of graph.goalNodes) {
      if (paths.length < pathLimit) collectPaths(node, length, EMPTY_SUFFIX, visitedKeys);
    }
  }
  return paths;
}
