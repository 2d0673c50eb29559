/**
 * A result is a time in milliseconds with its penalty applied, at the precision of WCA regulations
 * 9f1 and 9f2. A DNF is `Infinity`, so that it sorts last, and a missing result is `null`.
 */

export const DNF = Infinity;
export const PENALTIES = ['none', 'plus2', 'dnf'];
export const MAX_SOLVE_MS = 24 * 60 * 60 * 1000;
export const PLUS_TWO_MS = 2000;

const WHOLE_SECONDS_FROM_MS = 10 * 60 * 1000;
const TIME_TEXT_PATTERN = /^(?:(?:(\d+):)?(\d+):)?(\d*)(?:[.,](\d{1,3}))?$/;

export function truncateSingleMs(ms) {
  return ms - (ms % (ms < WHOLE_SECONDS_FROM_MS ? 10 : 1000));
}

export function roundAverageMs(ms) {
  const unitMs = ms > WHOLE_SECONDS_FROM_MS ? 1000 : 10;
  return Math.round(ms / unitMs) * unitMs;
}

export function getResultMs({ ms, penalty }) {
  if (penalty === 'dnf') return DNF;
  return truncateSingleMs(penalty === 'plus2' ? ms + PLUS_TWO_MS : ms);
}

function padNumber(value) {
  return String(value).padStart(2, '0');
}

/** Returns "9.87", "1:02.50", "10:00", "1:02:03", "DNF" or "–". Extra precision is truncated. */
export function formatTime(ms) {
  if (ms === null) return '–';
  if (ms === DNF) return 'DNF';
  const seconds = Math.floor(ms / 1000);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const fraction = ms < WHOLE_SECONDS_FROM_MS ? `.${padNumber(Math.floor(ms / 10) % 100)}` : '';
  if (hours > 0) return `${hours}:${padNumber(minutes % 60)}:${padNumber(seconds % 60)}`;
  if (minutes > 0) return `${minutes}:${padNumber(seconds % 60)}${fraction}`;
  return `${seconds}${fraction}`;
}

/** Returns an entry's result, followed by "+" if it includes a +2. */
export function formatEntry(entry) {
  return `${formatTime(getResultMs(entry))}${entry.penalty === 'plus2' ? '+' : ''}`;
}

/** Returns the milliseconds of "12.34", "12,34", "1:02.5" or "1:02:03", or null for other text. */
export function parseTime(text) {
  const match = TIME_TEXT_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, hours, minutes, seconds, fraction = ''] = match;
  if (seconds === '' && (fraction === '' || minutes)) return null;
  if ((minutes && Number(seconds) >= 60) || (hours && Number(minutes) >= 60)) return null;
  const totalSeconds = Number(hours ?? 0) * 3600 + Number(minutes ?? 0) * 60 + Number(seconds);
  return totalSeconds * 1000 + Number(fraction.padEnd(3, '0'));
}
