/**
 * A beam search over the order of the pairs and the ways to solve each.
 *
 * A candidate is `{ hold, crossMoves, isXCross, steps, pairs, solvedMask, length }`. `steps` holds
 * `{ slot, moves }` for each solved pair, `pairs` the four pair coordinates after all its moves, and
 * `length` the number of those moves. Moves are indices of FACE_MOVES.
 */
import { selectBeam } from '../search/selectBeam';
import { applyMoveIndices, getMoveNames, SLOT_PIECES } from './coordinates';
import { getTriggerDistance, isSlotSolved, listPairSolutions } from './triggers';

const BEAM_WIDTH = 24;
/** A later pair is disturbed before its turn, so its present distance predicts little. */
const LOOKAHEAD_WEIGHT = 0.5;

function movePairs({ pairMoves }, pairs, moves) {
  return pairs.map((pair) => applyMoveIndices(pairMoves, pair, moves));
}

export function createCandidate(tables, hold, crossMoves) {
  return {
    hold,
    crossMoves,
    isXCross: false,
    steps: [],
    pairs: movePairs(tables, hold.pairs, crossMoves),
    solvedMask: 0,
    length: crossMoves.length,
  };
}

export function addPair(tables, candidate, slot, moves) {
  return {
    ...candidate,
    steps: [...candidate.steps, { slot, moves }],
    pairs: movePairs(tables, candidate.pairs, moves),
    solvedMask: candidate.solvedMask | (1 << slot),
    length: candidate.length + moves.length,
  };
}

/** Returns the notation of the candidate's cross and pairs. */
export function listCandidateMoves({ crossMoves, steps }) {
  return getMoveNames([...crossMoves, ...steps.flatMap(({ moves }) => moves)]);
}

function listOpenSlots(tables, { pairs, solvedMask }) {
  return pairs.flatMap((pair, slot) =>
    isSlotSolved(solvedMask, slot)
      ? []
      : { slot, pair, distance: getTriggerDistance(tables, solvedMask, slot, pair) },
  );
}

function listChildren(tables, candidate) {
  const openSlots = listOpenSlots(tables, candidate);
  // A pair that is already solved is taken at once, which protects it from later triggers.
  const solvedSlot = openSlots.find(({ distance }) => distance === 0);
  return (solvedSlot ? [solvedSlot] : openSlots).flatMap(({ slot, pair }) =>
    listPairSolutions(tables, candidate.solvedMask, slot, pair).map((moves) =>
      addPair(tables, candidate, slot, moves),
    ),
  );
}

function estimateLength(tables, candidate) {
  return listOpenSlots(tables, candidate).reduce(
    (sum, { distance }) => sum + LOOKAHEAD_WEIGHT * distance,
    candidate.length,
  );
}

/** Returns the best completions of `openings`, which all have the same number of solved pairs. */
export function searchF2l(tables, openings, job) {
  const getScore = (candidate) => estimateLength(tables, candidate);
  let beam = selectBeam(openings, BEAM_WIDTH, getScore);
  while (beam[0].steps.length < SLOT_PIECES.length) {
    job.checkCancelled();
    const children = beam.flatMap((candidate) => listChildren(tables, candidate));
    beam = selectBeam(children, BEAM_WIDTH, getScore);
  }
  return beam;
}
