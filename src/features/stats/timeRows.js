import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getDayRange } from '../../times/streak';

export const COLUMN_COUNT = 3;

export function formatDay(date, today) {
  const recentName = ['Today', 'Yesterday'][differenceInCalendarDays(today, date)];
  return recentName ?? format(date, 'd MMM yyyy');
}

export function formatDayAndTime(date, today) {
  return `${formatDay(date, today)}, ${format(date, 'HH:mm')}`;
}

/**
 * Returns the list rows of the last `entryCount` of the date-ordered `entries`, newest first:
 * `{ type: 'day', date }` before each day's `{ type: 'times', entries }`.
 */
export function createTimeRows(entries, entryCount) {
  const firstIndex = Math.max(0, entries.length - entryCount);
  const rows = [];
  let end = entries.length;
  while (end > firstIndex) {
    const date = new Date(entries[end - 1].createdAt);
    const dayStart = Math.max(firstIndex, Math.min(getDayRange(entries, date)[0], end - 1));
    rows.push({ type: 'day', key: `day-${entries[end - 1].id}`, date });
    while (end > dayStart) {
      const rowEntries = entries.slice(Math.max(dayStart, end - COLUMN_COUNT), end).reverse();
      rows.push({ type: 'times', key: rowEntries[0].id, entries: rowEntries });
      end -= rowEntries.length;
    }
  }
  return rows;
}
