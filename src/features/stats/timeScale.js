import { formatTime } from '../../times/results';

const STEPS_MS = [
  ...[0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 15, 30].map((seconds) => seconds * 1000),
  ...[1, 2, 5, 10, 30, 60, 180, 360, 720].map((minutes) => minutes * 60000),
];
const MAX_SAMPLE_COUNT = 1000;

/** Returns the smallest round duration that divides `rangeMs` into at most `stepCount` steps. */
export function chooseStepMs(rangeMs, stepCount) {
  return STEPS_MS.find((stepMs) => stepMs * stepCount >= rangeMs) ?? STEPS_MS.at(-1);
}

/** Returns an evenly spaced sample of the results that are not DNFs, in ascending order. */
export function sampleFinishedResults(results) {
  const finished = results.filter(Number.isFinite);
  const stride = Math.ceil(finished.length / MAX_SAMPLE_COUNT);
  const sample = [];
  for (let index = 0; index < finished.length; index += stride) sample.push(finished[index]);
  return sample.sort((a, b) => a - b);
}

export function getQuantile(sortedValues, fraction) {
  return sortedValues[Math.round((sortedValues.length - 1) * fraction)];
}

/** Formats a scale mark without trailing zeros: "12", "12.5", "1:30". */
export function formatMark(ms) {
  return formatTime(ms).replace(/\.00$|(\.\d)0$/, '$1');
}
