import { createRandom, shuffleItems } from '../../puzzles/random';
import { mergeByDate, sortByDate } from '../dateOrder';
import { createEntries } from './support/entries';

it('sorts shuffled entries', () => {
  const entries = createEntries(Array(200).fill(10));

  expect(sortByDate(shuffleItems(entries, createRandom(1)))).toEqual(entries);
});

it('keeps the order of entries with the same date', () => {
  const [first, later] = createEntries([10, 11]);
  const second = { ...first, id: 'second' };

  expect(mergeByDate([first, later], [second])).toEqual([first, second, later]);
});
