import { act, screen, waitFor } from '@testing-library/react-native';
import { readStoredData } from '../../../__tests__/support/memoryStorage';
import { pressButton } from '../../../__tests__/support/pressing';
import { renderApp } from '../../../__tests__/support/renderApp';
import { createManualSolver } from '../../../__tests__/support/testSolver';
import { timeSolve } from '../../../components/timing/__tests__/support/touches';
import { getDefaultColorIds } from '../../../puzzles/palette';
import { getCase } from '../../../puzzles/lastLayerCases';

const SOLUTION = { moves: 'F2 D R2 B2 L2 D2 F2 L2 B2 R2 D'.split(' ') };
const RECORD = { bestMs: 3000, attemptCount: 1, recentMs: [3000] };
const PREFERRED_VARIANT = getCase('OLL21').variants[1];

const finishJob = (solver) => act(async () => solver.jobs.at(-1).resolve(SOLUTION));

function renderTrainer(settings = {}) {
  return renderApp({
    route: 'Trainer',
    services: { solver: createManualSolver() },
    documents: {
      settings,
      algPrefs: { OLL21: 1 },
      trainer: { caseIds: ['OLL21'], records: { OLL21: RECORD } },
    },
  });
}

async function renderWithScramble(settings) {
  const services = await renderTrainer(settings);
  await finishJob(services.solver);
  return services;
}

it('says how to hold the cube, and hides the case', async () => {
  await renderWithScramble();

  expect(screen.getByText(/Green centre facing you, yellow on top/)).toBeOnTheScreen();
  expect(screen.queryByText(/OLL 21/)).toBeNull();
});

it('puts the color opposite white on top, wherever white is in the scheme', async () => {
  const cube = { ...getDefaultColorIds('cube'), U: 'yellow', D: 'white' };

  await renderWithScramble({ faceColours: { cube } });

  expect(screen.getByText(/Green centre facing you, yellow on top/)).toBeOnTheScreen();
});

it('reveals the preferred variant on request', async () => {
  await renderWithScramble();

  await pressButton('Show algorithm');

  expect(screen.getByText(PREFERRED_VARIANT)).toBeOnTheScreen();
});

it('shows the updated times after an attempt', async () => {
  await renderWithScramble();

  timeSolve(2005);

  expect(await screen.findByText('Best 2.00 · Mean 2.50')).toBeOnTheScreen();
  expect(screen.getByText('New best')).toBeOnTheScreen();
});

it('shows the next scramble without waiting', async () => {
  const { solver } = await renderWithScramble();
  await finishJob(solver);

  await pressButton('Skip this case');

  expect(screen.getByTestId('scramble')).toBeOnTheScreen();
});

it('restores the previous record when an attempt is deleted', async () => {
  const { storage } = await renderWithScramble();
  timeSolve(1005);

  await pressButton('Delete this time');

  expect(readStoredData(storage, 'trainer').records).toEqual({ OLL21: RECORD });
});

it('undoes a deletion', async () => {
  await renderWithScramble();
  timeSolve(1005);
  await pressButton('Delete this time');

  await pressButton('Undo');

  expect(await screen.findByText('Best 1.00 · Mean 2.00')).toBeOnTheScreen();
});

it('retries a failed scramble', async () => {
  const { solver } = await renderTrainer();
  await act(async () => solver.jobs[0].reject(new Error('Worker failure')));

  await pressButton('Retry');
  await finishJob(solver);

  expect(screen.getByTestId('scramble')).toBeOnTheScreen();
});

it('cancels the job when the screen closes', async () => {
  const { solver } = await renderTrainer();

  await pressButton('Back');

  await waitFor(() => expect(solver.jobs[0].cancel).toHaveBeenCalled());
});
