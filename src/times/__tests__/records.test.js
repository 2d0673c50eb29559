import { createSessionSummarizer } from '../records';
import { createEntries, SESSION } from './support/entries';

const FILTER = { puzzleId: SESSION.puzzleId, sessionId: SESSION.id };

function summarizeLatest(results) {
  const times = createEntries(results);
  return createSessionSummarizer(FILTER)(times, times.at(-1));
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
  const summarize = createSessionSummarizer(FILTER);

  times.forEach((entry, index) => {
    const history = times.slice(0, index + 1);
    expect(summarize(history, entry)).toEqual(createSessionSummarizer(FILTER)(history, entry));
  });
});

it('follows an edit of an earlier solve', () => {
  const [first, second] = createEntries([10, 12]);
  const summarize = createSessionSummarizer(FILTER);
  summarize([first, second], second);

  expect(summarize([{ ...first, penalty: 'dnf' }, second], second).bestMs).toBe(12000);
});
