import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { countEntriesBefore } from './dateOrder';

function findDayStart(times, date) {
  return countEntriesBefore(times, startOfDay(date).toISOString());
}

/** Returns `[start, end)`: the indices of the date-ordered `times` on the local day of `date`. */
export function getDayRange(times, date) {
  return [findDayStart(times, date), findDayStart(times, addDays(date, 1))];
}

function hasTimerSolve(times, start, end) {
  for (let index = start; index < end; index++) {
    if (times[index].source === 'timer') return true;
  }
  return false;
}

/** Steps that count the consecutive local days with a timer solve, ending `today` or the day before. */
export function* computeStreak(times, today) {
  let end = findDayStart(times, addDays(today, 1));
  let dayCount = 0;
  for (let age = 0, day = startOfDay(today); ; age++, day = startOfDay(day.getTime() - 1)) {
    const start = countEntriesBefore(times, day.toISOString());
    if (hasTimerSolve(times, start, end)) dayCount++;
    else if (age > 0) return dayCount;
    end = start;
    yield 1 - end / (times.length || 1);
  }
}
