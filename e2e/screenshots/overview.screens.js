import LESSONS from '../../src/data/lessons.json';
import { waitForAnimation } from '../support/animation';
import { openApp, openTile, tapButton } from '../support/app';
import { openDraft } from '../support/entry';
import { test } from '../support/fixtures';
import { openFreePlay } from '../support/freePlay';
import { openLearn } from '../support/learn';
import { waitForPlayer } from '../support/player';
import { createSolution } from '../support/playerSolutions';
import { getSolvedCard, openMethodChoice } from '../support/solving';
import { enterTime, getScramble, openTimer } from '../support/timer';

const SAMPLE_URL = '/?sample=times';
const SOLUTION = createSolution("R U2 B' D L2 F R' D2 B U' L F2 D' R2 U B2 L' F' U R2");

test('home with every tile filled', async ({ page, captureScreen }) => {
  const lessons = LESSONS.slice(0, 3).map(({ id }) => [id, { lessonId: id, done: true }]);
  const cube = { scramble: ['R', 'U'], moves: ['F'], race: { elapsedMs: 7000 } };
  const documents = {
    playback: { solution: SOLUTION, moveIndex: 6 },
    lessons: Object.fromEntries(lessons),
    freePlay: { lastPuzzleId: '333', hasSeenHint: true, cubes: { 333: cube } },
  };
  await openApp(page, { documents, url: SAMPLE_URL });
  await page.getByText('Streak: 6 days').waitFor();
  await captureScreen('overview-home');
});

test('entry', async ({ page, captureScreen }) => {
  await openDraft(page, { state: SOLUTION.state });
  await waitForAnimation(page);
  await captureScreen('overview-entry');
});

test('methods and player', async ({ page, captureScreen }) => {
  await openMethodChoice(page);
  await getSolvedCard(page, 'Full CFOP').waitFor();
  await captureScreen('overview-methods');
  await getSolvedCard(page).tap();
  await waitForPlayer(page);
  await tapButton(page, /^Step 4:/);
  await waitForAnimation(page);
  await captureScreen('overview-player');
});

test('free play', async ({ page, captureScreen }) => {
  await openFreePlay(page, { cube: { scramble: SOLUTION.moves } });
  await waitForAnimation(page);
  await captureScreen('overview-free-play');
});

test('lesson', async ({ page, captureScreen }) => {
  await openLearn(page, 4);
  await captureScreen('overview-learn');
  await tapButton(page, /^5\. /);
  await waitForAnimation(page);
  await captureScreen('overview-lesson');
});

test('timer and stats', async ({ page, captureScreen }) => {
  await openTimer(page, { url: SAMPLE_URL });
  await enterTime(page, '11.08');
  await getScramble(page).waitFor();
  await captureScreen('overview-timer');
  await tapButton(page, 'Back');
  await openTile(page, 'Stats');
  await waitForAnimation(page);
  await captureScreen('overview-stats');
});
