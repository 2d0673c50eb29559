import { createFieldError } from '../importErrors';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(.*)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)\b(.*)$/;
const DAY_AND_NAME_PATTERN = /^(\d\d?)[-. ]+([a-z]{3})[a-z]*[-., ]+(\d{4}|\d\d)\b(.*)$/i;
const NAME_AND_DAY_PATTERN = /^([a-z]{3})[a-z]*[. ]+(\d\d?)[, ]+(\d{4})(.*)$/i;
const CLOCK_PATTERN =
  /^(?:[T,\s]+(\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s*([ap]m)?\s*(Z|UTC|GMT|([+-])(\d\d):?(\d\d)?)?)?$/i;
const MONTH_COUNT = 12;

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

/** Returns the epoch milliseconds of `text`, in local time unless it has a zone. Throws a RowError. */
export function parseDateText(text, dateOrder) {
  const date = splitDate(text, dateOrder);
  const clock = date && CLOCK_PATTERN.exec(date[3]);
  if (!clock) throw createFieldError('date', text);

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
  if (!clock[6]) return new Date(year, monthIndex, day, hours, minutes, seconds, ms).getTime();
  const offsetMinutes = Number(clock[8] ?? 0) * 60 + Number(clock[9] ?? 0);
  const utcMinutes = clock[7] === '-' ? minutes + offsetMinutes : minutes - offsetMinutes;
  return Date.UTC(year, monthIndex, day, hours, utcMinutes, seconds, ms);
}
