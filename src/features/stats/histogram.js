import { DNF } from '../../times/results';
import { chooseStepMs, formatMark, getQuantile, sampleFinishedResults } from './timeScale';

const MAX_STEP_COUNT = 9;
const OUTLIER_FRACTION = 0.02;

/** Returns `{ label, count }` per range of times. The first and last range take in the outliers. */
export function computeHistogram(results) {
  const sample = sampleFinishedResults(results);
  if (sample.length === 0) return [];
  const lowMs = getQuantile(sample, OUTLIER_FRACTION);
  const highMs = getQuantile(sample, 1 - OUTLIER_FRACTION);
  const stepMs = chooseStepMs(highMs - lowMs, MAX_STEP_COUNT);
  const firstStep = Math.floor(lowMs / stepMs);
  const lastIndex = Math.floor(highMs / stepMs) - firstStep;

  const counts = Array(lastIndex + 1).fill(0);
  let hasLowOutlier = false;
  let hasHighOutlier = false;
  const dnf = DNF;
  for (let resultIndex = 0; resultIndex < results.length; resultIndex++) {
    const ms = results[resultIndex];
    if (ms === dnf) continue;
    const index = ((ms / stepMs) | 0) - firstStep;
    if (index < 0) {
      hasLowOutlier = true;
      counts[0]++;
    } else if (index > lastIndex) {
      hasHighOutlier = true;
      counts[lastIndex]++;
    } else {
      counts[index]++;
    }
  }

  function getLabel(index) {
    const [from, to] = [index, index + 1].map((step) => formatMark((firstStep + step) * stepMs));
    const isOpenBelow = index === 0 && hasLowOutlier;
    const isOpenAbove = index === lastIndex && hasHighOutlier;
    if (isOpenBelow) return isOpenAbove ? 'All' : `< ${to}`;
    return isOpenAbove ? `${from}+` : `${from}–${to}`;
  }
  return counts.map((count, index) => ({ label: getLabel(index), count }));
}
