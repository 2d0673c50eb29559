/**
 * Beam search for one stage of a multi-stage solver, independent of the puzzle.
 *
 * A state is an array of 32-bit integers. A stage is an object with:
 * - `moves`: `{ turnIndex, axis }` for each move index (see moves.js)
 * - `listRootStates(candidate, quota)`: one to `quota` start states for a candidate
 * - `scoreState(state)`: an integer from 0, which is the goal, to `MAX_SCORE`
 * - `scoreChildren(state, moveIndices, scores)`: sets `scores[i]` to the score after `moveIndices[i]`,
 *   without creating that child; most of the search time is spent here
 * - `applyMove(state, moveIndex)`: the child, as a new array
 * - `hashState(state)`: a number that is equal only for equivalent states (see `hashIntegers`)
 * - optionally `searchedMoveIndices`, if the search needs only some of `moves`
 *
 * A candidate is a result of the previous stage. The search reads only its `moves.length`: a level
 * holds the states of one total length, so a longer candidate joins at a later level.
 */
import { createRange } from './coordinates';
import { listGoalPaths } from './goalPaths';
import { createSearchGraph, NO_MOVE } from './searchGraph';

export const MAX_SCORE = 4095;

const DEFAULT_LEVEL_LIMIT = 30;
const DEFAULT_ATTEMPT_COUNT = 6;
/** All candidates together may offer this many root states for each state that the beam keeps. */
const ROOTS_PER_BEAM_STATE = 4;
const STATES_PER_POLL = 128;
const END_OF_BUCKET = -1;

/**
 * Returns up to `pathLimit` paths to a goal, as `{ candidate, moveIndices }` in order of total
 * length. `candidates` must be in order of length. Each level keeps the `width` best new states.
 * After `levelLimit` levels without a goal, the search restarts at twice the width, and after
 * `attemptCount` attempts it returns no path.
 */
export function findBeamPaths(stage, candidates, options, job) {
  const { width, pathLimit = 1, levelLimit = DEFAULT_LEVEL_LIMIT } = options;
  const { attemptCount = DEFAULT_ATTEMPT_COUNT } = options;
  const reportScore = createScoreReporter(job);
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const limits = { width: width * 2 ** attempt, pathLimit, levelLimit };
    const paths = searchAtWidth(stage, candidates, limits, job, reportScore);
    if (paths.length > 0) return paths;
  }
  return [];
}

/** Returns the result of `findBeamPaths`, and throws if it has no path. */
export function searchBeam(stage, candidates, options, job) {
  const paths = findBeamPaths(stage, candidates, options, job);
  if (paths.length > 0) return paths;
  const { levelLimit = DEFAULT_LEVEL_LIMIT, attemptCount = DEFAULT_ATTEMPT_COUNT } = options;
  throw new Error(`No goal within levelLimit ${levelLimit} in ${attemptCount} attempts`);
}

/** Returns a function that reports how far the best score has fallen from the first one. */
function createScoreReporter(job) {
  let firstScore = null;
  let bestScore = Infinity;
  return (score) => {
    firstScore ??= score;
    bestScore = Math.min(bestScore, score);
    job.reportProgress(1 - bestScore / firstScore);
  };
}

function searchAtWidth(stage, candidates, { width, pathLimit, levelLimit }, job, reportScore) {
  const graph = createSearchGraph();
  const searchLevel = createLevelSearch(stage, graph, width, job);
  const quota = Math.ceil((ROOTS_PER_BEAM_STATE * width) / candidates.length);
  // One more level finds the slightly longer paths that a following stage may prefer.
  const extraLevelCount = pathLimit > 1 ? 1 : 0;
  const firstLevel = candidates[0].moves.length;
  let lastLevel = firstLevel + levelLimit;
  let beam = [];

  for (let level = firstLevel; level <= lastLevel; level++) {
    const roots = candidates.flatMap((candidate, candidateIndex) => {
      if (candidate.moves.length !== level) return [];
      job.checkCancelled();
      return stage.listRootStates(candidate, quota).map((state) => ({ state, candidateIndex }));
    });
    beam = searchLevel(beam, roots, level);
    if (graph.goalNodes.length > 0) lastLevel = Math.min(lastLevel, level + extraLevelCount);
    if (beam.length > 0) reportScore(beam[0].score);
  }
  return listGoalPaths(graph, stage.moves, candidates, pathLimit);
}

