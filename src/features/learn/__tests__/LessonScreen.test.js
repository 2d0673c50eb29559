import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readStoredData } from '../../../__tests__/support/memoryStorage';
import { pressButton } from '../../../__tests__/support/pressing';
import { renderApp } from '../../../__tests__/support/renderApp';
import { getDefaultColorIds } from '../../../puzzles/palette';

function renderLesson(lessonId, documents) {
  return renderApp({ route: 'Lesson', params: { lessonId }, documents });
}

function createColorSettings(colorIds) {
  return { settings: { faceColours: { cube: { ...getDefaultColorIds('cube'), ...colorIds } } } };
}

it('goes forward and back through the steps', async () => {
  await renderLesson('cross');

  await pressButton('Next step');
  expect(screen.getByText('How to hold it')).toBeOnTheScreen();

  await pressButton('Previous step');
  expect(screen.getByText('The goal')).toBeOnTheScreen();
});

it('stores the step', async () => {
  const { storage } = await renderLesson('cross');

  await pressButton('Next step');

  await waitFor(() => expect(readStoredData(storage, 'lessons').cross.stepIndex).toBe(1));
});

it('opens at the step of the case that the player names', async () => {
  await renderApp({ route: 'Lesson', params: { lessonId: 'top-cross', caseId: 'topAngle' } });

  expect(screen.getByText('An L')).toBeOnTheScreen();
});

it('forgets the step when the lesson is finished', async () => {
  const lessons = { cross: { lessonId: 'cross', done: false, stepIndex: 7 } };
  const { storage } = await renderLesson('cross', { lessons });

  await pressButton('Finish lesson');

  await waitFor(() =>
    expect(readStoredData(storage, 'lessons').cross).toMatchObject({ done: true, stepIndex: 0 }),
  );
});

it('shows a chevron until overflowing text is scrolled to its end', async () => {
  await renderLesson('cross');
  const text = screen.getByTestId('step-text');
  fireEvent(text, 'layout', { nativeEvent: { layout: { width: 288, height: 100 } } });
  fireEvent(text, 'contentSizeChange', 288, 160);
  expect(screen.getByTestId('more-text')).toBeOnTheScreen();

  fireEvent.scroll(text, { nativeEvent: { contentOffset: { y: 60 } } });

  expect(screen.queryByTestId('more-text')).toBeNull();
});

it('plays a move when it is tapped', async () => {
  await renderLesson('notation');

  await pressButton('Step 3: L');

  await waitFor(() => expect(screen.getByLabelText("Step 4: L'")).toBeSelected(), {
    timeout: 5000,
  });
});

it('stores "Mark done"', async () => {
  const { storage } = await renderLesson('cross');

  await pressButton('Mark done');

  await waitFor(() => expect(readStoredData(storage, 'lessons').cross.done).toBe(true));
});

it('undoes "Mark done"', async () => {
  const lessons = { cross: { lessonId: 'cross', done: true } };
  const { storage } = await renderLesson('cross', { lessons });

  await pressButton('Mark not done');

  await waitFor(() => expect(readStoredData(storage, 'lessons').cross.done).toBe(false));
});

it('names the color that is opposite white in the user’s scheme', async () => {
  await renderLesson('top-cross', createColorSettings({ D: 'blue', B: 'yellow' }));

  expect(screen.getByText('The blue cross')).toBeOnTheScreen();
});

it('builds the cross on white when white is not the top color of the scheme', async () => {
  await renderLesson('cross', createColorSettings({ U: 'green', F: 'white' }));

  expect(screen.getByText('The white cross')).toBeOnTheScreen();
});
