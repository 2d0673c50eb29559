import LESSONS from '../../src/data/lessons.json';
import { openApp, openTile } from './app';

/** Opens Learn with the first `doneCount` lessons stored as done. */
export async function openLearn(page, doneCount = 0) {
  const entries = LESSONS.slice(0, doneCount).map(({ id }) => [id, { lessonId: id, done: true }]);
  await openApp(page, { documents: { lessons: Object.fromEntries(entries) } });
  await openTile(page, 'Learn');
}