/** Lists for each move the moves of other turns, which may follow it. */
function listSuccessors(moves, moveIndices) {
  return moves.map(({ turnIndex }) =>
    moveIndices.filter((index) => moves[index].turnIndex !== turnIndex),
  );
}

/**
 * Returns `searchLevel(parents, roots, level)`, which returns the best unseen states among `roots`
 * and the children of `parents`, best first, and records them in `graph`.
 *
 * Offers are bucket-sorted by score in linked lists. An offer is an integer: first come the roots,
 * then `moveCount` offers for each parent.
 */
function createLevelSearch(stage, graph, width, job) {
  const { scoreState, scoreChildren, applyMove, hashState } = stage;
  const moveCount = stage.moves.length;
  const allMoveIndices = stage.searchedMoveIndices ?? createRange(moveCount);
  const successorLists = listSuccessors(stage.moves, allMoveIndices);
  const noMove = NO_MOVE;
  const childScores = new Int32Array(moveCount);
  const firstOfferByScore = new Int32Array(MAX_SCORE + 1);

  function sortOffers(parents, roots) {
    const firstOffers = firstOfferByScore.fill(END_OF_BUCKET);
    const nextOffers = new Int32Array(roots.length + parents.length * moveCount);
    const scores = childScores;
    roots.forEach(({ state }, offer) => {
      if (offer % STATES_PER_POLL === 0) job.checkCancelled();
      const score = scoreState(state);
      nextOffers[offer] = firstOffers[score];
      firstOffers[score] = offer;
    });
    for (let parentIndex = 0; parentIndex < parents.length; parentIndex++) {
      if (parentIndex % STATES_PER_POLL === 0) job.checkCancelled();
      const { state, moveIndices } = parents[parentIndex];
      scoreChildren(state, moveIndices, scores);
      let offer = roots.length + parentIndex * moveCount;
      for (let index = 0, count = moveIndices.length; index < count; index++) {
        const score = scores[index];
        nextOffers[offer] = firstOffers[score];
        firstOffers[score] = offer++;
      }
    }
    return nextOffers;
  }

  return function searchLevel(parents, roots, level) {
    const nextOffers = sortOffers(parents, roots);
    const beam = [];

    // A duplicate is not expanded again, but its edge gives the next stage another candidate.
    function visitState(state, score, source, moveIndex) {
      const hash = hashState(state);
      let node = graph.nodesByHash.get(hash);
      if (node === undefined) {
        node = graph.addNode(hash, level);
        const moveIndices = moveIndex === noMove ? allMoveIndices : successorLists[moveIndex];
        if (score === 0) graph.goalNodes.push(node);
        else beam.push({ state, score, node, moveIndices });
      }
      graph.addEdge(node, source, moveIndex);
    }

    let visitCount = 0;
    for (let score = 0; score <= MAX_SCORE && beam.length < width; score++) {
      let offer = firstOfferByScore[score];
      for (; offer !== END_OF_BUCKET && beam.length < width; offer = nextOffers[offer]) {
        if (++visitCount % STATES_PER_POLL === 0) job.checkCancelled();
        if (offer < roots.length) {
          visitState(roots[offer].state, score, roots[offer].candidateIndex, noMove);
          continue;
        }
        const childIndex = offer - roots.length;
        const parentIndex = (childIndex / moveCount) | 0;
        const parent = parents[parentIndex];
        const moveIndex = parent.moveIndices[childIndex - parentIndex * moveCount];
        visitState(applyMove(parent.state, moveIndex), score, parent.node, moveIndex);
      }
    }
    return beam;
  };
}
