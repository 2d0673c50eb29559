/**
 * Pairs are solved as people solve them: with top turns and triggers. A trigger, such as R U R',
 * opens one slot and closes it again, so it leaves the cross and the other three slots alone.
 *
 * A `solvedMask` has bit `slot` set for each slot that must not be opened.
 */
import { getPuzzle } from '../../puzzles/catalog';
import { memoizeFunction } from '../../puzzles/memoizeFunction';
import { FACE_MOVES } from '../cube/cubeMoves';
import { UNREACHABLE_DISTANCE } from '../search/pruningTable';
import { applyMoveIndices, COORDINATE_SIZE } from './coordinates';

const TOP_MOVES = ['U', "U'", 'U2'];
/** The two moves that lift each slot of SLOT_PIECES into the top layer. */
const OPENING_MOVES = [
  ['R', "F'"],
  ["L'", 'F'],
  ['L', "B'"],
  ["R'", 'B'],
];
const SLOT_COUNT = OPENING_MOVES.length;
const MASK_COUNT = 2 ** SLOT_COUNT;

export function isSlotSolved(solvedMask, slot) {
  return (solvedMask & (1 << slot)) !== 0;
}

/** For R and F', these are R U R', F' U F and so on, the sledgehammer R' F R F' and its inverse. */
function listTriggers([first, second]) {
  const { invertMoves } = getPuzzle('333');
  const [undoFirst, undoSecond] = invertMoves([second, first]);
  return [
    ...TOP_MOVES.map((topMove) => [first, topMove, undoFirst]),
    ...TOP_MOVES.map((topMove) => [second, topMove, undoSecond]),
    [undoFirst, undoSecond, first, second],
    [undoSecond, undoFirst, second, first],
  ];
}

/** Returns the move indices of the top turns and of the triggers of every unsolved slot. */
const listSequences = memoizeFunction((solvedMask) =>
  [
    ...TOP_MOVES.map((move) => [move]),
    ...OPENING_MOVES.filter((_, slot) => !isSlotSolved(solvedMask, slot)).flatMap(listTriggers),
  ].map((moves) => moves.map((move) => FACE_MOVES.findIndex(({ name }) => name === move))),
);

function getRowStart(solvedMask, slot) {
  return (solvedMask * SLOT_COUNT + slot) * COORDINATE_SIZE;
}

/** Dijkstra's algorithm, outwards from `goal`. The inverse of every sequence is also a sequence. */
function fillDistances(distances, goal, sequences, pairMoves) {
  distances[goal] = 0;
  const pairsByDistance = [[goal]];
  for (let distance = 0; distance < pairsByDistance.length; distance++) {
    for (const pair of pairsByDistance[distance] ?? []) {
      for (const sequence of sequences) {
        const nextPair = applyMoveIndices(pairMoves, pair, sequence);
        const nextDistance = distance + sequence.length;
        if (nextDistance >= distances[nextPair]) continue;
        distances[nextPair] = nextDistance;
        (pairsByDistance[nextDistance] ??= []).push(nextPair);
      }
    }
  }
}

/** Returns the fewest moves, in top turns and triggers, for every `solvedMask`, slot and pair. */
export function buildTriggerDistances(pairMoves, pairGoals, job) {
  const table = new Uint8Array(getRowStart(MASK_COUNT, 0)).fill(UNREACHABLE_DISTANCE);
  for (let solvedMask = 0; solvedMask < MASK_COUNT; solvedMask++) {
    pairGoals.forEach((goal, slot) => {
      if (isSlotSolved(solvedMask, slot)) return;
      job.checkCancelled();
      const row = table.subarray(getRowStart(solvedMask, slot));
      fillDistances(row, goal, listSequences(solvedMask), pairMoves);
    });
  }
  return table;
}

export function getTriggerDistance({ triggerDistances }, solvedMask, slot, pair) {
  return triggerDistances[getRowStart(solvedMask, slot) + pair];
}

/** Returns the move indices of every shortest way to solve `pair` into `slot`. */
export function listPairSolutions(tables, solvedMask, slot, pair) {
  const distance = getTriggerDistance(tables, solvedMask, slot, pair);
  if (distance === 0) return [[]];
  return listSequences(solvedMask).flatMap((sequence) => {
    const nextPair = applyMoveIndices(tables.pairMoves, pair, sequence);
    const nextDistance = getTriggerDistance(tables, solvedMask, slot, nextPair);
    if (sequence.length + nextDistance > distance) return [];
    return listPairSolutions(tables, solvedMask, slot, nextPair).map((laterMoves) =>
      joinMoves(sequence, laterMoves),
    );
  });
}

/** Concatenates two lists of move indices, and merges turns of one face where they meet. */
function joinMoves(firstMoves, laterMoves) {
  const lastMove = firstMoves.at(-1);
  const [nextMove, ...remainingMoves] = laterMoves;
  const turnIndex = FACE_MOVES[lastMove]?.turnIndex;
  if (nextMove === undefined || FACE_MOVES[nextMove].turnIndex !== turnIndex) {
    return [...firstMoves, ...laterMoves];
  }
  // The three moves of a face are its one, two and three quarter turns, in that order.
  const quarterCount = ((lastMove % 3) + (nextMove % 3) + 2) % 4;
  if (quarterCount === 0) return joinMoves(firstMoves.slice(0, -1), remainingMoves);
  return [...firstMoves.slice(0, -1), turnIndex * 3 + quarterCount - 1, ...remainingMoves];
}
