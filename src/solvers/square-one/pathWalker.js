import { createRandom } from '../../puzzles/random';
import { HALF_SLOT_COUNT, PIECES } from '../../puzzles/square-one/layers';
import { getLayersShape } from './shapeTables';

// A position is `{ shape, hash, topLeft, topRight, bottomRight, bottomLeft }`. Each half packs the
// piece numbers of its six slots into 24 bits, the first slot highest.
//
// The hash is the XOR of one random key for each pair of neighboring slots, and one for a flipped
// middle layer. Turning or exchanging the layers leaves it unchanged, and a slice replaces only the
// four pairs across the cut.

const SLOT_BITS = 4;
const HALF_BITS = HALF_SLOT_COUNT * SLOT_BITS;
const HALF_MASK = (1 << HALF_BITS) - 1;
const MIDDLE_KEY = 0x2545f491;
const KEY_SEED = 1;
const NODES_PER_POLL = 512;

/** Returns the key of each pair, indexed by `piece << 4 | nextPiece`. */
export function buildPairKeys() {
  const random = createRandom(KEY_SEED);
  return Int32Array.from({ length: PIECES.length ** 2 }, () => random() * 2 ** 32);
}

function packHalf(numbers) {
  return numbers.reduce((half, number) => (half << SLOT_BITS) | number, 0);
}

/** Returns the position of layers whose cut is clear. */
export function createPosition(layers, { pairKeys }) {
  const [top, bottom] = [layers.top, layers.bottom].map((slots) =>
    slots.map((piece) => PIECES.indexOf(piece)),
  );
  const keys = [top, bottom].flatMap((numbers) =>
    numbers.map((number, slot) => pairKeys[(number << 4) | numbers[(slot + 1) % numbers.length]]),
  );
  return {
    shape: getLayersShape(layers),
    hash: keys.reduce((hash, key) => hash ^ key, layers.middle === 'flipped' ? MIDDLE_KEY : 0),
    topLeft: packHalf(top.slice(0, HALF_SLOT_COUNT)),
    topRight: packHalf(top.slice(HALF_SLOT_COUNT)),
    bottomRight: packHalf(bottom.slice(0, HALF_SLOT_COUNT)),
    bottomLeft: packHalf(bottom.slice(HALF_SLOT_COUNT)),
  };
}

/**
 * Returns a depth-first walk over moves, where a move is a turn followed by a slice.
 *
 * `walkPaths(position, depth, rules)` visits the paths of `depth` moves. After each move it calls
 * `rules.onMove(hash, shape, remainingCount)` unless the shape is more than
 * `rules.maxDistances[remainingCount]` from a goal shape, and goes deeper if that returns true.
 * `getTurns(count)` returns the first `count` turns of the current path as `[top, bottom]`.
 */
export function createPathWalker(tables, job) {
  const { moveStarts, nextShapes, packedTurns, distances, pairKeys } = tables;
  const [halfSlotCount, halfBits, halfMask] = [HALF_SLOT_COUNT, HALF_BITS, HALF_MASK];
  const path = [];
  let nodeCount = 0;

  /** Returns the keys of the two pairs that join `first` and `second` into a layer. */
  function getJoinKey(first, second) {
    return (
      pairKeys[((first & 15) << 4) | (second >> 20)] ^
      pairKeys[((second & 15) << 4) | (first >> 20)]
    );
  }

  function walkPaths(position, remainingCount, rules, pathLength = 0) {
    const { shape, hash, topLeft, topRight, bottomRight, bottomLeft } = position;
    const { maxDistances, onMove } = rules;
    const maxDistance = maxDistances[remainingCount - 1];
    // A shape's first move has no turn, so it would undo the previous slice.
    const firstMove = moveStarts[shape] + (pathLength > 0 ? 1 : 0);
    const endMove = moveStarts[shape + 1];
    if (++nodeCount % NODES_PER_POLL === 0) job.checkCancelled();

    for (let move = firstMove; move < endMove; move++) {
      const nextShape = nextShapes[move];
      if (distances[nextShape] > maxDistance) continue;

      const packedTurn = packedTurns[move];
      const topShift = (packedTurn >> 4) << 2;
      const topFirst = ((topLeft >> topShift) | (topRight << (halfBits - topShift))) & halfMask;
      const topSecond = ((topRight >> topShift) | (topLeft << (halfBits - topShift))) & halfMask;

      const bottomSteps = packedTurn & 15;
      const isPastHalf = bottomSteps >= halfSlotCount;
      const shift = (isPastHalf ? bottomSteps - halfSlotCount : bottomSteps) << 2;
      const high = isPastHalf ? bottomLeft : bottomRight;
      const low = isPastHalf ? bottomRight : bottomLeft;
      const bottomFirst = ((high >> shift) | (low << (halfBits - shift))) & halfMask;
      const bottomSecond = ((low >> shift) | (high << (halfBits - shift))) & halfMask;

      const nextHash =
        hash ^
        MIDDLE_KEY ^
        getJoinKey(topFirst, topSecond) ^
        getJoinKey(bottomFirst, bottomSecond) ^
        getJoinKey(topFirst, bottomFirst) ^
        getJoinKey(topSecond, bottomSecond);

      path[pathLength] = packedTurn;
      if (!onMove(nextHash, nextShape, remainingCount - 1)) continue;
      const nextPosition = {
        shape: nextShape,
        hash: nextHash,
        topLeft: topFirst,
        topRight: bottomFirst,
        bottomRight: topSecond,
        bottomLeft: bottomSecond,
      };
      walkPaths(nextPosition, remainingCount - 1, rules, pathLength + 1);
    }
  }

  return {
    walkPaths,
    getNodeCount: () => nodeCount,
    getTurns: (count) => path.slice(0, count).map((turn) => [turn >> 4, turn & 15]),
  };
}
