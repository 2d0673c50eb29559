import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { createTestServices } from '../../../__tests__/support/testServices';
import { createManualSolver } from '../../../__tests__/support/testSolver';
import { ServicesContext } from '../../../services/ServicesContext';
import { createAppStore } from '../../../store/createAppStore';
import { StoreContext } from '../../../store/useAppStore';
import { useSolution } from '../useSolution';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
const RESULT = { moves: ['R'], stages: [], computeMs: 5 };

function createRequest(stickers, method = 'fastest') {
  return { state: { puzzleId: '333', stickers }, method };
}

async function renderSolution(initialProps = createRequest(['U'])) {
  const services = createTestServices({ solver: createManualSolver() });
  const store = createAppStore(services);
  await store.getState().loadData();
  const Providers = ({ children }) => (
    <ServicesContext value={services}>
      <StoreContext value={store}>{children}</StoreContext>
    </ServicesContext>
  );
  const hook = renderHook(useSolution, { initialProps, wrapper: Providers });
  return { ...hook, jobs: services.solver.jobs, actions: store.getState() };
}

beforeEach(() => useIsFocused.mockReturnValue(true));

it('is idle without a request', async () => {
  const { result, jobs } = await renderSolution(null);

  expect([result.current.status, jobs.length]).toEqual(['idle', 0]);
});

it('returns a Solution record', async () => {
  const { result, jobs } = await renderSolution();

  await act(async () => jobs[0].resolve(RESULT));

  expect(result.current.solution).toEqual({
    ...createRequest(['U']),
    ...RESULT,
    id: expect.any(String),
    puzzleId: '333',
    createdAt: expect.any(String),
  });
});

it('does not restart for an equal request', async () => {
  const { rerender, jobs } = await renderSolution();

  rerender(createRequest(['U']));

  expect(jobs).toHaveLength(1);
});

it('ignores the result of an earlier request', async () => {
  const { result, rerender, jobs } = await renderSolution();

  rerender(createRequest(['F']));
  await act(async () => jobs[0].resolve(RESULT));

  expect(result.current).toMatchObject({ status: 'solving', solution: null });
});

it('drops its solution when the request changes', async () => {
  const { result, rerender, jobs } = await renderSolution();
  await act(async () => jobs[0].resolve(RESULT));

  rerender(createRequest(['F']));

  expect(result.current.solution).toBeNull();
});

it('cancels the job on unmount', async () => {
  const { unmount, jobs } = await renderSolution();

  unmount();

  expect(jobs[0].cancel).toHaveBeenCalled();
});

it('cancels the job while another screen has focus, and restarts it on return', async () => {
  const { rerender, jobs } = await renderSolution();

  useIsFocused.mockReturnValue(false);
  rerender(createRequest(['U']));
  useIsFocused.mockReturnValue(true);
  rerender(createRequest(['U']));

  expect(jobs.map(({ cancel }) => cancel.mock.calls.length)).toEqual([1, 0]);
});

it('sends the stored preferences, with the cross on the white face', async () => {
  const { actions, jobs } = await renderSolution(createRequest(['U'], 'cfop'));

  await act(async () => {
    actions.updateSettings({ colourNeutral: false });
    actions.setPreferredVariant('oll-21', 1);
    actions.setFaceColor('cube', 'F', 'white');
  });

  expect(jobs.at(-1).request.prefs).toEqual({
    colourNeutral: false,
    algPrefs: { 'oll-21': 1 },
    crossColorCode: 'F',
  });
});

it('does not restart a method that ignores preferences when one changes', async () => {
  const { actions, jobs } = await renderSolution();

  await act(async () => actions.updateSettings({ colourNeutral: false }));

  expect(jobs).toHaveLength(1);
});
