/**
 * Finds a shortest Clock solution over all 15 pin sets of each side.
 *
 * Turns commute, and the two sides share only the corners. Each side lists the ways to solve its own
 * center and edge dials, with their effect on the corners. The shortest pair whose effects also
 * solve the corners is the solution.
 */

import { CORNERS, HOUR_COUNT, mirrorPins, SIDE_DIAL_COUNT } from '../../puzzles/clock/dials';
import { getResidue } from '../../puzzles/modular';
import { getTables } from '../search/tableStore';
import { createSubtraction, packCorners } from './corners';
import { FULL_TURN_TABLE_SET } from './fullTurnTables';
import { createSideSearch } from './sideSearch';

/** The back dials in the order of the front dials before them. */
const BACK_INDICES_FROM_FRONT = [11, 10, 9, 14, 13, 12, 17, 16, 15];

function findShortestPair(front, back, subtractCorners) {
  let pair = { length: Infinity };
  for (const frontRemainder of front.remainders) {
    const backRemainder = subtractCorners(0, frontRemainder);
    const length = front.turnCounts[frontRemainder] + back.turnCounts[backRemainder];
    if (length < pair.length) pair = { length, frontRemainder, backRemainder };
  }
  return pair;
}

/** Returns `{ frontTurns, backTurns }` as `{ pins, hours }`, each as seen from its own side. */
export function solveDials(dials, job) {
  const tables = getTables(FULL_TURN_TABLE_SET, job);
  const subtractCorners = createSubtraction(tables.pairDifferences);

  // Both sides are solved as seen from the front, where the back dials run anticlockwise.
  const frontTargets = dials.slice(0, SIDE_DIAL_COUNT).map((hour) => getResidue(-hour, HOUR_COUNT));
  const backTargets = BACK_INDICES_FROM_FRONT.map((index) => dials[index]);
  const cornerTargets = packCorners(CORNERS.map(({ dialIndex }) => frontTargets[dialIndex]));
  const front = createSideSearch(frontTargets, cornerTargets, tables, job);
  const back = createSideSearch(backTargets, 0, tables, job);

  for (;;) {
    const { length, frontRemainder, backRemainder } = findShortestPair(
      front,
      back,
      subtractCorners,
    );
    // Any pair that is not listed yet has at least one of these lengths.
    const frontBound = front.getNextLength() + back.minLength;
    const backBound = back.getNextLength() + front.minLength;
    if (length <= Math.min(frontBound, backBound)) {
      return {
        frontTurns: front.listTurns(frontRemainder),
        backTurns: back
          .listTurns(backRemainder)
          .map(({ pins, hours }) => ({ pins: mirrorPins(pins), hours: -hours })),
      };
    }
    (frontBound <= backBound ? front : back).searchNextLength();
  }
}
