import { CORNER_RANGE, createSubtraction } from './corners';
import { findFullTurns, listFullTurnCorners } from './fullTurnTables';
import { createPartialSolver, listPartialTurns } from './partialTurns';

const UNREACHED_COUNT = 255;
const SOLUTIONS_PER_POLL = 16;

/**
 * Lists, by increasing length, the ways to advance the center and edge dials of one side by
 * `targets`. Each leaves a remainder: `cornerTargets` minus its effect on the corners.
 * `turnCounts[remainder]` is the length of the shortest way to that remainder so far.
 */
export function createSideSearch(targets, cornerTargets, tables, job) {
  const subtractCorners = createSubtraction(tables.pairDifferences);
  const getPartialSolutions = createPartialSolver(targets);
  const turnCounts = new Uint8Array(CORNER_RANGE).fill(UNREACHED_COUNT);
  const partialSolutions = new Array(CORNER_RANGE).fill(null);
  const remainders = [];
  let nextLength = 0;

  function addRemainders(partialSolution, fullTurnCount) {
    const { corners, fullHours } = partialSolution;
    const start = subtractCorners(cornerTargets, corners);
    const fullTurnCorners = listFullTurnCorners(tables, fullHours, fullTurnCount);
    for (let index = 0; index < fullTurnCorners.length; index++) {
      const remainder = subtractCorners(start, fullTurnCorners[index]);
      if (partialSolutions[remainder] !== null) continue;
      turnCounts[remainder] = nextLength;
      partialSolutions[remainder] = partialSolution;
      remainders.push(remainder);
    }
  }

  function searchNextLength() {
    for (let partialTurnCount = 0; partialTurnCount <= nextLength; partialTurnCount++) {
      getPartialSolutions(partialTurnCount).forEach((solution, index) => {
        if (index % SOLUTIONS_PER_POLL === 0) job.checkCancelled();
        addRemainders(solution, nextLength - partialTurnCount);
      });
    }
    nextLength++;
  }

  while (remainders.length === 0) searchNextLength();

  return {
    turnCounts,
    remainders,
    minLength: nextLength - 1,
    getNextLength: () => nextLength,
    searchNextLength,

    /** Returns the `{ pins, hours }` turns that leave `remainder`. */
    listTurns(remainder) {
      const solution = partialSolutions[remainder];
      const start = subtractCorners(cornerTargets, solution.corners);
      return [
        ...listPartialTurns(solution),
        ...findFullTurns(tables, solution.fullHours, subtractCorners(start, remainder)),
      ];
    },
  };
}
