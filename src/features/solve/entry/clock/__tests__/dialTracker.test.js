import { getSideLayout } from '../../../../../components/diagrams/ClockSide';
import { createDialTracker } from '../dialTracker';

// Dials are 100 points apart, and the center dial is at [200, 200].
const LAYOUT = getSideLayout(400);

it.each([
  [0, [200, 165]],
  [3, [235, 200]],
  [7, [183, 230]],
  [11, [183, 170]],
])('points the hand to %i for a touch at %j', (hour, point) => {
  expect(createDialTracker().beginTouch(LAYOUT, 0, point)).toEqual({ dialIndex: 4, hour });
});

it('only selects a dial that is touched on its hub', () => {
  expect(createDialTracker().beginTouch(LAYOUT, 1, [102, 103])).toEqual({
    dialIndex: 9,
    hour: null,
  });
});

it('keeps turning the first dial when the finger reaches another', () => {
  const tracker = createDialTracker();
  tracker.beginTouch(LAYOUT, 0, [200, 200]);

  tracker.moveTouch(LAYOUT, [100, 200]);

  expect(tracker.endTouch()).toEqual({ dialIndex: 4, hour: 9 });
});

it('ignores a touch that begins on the case', () => {
  const tracker = createDialTracker();
  tracker.beginTouch(LAYOUT, 0, [200, 15]);

  expect(tracker.moveTouch(LAYOUT, [200, 80])).toBeNull();
});
