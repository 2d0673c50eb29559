import { createRandom } from '../../../puzzles/random';
import {
  createRandomStates,
  LESSON_GOALS,
} from '../../../solvers/beginner/__tests__/support/goals';
import { followLessons } from './support/followLessons';

const random = createRandom(1);
const END_STATES = createRandomStates(150, 3).map((state) => followLessons(state, random));

it.each(Object.keys(LESSON_GOALS))('leads a reader to the goal of lesson "%s"', (lessonId) => {
  for (const endStates of END_STATES) {
    expect(LESSON_GOALS[lessonId](endStates[lessonId])).toBe(true);
  }
});
