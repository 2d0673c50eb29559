/**
 * Bijections between piece arrangements and the integers from 0, which index the lookup tables.
 * Every rank is lexicographic, so the sorted arrangement has rank 0.
 */

export function getFactorial(count) {
  return count <= 1 ? 1 : count * getFactorial(count - 1);
}

export function getBinomial(count, selectedCount) {
  let binomial = 1;
  for (let index = 0; index < selectedCount; index++) {
    binomial = (binomial * (count - index)) / (index + 1);
  }
  return Math.abs(binomial);
}

/** Returns `[0, 1, ..., length - 1]`. */
export function createRange(length) {
  const range = [];
  for (let index = 0; index < length; index++) range.push(index);
  return range;
}

/** Returns the rank, below `values.length` factorial, of the relative order of distinct `values`. */
export function rankPermutation(values) {
  const { length } = values;
  let rank = 0;
  for (let index = 0; index < length - 1; index++) {
    const value = values[index];
    rank *= length - index;
    for (let laterIndex = index + 1; laterIndex < length; laterIndex++) {
      if (values[laterIndex] < value) rank++;
    }
  }
  return rank;
}

export function unrankPermutation(rank, length) {
  const unusedValues = createRange(length);
  return createRange(length).map((index) => {
    const digit = Math.floor(rank / getFactorial(length - 1 - index)) % (length - index);
    return unusedValues.splice(digit, 1)[0];
  });
}

/**
 * Returns the rank of `orientation` in base `modulus`. The last element is left out because the sum
 * of all elements determines it, so the rank is below `modulus ** (orientation.length - 1)`.
 */
export function rankOrientation(orientation, modulus) {
  const digitCount = orientation.length - 1;
  let rank = 0;
  for (let index = 0; index < digitCount; index++) rank = rank * modulus + orientation[index];
  return rank;
}

/** Returns the orientation of that `rank` whose sum is a multiple of `modulus`. */
export function unrankOrientation(rank, length, modulus) {
  const orientation = new Array(length).fill(0);
  let remainder = rank;
  let sum = 0;
  for (let index = length - 2; index >= 0; index--) {
    orientation[index] = remainder % modulus;
    remainder = (remainder - orientation[index]) / modulus;
    sum += orientation[index];
  }
  orientation[length - 1] = (modulus - (sum % modulus)) % modulus;
  return orientation;
}

/**
 * Returns the rank of the boolean array `flags` among those with as many true elements. Rank 0 has
 * the true elements last.
 */
export function rankCombination(flags) {
  const lastIndex = flags.length - 1;
  let rank = 0;
  let selectedCount = 0;
  for (let index = lastIndex; index >= 0; index--) {
    if (flags[index]) rank += getBinomial(lastIndex - index, ++selectedCount);
  }
  return rank;
}

export function unrankCombination(rank, length, selectedCount) {
  let remainder = rank;
  let remainingCount = selectedCount;
  return createRange(length).map((index) => {
    const lowerRankCount = getBinomial(length - 1 - index, remainingCount);
    if (remainder < lowerRankCount) return false;
    remainder -= lowerRankCount;
    remainingCount--;
    return true;
  });
}
