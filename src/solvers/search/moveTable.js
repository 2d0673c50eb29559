import { createRange, getFactorial, rankPermutation, unrankPermutation } from './coordinates';
import { listMoves } from './moves';

// A move table holds the coordinate after a move at `coordinate * moveCount + moveIndex`.

const MAX_UINT16_SIZE = 2 ** 16;
const STATES_PER_POLL = 64;
const SUFFIX_LENGTH = 4;

function createMoveTable(size, moveCount) {
  const TableType = size <= MAX_UINT16_SIZE ? Uint16Array : Uint32Array;
  return new TableType(size * moveCount);
}

/**
 * Returns the move table of the coordinate `{ size, encode(state) }`, filled for every value that is
 * reachable from `solvedState`. Each of `turns` (see moves.js) has an `apply(state)` that returns a
 * new state. The coordinate after a turn must depend only on the coordinate before it.
 */
export function buildMoveTable({ size, encode }, { solvedState, turns }, job) {
  const moves = listMoves(turns);
  const moveCount = moves.length;
  const firstMoveIndices = turns.map(({ names }) =>
    moves.findIndex(({ name }) => name === names[0]),
  );
  const table = createMoveTable(size, moveCount);
  const queue = [encode(solvedState)];
  const statesByValue = new Map([[queue[0], solvedState]]);

  for (let queueIndex = 0; queueIndex < queue.length; queueIndex++) {
    if (queueIndex % STATES_PER_POLL === 0) job.checkCancelled();
    const value = queue[queueIndex];
    const state = statesByValue.get(value);
    for (let turnIndex = 0; turnIndex < turns.length; turnIndex++) {
      const nextState = turns[turnIndex].apply(state);
      const nextValue = encode(nextState);
      table[value * moveCount + firstMoveIndices[turnIndex]] = nextValue;
      if (!statesByValue.has(nextValue)) {
        statesByValue.set(nextValue, nextState);
        queue.push(nextValue);
      }
    }
  }

  // Each further power of a turn is the previous power followed by the turn.
  moves.forEach(({ turnIndex }, moveIndex) => {
    const firstMoveIndex = firstMoveIndices[turnIndex];
    if (moveIndex === firstMoveIndex) return;
    job.checkCancelled();
    for (let entry = moveIndex; entry < table.length; entry += moveCount) {
      table[entry] = table[table[entry - 1] * moveCount + firstMoveIndex];
    }
  });
  return table;
}

/**
 * Returns the move table of `rankPermutation(slots)`, where `slots[piece]` is the slot of each of at
 * least four pieces and move `m` sends slot `s` to `targetSlotsByMove[m][s]`.
 *
 * Blocks of 24 consecutive ranks differ only in the order of the last four pieces, and a move
 * reorders those in the same way throughout a block, so one state per block is ranked.
 */
export function buildPermutationMoveTable(targetSlotsByMove, job) {
  const moveCount = targetSlotsByMove.length;
  const pieceCount = targetSlotsByMove[0].length;
  const size = getFactorial(pieceCount);
  const blockSize = getFactorial(SUFFIX_LENGTH);
  const suffixes = createRange(blockSize).map((rank) => unrankPermutation(rank, SUFFIX_LENGTH));
  const suffixProducts = suffixes.map((reordering) =>
    suffixes.map((suffix) => rankPermutation(suffix.map((index) => reordering[index]))),
  );
  const table = createMoveTable(size, moveCount);

  for (let blockStart = 0; blockStart < size; blockStart += blockSize) {
    if (blockStart % STATES_PER_POLL === 0) job.checkCancelled();
    const slots = unrankPermutation(blockStart, pieceCount);
    targetSlotsByMove.forEach((targetSlots, moveIndex) => {
      const nextRank = rankPermutation(slots.map((slot) => targetSlots[slot]));
      const nextBlockStart = nextRank - (nextRank % blockSize);
      const products = suffixProducts[nextRank - nextBlockStart];
      for (let offset = 0; offset < blockSize; offset++) {
        table[(blockStart + offset) * moveCount + moveIndex] = nextBlockStart + products[offset];
      }
    });
  }
  return table;
}
