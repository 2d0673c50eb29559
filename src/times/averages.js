import { DNF, getResultMs, roundAverageMs } from './results';

const MIN_TRIMMED_SIZE = 5;
const TRIM_PERCENT = 5;
// Stands for a DNF in a running sum, from which Infinity could not be subtracted again.
const FINITE_DNF_MS = 1e10;

/** Returns the number of results dropped from each end: none for mo3, otherwise 5%, rounded up. */
export function getTrimCount(size) {
  return size < MIN_TRIMMED_SIZE ? 0 : Math.ceil((size * TRIM_PERCENT) / 100);
}

export function getAverageName(size) {
  return `${size < MIN_TRIMMED_SIZE ? 'mo' : 'ao'}${size}`;
}

/**
 * Returns the unrounded average of every `size` consecutive results; item i starts at result i.
 * The window stays sorted, so each step only moves the values between the old and the new result.
 */
export function computeRollingAverages(results, size) {
  const averages = [];
  const trimCount = getTrimCount(size);
  const countedSize = size - 2 * trimCount;
  const dnf = DNF;
  const dnfMs = FINITE_DNF_MS;
  // The window is at 1 to `size`, between two sentinels. Hermes indexes a plain array fastest.
  const sorted = [-Infinity, ...Array(size).fill(0), Infinity];
  let sum = 0;

  for (let index = 0; index < results.length; index++) {
    const result = results[index];
    const oldResult = index < size ? 0 : results[index - size];
    const added = result < dnfMs ? result : dnfMs;
    const removed = oldResult < dnfMs ? oldResult : dnfMs;
    sum += added - removed;

    let position = 1;
    for (let end = size; position < end;) {
      const middle = (position + end) >> 1;
      if (sorted[middle] < removed) position = middle + 1;
      else end = middle;
    }
    let neighbor;
    while ((neighbor = sorted[position + 1]) < added) sorted[position++] = neighbor;
    while ((neighbor = sorted[position - 1]) > added) sorted[position--] = neighbor;
    sorted[position] = added;

    if (index < size - 1) continue;
    let countedSum = sum;
    for (let offset = 0; offset < trimCount; offset++) {
      countedSum -= sorted[1 + offset] + sorted[size - offset];
    }
    averages[index - size + 1] = countedSum < dnfMs ? countedSum / countedSize : dnf;
  }
  return averages;
}

/** Returns the unrounded average of the `size` results that start at `startIndex`. */
export function computeAverageAt(results, size, startIndex) {
  return computeRollingAverages(results.slice(startIndex, startIndex + size), size)[0];
}

/** Returns the average of all `entries`: ao5 for five, mo3 for three. */
export function computeAverageMs(entries) {
  return roundAverageMs(computeAverageAt(entries.map(getResultMs), entries.length, 0));
}

/** Returns the average of the last `size` entries, or null if there are fewer. */
export function computeCurrentAverageMs(entries, size) {
  return entries.length < size ? null : computeAverageMs(entries.slice(-size));
}

/** Returns the index of the first lowest value, or -1 if `values` is empty. */
export function findLowestIndex(values) {
  let lowestIndex = values.length > 0 ? 0 : -1;
  let lowestValue = values[0];
  for (let index = 1; index < values.length; index++) {
    if (values[index] < lowestValue) {
      lowestIndex = index;
      lowestValue = values[index];
    }
  }
  return lowestIndex;
}

/** Returns the mean of the results that are not DNFs: DNF if all are, null if there are none. */
export function computeMeanMs(results) {
  const dnf = DNF;
  let sum = 0;
  let finishedCount = 0;
  for (let index = 0; index < results.length; index++) {
    if (results[index] === dnf) continue;
    sum += results[index];
    finishedCount++;
  }
  if (finishedCount === 0) return results.length > 0 ? DNF : null;
  return roundAverageMs(sum / finishedCount);
}

/** Returns the indices of the entries that their average drops. */
export function getDroppedIndices(entries) {
  const results = entries.map(getResultMs);
  const ranking = results.map((_, index) => index).sort((a, b) => results[a] - results[b] || a - b);
  const trimCount = getTrimCount(entries.length);
  return [...ranking.slice(0, trimCount), ...ranking.slice(entries.length - trimCount)];
}
