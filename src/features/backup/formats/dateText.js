import { createFieldError, RowError } from '../importErrors';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(.*)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)\b(.*)$/;
const DAY_AND_NAME_PATTERN = /^(\d\d?)[-. ]+([a-z]{3})[a-z]*[-., ]+(\d{4}|\d\d)\b(.*)$/i;
const NAME_AND_DAY_PATTERN = /^([a-z]{3})[a-z]*[. ]+(\d\d?)[, ]+(\d{4})(.*)$/i;
const CLOCK_PATTERN =
  /^(?:[T,\s]+(\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s*([ap]m)?\s*(Z|UTC|GMT|([+-])(\d\d):?(\d\d)?)?)?$/i;
// A spreadsheet's count of days since 1900.
const SERIAL_DATE_PATTERN = /^\d{5}(?:[.,]\d+)?$/;
const MONTH_COUNT = 12;
const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function getMonthNumber(name) {
  return MONTH_NAMES.indexOf(name.toLowerCase()) + 1;
}

/** Returns 'dayFirst' or 'monthFirst' if the date `text` can only be read that way, else null. */
export function inferDateOrder(text) {
  const match = YEAR_LAST_PATTERN.exec(text);
  if (!match) return null;
  if (Number(match[1]) > MONTH_COUNT || match[2] === '.') return 'dayFirst';
  return Number(match[3]) > MONTH_COUNT ? 'monthFirst' : null;
}

/** Tests for a date such as 01/02/2024, whose day and month are not the same number. */
export function needsDateOrder(text) {
  const match = YEAR_LAST_PATTERN.exec(text);
  return match !== null && Number(match[1]) !== Number(match[3]);
}

/** Returns `[year, month, day, remaining text]`, or null. */
function splitDate(text, dateOrder) {
  let match = YEAR_FIRST_PATTERN.exec(text);
  if (match) return match.slice(1);
  match = YEAR_LAST_PATTERN.exec(text);
  if (match && dateOrder === 'monthFirst') return [match[4], match[1], match[3], match[5]];
  if (match) return [match[4], match[3], match[1], match[5]];
  match = DAY_AND_NAME_PATTERN.exec(text);
  if (match) return [match[3], getMonthNumber(match[2]), match[1], match[4]];
  match = NAME_AND_DAY_PATTERN.exec(text);
  return match && [match[3], getMonthNumber(match[1]), match[2], match[4]];
}

export function isDateText(text) {
  return splitDate(text.trim()) !== null;
}

function isCalendarDay(year, monthIndex, day) {
  const dayMs = Date.UTC(year, monthIndex, day);
  const isInMonth = day >= 1 && dayMs < Date.UTC(year, monthIndex + 1, 1);
  return monthIndex >= 0 && monthIndex < MONTH_COUNT && isInMonth;
}

/**
 * Returns `toEpochMs(wallClockMs)`, which reads the UTC fields of `wallClockMs` as local time. A
 * zone look-up is slow on Hermes, so it is done per day, except on a day when the clocks change.
 */
export function createLocalTimeConverter() {
  const offsetsByDay = new Map();

  function findOffsetMs(wallClockMs) {
    const date = new Date(wallClockMs);
    const day = [date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()];
    return new Date(...day, 0, 0, 0, wallClockMs % DAY_MS).getTime() - wallClockMs;
  }

  return function toEpochMs(wallClockMs) {
    const dayStartMs = wallClockMs - (wallClockMs % DAY_MS);
    if (!offsetsByDay.has(dayStartMs)) {
      const offsetMs = findOffsetMs(dayStartMs);
      const isConstant = offsetMs === findOffsetMs(dayStartMs + DAY_MS - 1);
      offsetsByDay.set(dayStartMs, isConstant ? offsetMs : null);
    }
    return wallClockMs + (offsetsByDay.get(dayStartMs) ?? findOffsetMs(wallClockMs));
  };
}

function createDateError(text) {
  if (!SERIAL_DATE_PATTERN.test(text)) return createFieldError('date', text);
  return new RowError(
    `A spreadsheet has saved the date as the number ${text}. Format that column as date and time.`,
  );
}

/** Returns the epoch milliseconds of `text`, in local time unless it has a zone. Throws a RowError. */
export function parseDateText(text, { dateOrder, toEpochMs }) {
  const date = splitDate(text, dateOrder);
  const clock = date && CLOCK_PATTERN.exec(date[3]);
  if (!clock) throw createDateError(text);

  const year = Number(date[0]) + (date[0].length === 2 ? 2000 : 0);
  const monthIndex = date[1] - 1;
  const day = Number(date[2]);
  const clockHours = Number(clock[1] ?? 0);
  const hours = clock[5] ? (clockHours % 12) + (/p/i.test(clock[5]) ? 12 : 0) : clockHours;
  const minutes = Number(clock[2] ?? 0);
  const seconds = Number(clock[3] ?? 0);
  const ms = clock[4] ? Number(clock[4].padEnd(3, '0').slice(0, 3)) : 0;
  if (!isCalendarDay(year, monthIndex, day) || clockHours > 23 || minutes > 59 || seconds > 59) {
    throw createFieldError('date', text);
  }
  const wallClockMs = Date.UTC(year, monthIndex, day, hours, minutes, seconds, ms);
  if (!clock[6]) return toEpochMs(wallClockMs);
  const offsetMs = (Number(clock[8] ?? 0) * 60 + Number(clock[9] ?? 0)) * MINUTE_MS;
  return clock[7] === '-' ? wallClockMs + offsetMs : wallClockMs - offsetMs;
}
