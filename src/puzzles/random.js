const WARM_UP_ROUND_COUNT = 12;

/**
 * Returns an SFC32 generator of numbers in [0, 1). `seed` is a 32-bit integer or an array of up to
 * three; a uniformly random 3x3 state needs more than 65 bits, so scrambles pass three.
 */
export function createRandom(seed) {
  let [first = 0, second = 0, third = 0] = [seed].flat();
  let counter = 1;

  function getNextRandom() {
    const result = (first + second + counter++) | 0;
    first = second ^ (second >>> 9);
    second = (third + (third << 3)) | 0;
    third = (((third << 21) | (third >>> 11)) + result) | 0;
    return (result >>> 0) / 2 ** 32;
  }

  for (let round = 0; round < WARM_UP_ROUND_COUNT; round++) getNextRandom();
  return getNextRandom;
}

/** Returns an integer in [0, `count`). */
export function getRandomIndex(count, random) {
  return Math.floor(random() * count);
}

export function getRandomItem(items, random) {
  return items[getRandomIndex(items.length, random)];
}

/** Returns a uniformly shuffled copy of `items`. */
export function shuffleItems(items, random) {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const swapIndex = getRandomIndex(index + 1, random);
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex], shuffled[index]];
  }
  return shuffled;
}
