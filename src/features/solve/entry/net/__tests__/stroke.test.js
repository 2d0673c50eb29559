import { createStrokeTracker } from '../stroke';

const SIDE = 30;
const STICKER_ROW = Array.from({ length: 7 }, (_, index) => ({
  index,
  polygon: [
    [index * SIDE, 0],
    [(index + 1) * SIDE, 0],
    [(index + 1) * SIDE, SIDE],
    [index * SIDE, SIDE],
  ],
}));

function traceStroke([startX, ...otherXs]) {
  const tracker = createStrokeTracker();
  tracker.beginStroke(STICKER_ROW, [startX, SIDE / 2]);
  for (const x of otherXs) tracker.extendStroke(STICKER_ROW, [x, SIDE / 2]);
  return tracker.endStroke();
}

it('includes every sticker between two distant touch events', () => {
  expect(traceStroke([5, 205])).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

it('treats a small slip across an edge as a tap', () => {
  expect(traceStroke([28, 33])).toEqual([0]);
});

it('lists a sticker once when the drag returns to it', () => {
  expect(traceStroke([15, 45, 15])).toEqual([0, 1]);
});

it('accepts a drag that starts outside the face', () => {
  expect(traceStroke([-40, 45])).toEqual([0, 1]);
});
