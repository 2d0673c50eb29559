import { addDays } from 'date-fns/addDays';
import { getPuzzle } from '../src/puzzles/catalog';
import { createRandom, getRandomIndex } from '../src/puzzles/random';
import { createRandomMoves } from '../src/puzzles/randomMoves';
import { createAppStore } from '../src/store/createAppStore';

const PUZZLE_ID = '333';
const DAY_COUNT = 100;
const STREAK_DAY_COUNT = 6;
const FIRST_MEAN_MS = 21000;
const LAST_MEAN_MS = 14500;
const SOLVE_INTERVAL_MS = 60000;

function choosePenalty(random) {
  const value = random();
  if (value < 0.02) return 'dnf';
  return value < 0.06 ? 'plus2' : 'none';
}

/** Returns `{ sessions, times }` of someone who has improved over the 100 days before `now`. */
function createSampleHistory(now) {
  const random = createRandom(7);
  const session = {
    id: 'sample-session',
    puzzleId: PUZZLE_ID,
    name: 'Sample',
    createdAt: addDays(now, -DAY_COUNT).toISOString(),
  };
  const times = [];

  function addEntry(date, meanMs, fields) {
    times.push({
      id: `sample-${times.length}`,
      sessionId: session.id,
      puzzleId: PUZZLE_ID,
      ms: Math.round(meanMs * (0.7 + 0.2 * (random() + random() + random()))),
      penalty: choosePenalty(random),
      scramble: createRandomMoves(getPuzzle(PUZZLE_ID), 20, random).join(' '),
      source: 'timer',
      createdAt: new Date(date).toISOString(),
      ...fields,
    });
  }

  for (let age = DAY_COUNT; age >= 0; age--) {
    if (age === STREAK_DAY_COUNT || (age > STREAK_DAY_COUNT && random() < 0.4)) continue;
    const meanMs = LAST_MEAN_MS + ((FIRST_MEAN_MS - LAST_MEAN_MS) * age) / DAY_COUNT;
    for (let count = 2 + getRandomIndex(14, random); count > 0; count--) {
      addEntry(addDays(now, -age) - count * SOLVE_INTERVAL_MS, meanMs);
    }
  }
  times.at(-2).note = 'PLL skip';
  for (const [age, turnCount] of [96, 81, 88].entries()) {
    const fields = { sessionId: null, source: 'freeplay', penalty: 'none', turnCount };
    addEntry(addDays(now, -age), turnCount * 1100, fields);
  }
  return { sessions: [session], times };
}

/** Adds a sample history to `services.storage`. A second call adds nothing. */
export async function addSampleTimes(services) {
  const store = createAppStore(services);
  await store.getState().loadData();
  await store.getState().importTimes(createSampleHistory(Date.now())).result;
}
