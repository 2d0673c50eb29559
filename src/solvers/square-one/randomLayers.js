import { getRandomItem, shuffleItems } from '../../puzzles/random';
import {
  isCorner,
  isCutClear,
  MIDDLE_SHAPES,
  PIECES,
  SLOT_COUNT,
} from '../../puzzles/square-one/layers';

/** Returns a uniformly random state among those that can be sliced, as a WCA scramble requires. */
export function createRandomLayers(random) {
  for (;;) {
    const slots = shuffleItems(PIECES, random).flatMap((piece) =>
      isCorner(piece) ? [piece, piece] : piece,
    );
    const [top, bottom] = [slots.slice(0, SLOT_COUNT), slots.slice(SLOT_COUNT)];
    if (top[SLOT_COUNT - 1] !== bottom[0] && isCutClear(top) && isCutClear(bottom)) {
      return { top, bottom, middle: getRandomItem(MIDDLE_SHAPES, random) };
    }
  }
}
