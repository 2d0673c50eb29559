import { createShortlist } from '../stages/shortlist';

it('keeps the cheapest items, cheapest first', () => {
  const { addItem, listItems } = createShortlist(3);

  [7, 2, 9, 4, 0].forEach((cost) => addItem(`cost ${cost}`, cost));

  expect(listItems()).toEqual(['cost 0', 'cost 2', 'cost 4']);
});

it('sets a cost limit only when it is full', () => {
  const { addItem } = createShortlist(2);

  expect([7, 2, 4].map((cost) => addItem('item', cost))).toEqual([Infinity, 7, 4]);
});
