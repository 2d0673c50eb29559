import { createTimeline } from '../../../components/playback/timeline';
import LESSONS from '../../../data/lessons.json';
import { createPalette } from '../../../puzzles/palette';
import {
  createRandomStates,
  LESSON_GOALS,
  puzzle,
} from '../../../solvers/beginner/__tests__/support/goals';
import { solveBeginner } from '../../../solvers/beginner/solveBeginner';
import { createHeldState } from '../../../solvers/cube/cubeOrientation';
import { createExample, getSavedStepIndex, splitStepText, summarizeProgress } from '../lessons';

const HELD_STATE = createHeldState('U');
const STEPS = LESSONS.flatMap((lesson) =>
  lesson.steps.map((step) => ({
    name: `${lesson.id}: ${step.title}`,
    lesson,
    step,
    example: createExample(lesson, step, HELD_STATE),
  })),
);

function listCaseKeys(lessonId, caseIds = []) {
  return caseIds.map((caseId) => `${lessonId} ${caseId}`);
}

describe.each(STEPS.filter(({ step }) => step.caseIds))('$name', ({ step, example }) => {
  const solution = solveBeginner(example.state, 'U');

  it('shows the cases that it names, and leads to its next case', () => {
    const expectedIds = step.caseIds.concat(step.nextCaseId ?? []);
    const caseIds = solution.stages.flatMap((stage) => stage.caseIds);

    expect(caseIds.slice(0, expectedIds.length)).toEqual(expectedIds);
  });

  it('plays the same moves as the solver', () => {
    expect(solution.moves.slice(0, example.moves.length)).toEqual(example.moves);
  });
});

it.each(STEPS.filter(({ step }) => step.moves && !step.nextCaseId))(
  '$name reaches the goal of its lesson',
  ({ lesson, example }) => {
    const isGoalReached = LESSON_GOALS[lesson.id] ?? puzzle.isSolved;

    expect(isGoalReached(puzzle.applyMoves(example.state, example.moves))).toBe(true);
  },
);

it('teaches exactly the cases that the solver meets, in the lesson that each stage links to', () => {
  const solverKeys = createRandomStates(80, 2)
    .flatMap((state) => solveBeginner(state, 'U').stages)
    .flatMap(({ lessonId, caseIds }) => listCaseKeys(lessonId, caseIds));
  const lessonKeys = STEPS.flatMap(({ lesson, step }) => listCaseKeys(lesson.id, step.caseIds));

  expect(new Set(lessonKeys)).toEqual(new Set(solverKeys));
});

it('dims all but the centers and the highlighted pieces', () => {
  const { example } = STEPS.find(({ step }) => step.caseIds?.[0] === 'crossFacingUp');

  const dimmedIndices = createTimeline({ puzzle, ...example }).getDimmedIndices(0);

  const visibleColors = example.state.stickers.filter((_, index) => !dimmedIndices.includes(index));
  expect(visibleColors.sort().join('')).toBe('BBDFFLLRRUUUUU');
});

it('resolves every placeholder in the text', () => {
  for (const { step } of STEPS) {
    const parts = splitStepText(step.text, createPalette('cube'));
    expect(parts.map(({ text }) => text).join('')).not.toMatch(/[[\]{}]/);
  }
});

it.each([
  [{ stepIndex: 2 }, 2],
  [{ done: true }, 0],
  [{ stepIndex: 99 }, 0],
])('reopens a lesson with progress %j at step index %i', (notation, expectedIndex) => {
  expect(getSavedStepIndex(LESSONS[0], { notation })).toBe(expectedIndex);
});

it('continues at the first unfinished lesson', () => {
  const progress = { notation: { done: true }, pieces: { done: false }, cross: { done: true } };

  expect(summarizeProgress(progress)).toEqual({ doneCount: 2, nextIndex: 1 });
});
