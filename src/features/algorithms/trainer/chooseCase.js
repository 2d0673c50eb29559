import { getSum } from '../../../puzzles/arrays';
import { clampValue } from '../../../puzzles/clampValue';
import { computeRecentMeanMs } from '../caseRecords';

const MIN_WEIGHT = 0.25;
const MAX_WEIGHT = 4;
const UNTIMED_WEIGHT = 2;

/** Returns per case the square of its recent mean over the average of those means, clamped. */
function computeWeights(cases, records) {
  const meansMs = cases.map(({ id }) => (records[id] ? computeRecentMeanMs(records[id]) : null));
  const knownMeansMs = meansMs.filter(Boolean);
  const averageMs = getSum(knownMeansMs) / knownMeansMs.length;
  return meansMs.map((meanMs) =>
    meanMs ? clampValue((meanMs / averageMs) ** 2, MIN_WEIGHT, MAX_WEIGHT) : UNTIMED_WEIGHT,
  );
}

/** Returns one of `cases` at random, with a higher probability for slow and untimed ones. */
export function chooseCase(cases, records, random) {
  const weights = computeWeights(cases, records);
  let remainingWeight = random() * getSum(weights);
  for (const [index, weight] of weights.entries()) {
    remainingWeight -= weight;
    if (remainingWeight < 0) return cases[index];
  }
  return cases.at(-1);
}
