/**
 * A cost table holds, for part of a state, a cost that grows with its distance from the goal. Its
 * breadth-first search stops at `maxDistance`, and all further entries count as one move more.
 *
 * The exponent makes a sum of costs favor progress on the part that is furthest from its goal.
 */
export function getCost(distance) {
  return Math.ceil(4 * distance ** 1.5);
}
