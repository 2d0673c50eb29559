import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../__tests__/support/renderApp';
import LESSONS from '../../../data/lessons.json';

function renderLearn(doneLessonIds = [], route = 'Learn') {
  const entries = doneLessonIds.map((lessonId) => [lessonId, { lessonId, done: true }]);
  return renderApp({ route, documents: { lessons: Object.fromEntries(entries) } });
}

it('starts at lesson 1 when none is done', async () => {
  await renderLearn();

  fireEvent.press(screen.getByText('Start · Lesson 1'));

  expect(await screen.findByText('Lesson 1 of 9')).toBeOnTheScreen();
});

it('ticks done lessons and continues at the first unfinished one', async () => {
  await renderLearn(['notation', 'cross']);

  expect(screen.getByLabelText('3. The white cross, done')).toBeOnTheScreen();
  expect(screen.getByText('Continue · Lesson 2')).toBeOnTheScreen();
});

it('says when every lesson is done', async () => {
  await renderLearn(LESSONS.map(({ id }) => id));

  expect(screen.getByText('Every lesson done')).toBeOnTheScreen();
});

it('shows the progress on Home', async () => {
  await renderLearn(['notation', 'cross'], null);

  expect(screen.getByText('2 of 9')).toBeOnTheScreen();
});

it('opens color entry from "Help with my cube"', async () => {
  await renderLearn();

  fireEvent.press(screen.getByText('Help with my cube'));
  fireEvent.press(screen.getByLabelText('Enter its colours'));

  expect(await screen.findByText('Enter colours')).toBeOnTheScreen();
});
