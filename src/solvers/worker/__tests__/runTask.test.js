import { runTask } from '../runTask';

jest.mock('../../solvePuzzle', () => ({
  solvePuzzle(request, { reportProgress }) {
    for (let elapsedMs = 0; elapsedMs < 250; elapsedMs++) {
      reportProgress(elapsedMs / 250);
      jest.advanceTimersByTime(1);
    }
  },
}));

it('reports progress at most every 100 ms', () => {
  jest.useFakeTimers();
  const reportProgress = jest.fn();

  runTask({ type: 'solve' }, { reportProgress });

  expect(reportProgress.mock.calls.flat()).toEqual([0, 0.4, 0.8]);
});
