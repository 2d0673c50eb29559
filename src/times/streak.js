import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { countEntriesBefore } from './dateOrder';

/** Returns `[start, end)`: the indices of the date-ordered `times` on the local day of `date`. */
export function getDayRange(times, date) {
  return [date, addDays(date, 1)].map((day) =>
    countEntriesBefore(times, startOfDay(day).toISOString()),
  );
}

function hasTimerSolve(times, date) {
  const [start, end] = getDayRange(times, date);
  for (let index = start; index < end; index++) {
    if (times[index].source === 'timer') return true;
  }
  return false;
}

/** Counts the consecutive local days with a timer solve that end `today` or the day before. */
export function computeStreak(times, today) {
  const lastDay = hasTimerSolve(times, today) ? today : addDays(today, -1);
  let dayCount = 0;
  while (hasTimerSolve(times, addDays(lastDay, -dayCount))) dayCount++;
  return dayCount;
}
