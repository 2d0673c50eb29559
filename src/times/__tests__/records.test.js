import { createSessionSummarizer, ENTRIES_PER_BATCH } from '../records';
import { runSteps } from '../steps';
import { createEntries, SESSION } from './support/entries';

const FILTER = { puzzleId: SESSION.puzzleId, sessionId: SESSION.id };

function createSummarizer() {
  const summarizeTimes = createSessionSummarizer(FILTER);
  return (times, latestEntry) => runSteps(summarizeTimes(times, latestEntry));
}

function summarizeLatest(results) {
  const times = createEntries(results);
  return createSummarizer()(times, times.at(-1));
}

it('counts only the timer solves of the session', () => {
  const others = [{ sessionId: 'other' }, { puzzleId: '222' }, { source: 'freeplay' }];

  expect(summarizeLatest([...others, 12])).toMatchObject({ count: 1, bestMs: 12000 });
});

it('names each record that the latest solve beat', () => {
  expect(summarizeLatest([14, 13, 12, 11, 10, 9]).puzzleRecords).toEqual(['single', 'ao5']);
});

it.each([[[10]], [[10.001, 10]], [[10, 'DNF']]])('finds no record in %j', (results) => {
  expect(summarizeLatest(results).puzzleRecords).toEqual([]);
});

it('tells a session record from a puzzle record', () => {
  expect(summarizeLatest([{ ms: 5000, sessionId: 'other' }, 12, 11])).toMatchObject({
    puzzleRecords: [],
    sessionRecords: ['single'],
  });
});

it('gives the same figures solve by solve as all at once', () => {
  const times = createEntries(Array.from({ length: 40 }, (_, index) => 10 + ((index * 7) % 11)));
  const summarize = createSummarizer();

  times.forEach((entry, index) => {
    const history = times.slice(0, index + 1);
    expect(summarize(history, entry)).toEqual(createSummarizer()(history, entry));
  });
});

it('follows an edit of an earlier solve', () => {
  const [first, second] = createEntries([10, 12]);
  const summarize = createSummarizer();
  summarize([first, second], second);

  expect(summarize([{ ...first, penalty: 'dnf' }, second], second).bestMs).toBe(12000);
});

it('finds an average that spans two batches', () => {
  const [slow, fast, latest] = createEntries([20, 10, 10]);
  const times = [...Array(ENTRIES_PER_BATCH - 2).fill(slow), ...Array(4).fill(fast), latest];

  expect(createSummarizer()(times, latest)).toMatchObject({
    ao5Ms: 10000,
    puzzleRecords: ['ao12'],
  });
});
