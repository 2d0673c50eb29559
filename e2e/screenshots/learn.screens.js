import { waitForAnimation } from '../support/animation';
import { tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { openLearn } from '../support/learn';
import { playToSolved, waitForPlayer } from '../support/player';
import { openMethodChoice } from '../support/solving';

/** `[lesson number, step number]` by screenshot name. */
const LESSON_STEPS = {
  'lesson-notation': [1, 1],
  'lesson-goal': [3, 1],
  'lesson-corner': [4, 2],
  'lesson-left': [5, 4],
  'lesson-top-cross': [6, 3],
  'lesson-top-corners': [8, 2],
  'lesson-last': [9, 7],
};

test('learn', async ({ page, captureScreen }) => {
  await openLearn(page);
  await captureScreen('learn-empty');
  await tapButton(page, /^Help with my cube/);
  await captureScreen('learn-help');

  await openLearn(page, 9);
  await captureScreen('learn-complete');

  await openLearn(page, 3);
  await page.getByRole('button', { name: /^9\. / }).scrollIntoViewIfNeeded();
  await captureScreen('learn-lessons');
});

test('lessons', async ({ page, captureScreen }) => {
  await openLearn(page, 3);
  for (const [name, [lessonNumber, stepNumber]] of Object.entries(LESSON_STEPS)) {
    await tapButton(page, new RegExp(`^${lessonNumber}\\. `));
    for (let number = 1; number < stepNumber; number++) await tapButton(page, 'Next step');
    await waitForAnimation(page);
    await captureScreen(name);
    await tapButton(page, 'Back');
  }
  await captureScreen('learn-saved-steps');
  await page.getByRole('button', { name: /^Continue/ }).scrollIntoViewIfNeeded();
  await captureScreen('learn-continue');
});

test('patterns', async ({ page, captureScreen }) => {
  await openLearn(page);
  await tapButton(page, 'Patterns');
  await captureScreen('patterns');
  await page.getByRole('button', { name: /^Twin peaks/ }).scrollIntoViewIfNeeded();
  await captureScreen('patterns-end');

  await tapButton(page, /^Cube in a cube/);
  await playToSolved(page, 'Cube in a cube');
  await expect(page.getByText('That took 15 moves.')).toBeVisible();
  await captureScreen('pattern-finished');
});

test('beginner solution', async ({ page, captureScreen }) => {
  await openMethodChoice(page);
  await tapButton(page, /^Beginner, \d+ moves$/);
  await waitForPlayer(page);
  await tapButton(page, /^Corner 2/);
  await waitForAnimation(page);
  await captureScreen('player-beginner');
});
