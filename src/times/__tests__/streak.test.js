import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { runSteps } from '../steps';
import { computeStreak } from '../streak';
import { createEntries } from './support/entries';

const TODAY = new Date(2024, 5, 10, 9);

const countStreak = (times, today) => runSteps(computeStreak(times, today));

function createEntryOnDay(day, hour = 12, fields = {}) {
  return createEntries([{ createdAt: new Date(2024, 5, day, hour).toISOString(), ...fields }])[0];
}

/** Jest cannot change its own time zone, so this runs `computeStreak` in another process. */
function computeStreakInZone(timeZone, timestamps, now) {
  const getUrl = (file) => JSON.stringify(pathToFileURL(path.join(__dirname, file)));
  const times = timestamps.map((createdAt) => ({ createdAt, source: 'timer' }));
  const script = `
    require('node:module').register(${getUrl('../../../scripts/sourceModuleHooks.mjs')});
    Promise.all([import(${getUrl('../streak.js')}), import(${getUrl('../steps.js')})]).then(
      ([{ computeStreak }, { runSteps }]) => process.stdout.write(
        String(runSteps(computeStreak(${JSON.stringify(times)}, new Date('${now}'))))));
  `;
  const env = { ...process.env, TZ: timeZone };
  return Number(execFileSync(process.execPath, ['--no-warnings', '-e', script], { env }));
}

it.each([
  ['no solves', [], 0],
  ['yesterday and today', [9, 10], 2],
  ['days ending yesterday', [8, 9], 2],
  ['days ending before yesterday', [7, 8], 0],
  ['days on both sides of a gap', [6, 7, 9, 10, 10], 2],
])('counts %s', (_, days, expectedStreak) => {
  const times = days.map((day) => createEntryOnDay(day));

  expect(countStreak(times, TODAY)).toBe(expectedStreak);
});

it('counts calendar days, not periods of 24 hours', () => {
  expect(countStreak([createEntryOnDay(9, 23), createEntryOnDay(10, 0)], TODAY)).toBe(2);
});

it('ignores free-play results', () => {
  expect(countStreak([createEntryOnDay(10, 8, { source: 'freeplay' })], TODAY)).toBe(0);
});

it.each([
  ['23', ['2024-03-10T04:30', '2024-03-11T03:30', '2024-03-11T04:10']],
  ['25', ['2024-11-03T03:50', '2024-11-04T04:50', '2024-11-05T04:50']],
])('holds across a day of %s hours', (_, utcTimes) => {
  const timestamps = utcTimes.map((time) => `${time}:00.000Z`);

  expect(computeStreakInZone('America/New_York', timestamps, timestamps.at(-1))).toBe(3);
});
