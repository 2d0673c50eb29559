import { computeMeanMs } from '../../times/averages';
import { formatTime } from '../../times/results';

export function computeRecentMeanMs({ recentMs }) {
  return computeMeanMs(recentMs);
}

/** Returns "Best 1.20 · Mean 1.54" for a record of the trainer. */
export function formatRecord(record) {
  return `Best ${formatTime(record.bestMs)} · Mean ${formatTime(computeRecentMeanMs(record))}`;
}
