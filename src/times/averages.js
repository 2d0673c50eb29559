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
  const averages = new Float64Array(Math.max(0, results.length - size + 1));
  const trimCount = getTrimCount(size);
  const countedSize = size - 2 * trimCount;
  const lastIndex = size - 1;
  const dnfMs = FINITE_DNF_MS;
  const sorted = new Float64Array(size);
  let sum = 0;

  for (let index = 0; index < results.length; index++) {
    const result = results[index];
    const oldResult = index < size ? 0 : results[index - size];
    const added = result < dnfMs ? result : dnfMs;
    const removed = oldResult < dnfMs ? oldResult : dnfMs;
    sum += added - removed;

    let position = 0;
    for (let end = lastIndex; position < end;) {
      const middle = (position + end) >> 1;
      if (sorted[middle] < removed) position = middle + 1;
      else end = middle;
    }
    // A read outside `sorted` is undefined, which ends either loop.
    let neighbor;
    while ((neighbor = sorted[position + 1]) < added) sorted[position++] = neighbor;
    while ((neighbor = sorted[position - 1]) > added) sorted[position--] = neighbor;
    sorted[position] = added;

    if (index < lastIndex) continue;
    let countedSum = sum;
    for (let offset = 0; offset < trimCount; offset++) {
      countedSum -= sorted[offset] + sorted[lastIndex - offset];
    }
    averages[index - lastIndex] = countedSum < dnfMs ? countedSum / countedSize : DNF;
  }
  return averages;
}

/** Returns the average of all `entries`: ao5 for five, mo3 for three. */
export function computeAverageMs(entries) {
  return roundAverageMs(computeRollingAverages(entries.map(getResultMs), entries.length)[0]);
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
  let sum = 0;
  let finishedCount = 0;
  for (let index = 0; index < results.length; index++) {
    if (results[index] === DNF) continue;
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
