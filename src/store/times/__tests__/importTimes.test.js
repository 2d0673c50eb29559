import { CancellationError } from '../../../solvers/search/job';
import { createEntries, SESSION } from '../../../times/__tests__/support/entries';
import { MAX_TEXT_LENGTH } from '../../../times/timeEntry';
import {
  createAndroidStorage,
  createManyEntries,
  interruptAfter,
  launchPausedStore,
  launchStore,
  readIdsAfterRestart,
  SOLVE,
} from './support/historyStore';

const EXISTING = createEntries([{ id: 'existing', createdAt: '2024-01-01T00:01:30.000Z' }]);
const IMPORTED_SESSION = { ...SESSION, id: 'imported', name: 'Imported' };
const RECORDS = {
  sessions: [IMPORTED_SESSION],
  times: createManyEntries(1100, { sessionId: IMPORTED_SESSION.id }),
};
// The marker, three chunks, the sessions and the removal of the marker.
const IMPORT_WRITE_COUNT = 6;

let storage;
beforeEach(() => {
  storage = createAndroidStorage(EXISTING);
});

it('merges entries in date order, also after a restart', async () => {
  const getState = await launchStore(storage);

  await getState().importTimes({ ...RECORDS, times: RECORDS.times.toReversed() }).result;

  const ids = getState().times.map(({ id }) => id);
  expect(ids.slice(0, 4)).toEqual(['entry-0', 'entry-1', 'existing', 'entry-2']);
  expect(await readIdsAfterRestart(storage)).toEqual(ids);
});

it('adds nothing the second time', async () => {
  const { importTimes } = (await launchStore(storage))();

  expect(await importTimes(RECORDS).result).toEqual({ timeCount: 1100, sessionCount: 1 });
  expect(await importTimes(RECORDS).result).toEqual({ timeCount: 0, sessionCount: 0 });
});

it('reports progress after each chunk', async () => {
  const onProgress = jest.fn();

  await (await launchStore(storage))().importTimes(RECORDS, { onProgress }).result;

  expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
});

it('keeps chunks of long notes readable', async () => {
  const times = createManyEntries(100, { note: '解'.repeat(MAX_TEXT_LENGTH) });

  await (await launchStore(storage))().importTimes({ sessions: [], times }).result;

  expect(await readIdsAfterRestart(storage)).toHaveLength(101);
});

it('waits for the history to load', async () => {
  const { getState, finishLoad } = await launchPausedStore(storage, 'times');

  const { result } = getState().importTimes({ sessions: [], times: EXISTING });
  await finishLoad();

  expect(await result).toMatchObject({ timeCount: 0 });
});

it('rejects an invalid entry and names it', async () => {
  const times = createEntries([10, { ms: -1 }]);

  const { result } = (await launchStore(storage))().importTimes({ sessions: [], times });

  await expect(result).rejects.toThrow('times[1]');
});

it('leaves the storage unchanged when cancelled', async () => {
  const itemsBefore = new Map(storage.items);

  const job = (await launchStore(storage))().importTimes(RECORDS, {
    onProgress: () => job.cancel(),
  });

  await expect(job.result).rejects.toBeInstanceOf(CancellationError);
  expect(storage.items).toEqual(itemsBefore);
});

it('keeps a solve that was recorded during a cancelled import', async () => {
  const getState = await launchStore(storage);
  function onProgress() {
    getState().recordSolve(SOLVE);
    job.cancel();
  }

  const job = getState().importTimes(RECORDS, { onProgress });

  await expect(job.result).rejects.toThrow();
  expect(await readIdsAfterRestart(storage)).toHaveLength(2);
});

it('leaves nothing behind when all data is deleted meanwhile', async () => {
  const getState = await launchStore(storage);

  const { result } = getState().importTimes(RECORDS, { onProgress: getState().deleteAllData });

  await expect(result).rejects.toThrow();
  expect(storage.items.size).toBe(0);
});

it.each([...Array(IMPORT_WRITE_COUNT).keys()])(
  'adds nothing when interrupted after %i writes',
  async (writeCount) => {
    const itemsBefore = new Map(storage.items);
    const getState = await launchStore(interruptAfter(storage, writeCount));

    await expect(getState().importTimes(RECORDS).result).rejects.toThrow();

    const expectedState = { times: EXISTING, sessions: [SESSION] };
    expect(getState()).toMatchObject(expectedState);
    expect((await launchStore(storage))()).toMatchObject(expectedState);
    expect(storage.items).toEqual(itemsBefore);
  },
);
