import { createManualSolver } from '../../../__tests__/support/testSolver';
import { createScrambleQueue } from '../scrambleQueue';

let solver;
let getState;
beforeEach(() => {
  solver = createManualSolver();
  ({ getState } = createScrambleQueue(() => solver.createScramble({ puzzleId: '333' })));
  getState().start();
});

async function resolveJob(moves) {
  await solver.jobs.at(-1).resolve(moves);
}

it('keeps showing a scramble when the next one arrives', async () => {
  await resolveJob(['R']);
  await resolveJob(['U']);

  expect(getState().scramble).toEqual(['R']);
});

it('shows the next scramble without waiting', async () => {
  await resolveJob(['R']);
  await resolveJob(['U']);

  getState().advance();

  expect(getState().scramble).toEqual(['U']);
});

it('never shows a used scramble while the next one is late', async () => {
  await resolveJob(['R']);

  getState().advance();

  expect(getState().scramble).toBeNull();
});

it('retries after a failure', async () => {
  await solver.jobs[0].reject(new Error());
  expect(getState().hasFailed).toBe(true);

  getState().advance();
  await resolveJob(['R']);

  expect(getState()).toMatchObject({ scramble: ['R'], hasFailed: false });
});

it('cancels its job when stopped', () => {
  getState().stop();

  expect(solver.jobs[0].cancel).toHaveBeenCalled();
});
