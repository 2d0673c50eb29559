import { createMemoryStorage, readStoredData } from '../../../__tests__/support/memoryStorage';
import { createEntries, SESSION } from '../../../times/__tests__/support/entries';
import {
  createAndroidStorage,
  createManyEntries,
  interruptAfter,
  launchPausedStore,
  launchStore,
  readIdsAfterRestart,
  SOLVE,
} from './support/historyStore';

const getIds = (entries) => entries.map(({ id }) => id);

async function recordAndFlush(getState) {
  const entry = getState().recordSolve(SOLVE);
  await getState().flushWrites();
  return entry;
}

it('keeps 40,000 solves across a restart', async () => {
  const storage = createAndroidStorage();
  const getState = await launchStore(storage);
  await getState().importTimes({ sessions: [], times: createManyEntries(38500) }).result;
  for (let count = 0; count < 1500; count++) getState().recordSolve(SOLVE);
  await getState().flushWrites();

  expect((await readIdsAfterRestart(storage)).join()).toBe(getIds(getState().times).join());
}, 60000);

it('stores the first solve under `times`, in a new session', async () => {
  const storage = createMemoryStorage();
  const entry = await recordAndFlush(await launchStore(storage));

  expect(readStoredData(storage, 'times')).toEqual([entry]);
  expect(readStoredData(storage, 'sessions')).toMatchObject([{ id: entry.sessionId }]);
});

it('rewrites only the chunk of an edited entry', async () => {
  const storage = createAndroidStorage(createManyEntries(1200));
  const getState = await launchStore(storage);
  const setItem = jest.spyOn(storage, 'setItem');

  getState().updateTime('entry-700', { penalty: 'dnf' });
  await getState().flushWrites();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['times:1']);
  expect((await launchStore(storage))().times[700].penalty).toBe('dnf');
});

it('restores a deleted entry to its position', async () => {
  const entries = createManyEntries(600);
  const storage = createAndroidStorage(entries);
  const getState = await launchStore(storage);

  getState().deleteTime(entries[3].id);
  getState().restoreTime(entries[3]);
  await getState().flushWrites();

  expect(await readIdsAfterRestart(storage)).toEqual(getIds(entries));
});

it('deletes a session with its solves only', async () => {
  const storage = createAndroidStorage(createEntries([10, { sessionId: 'other' }]));
  const getState = await launchStore(storage);

  await getState().deleteSession(SESSION.id);
  await getState().flushWrites();

  expect(await readIdsAfterRestart(storage)).toEqual(['entry-1']);
});

it('stores a free-play result outside any session', async () => {
  const storage = createMemoryStorage();
  const getState = await launchStore(storage);

  getState().recordFreePlayResult({ ...SOLVE, turnCount: 42 });
  await getState().flushWrites();

  expect((await launchStore(storage))()).toMatchObject({
    sessions: [],
    times: [{ source: 'freeplay', turnCount: 42 }],
  });
});

it('gives solves a session again when the sessions are damaged', async () => {
  const storage = createAndroidStorage(createEntries([10]));
  storage.items.set('sessions', '{"vers');

  expect((await launchStore(storage))().sessions).toMatchObject([{ id: SESSION.id }]);
});

it('keeps one copy of solves that were restored while their chunk was unreadable', async () => {
  const entries = createManyEntries(3);
  const storage = createAndroidStorage(entries);
  storage.items.set('times:1', storage.items.get('times'));

  const getState = await launchStore(storage);
  await getState().flushWrites();

  expect(getState().times).toEqual(entries);
  expect(readStoredData(storage, 'times:1')).toEqual([]);
});

describe('a new solve destroys nothing', () => {
  const entries = createManyEntries(700);

  it.each(['sessions', 'times', 'times:1'])('after a failed read of %s', async (failedKey) => {
    const storage = createAndroidStorage(entries);
    const getItem = (key) => (key === failedKey ? Promise.reject(Error()) : storage.getItem(key));

    const entry = await recordAndFlush(await launchStore({ ...storage, getItem }));

    expect(await readIdsAfterRestart(storage)).toEqual(getIds([...entries, entry]));
  });

  it('after a failure to list the keys', async () => {
    const storage = createAndroidStorage(entries);
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error());

    const entry = await recordAndFlush(await launchStore(storage));

    expect(await readIdsAfterRestart(storage)).toEqual(getIds([...entries, entry]));
  });

  it('after a corrupt chunk, whose text is kept for recovery', async () => {
    const storage = createAndroidStorage(entries);
    const corruptText = storage.items.get('times:1').slice(0, -9);
    storage.items.set('times:1', corruptText);

    const entry = await recordAndFlush(await launchStore(storage));

    expect(await readIdsAfterRestart(storage)).toEqual(getIds([...entries.slice(0, 500), entry]));
    expect([...storage.items.values()]).toContain(corruptText);
  });

  it('after a failed write, which it retries', async () => {
    const storage = createAndroidStorage(entries.slice(0, 499));
    const getState = await launchStore(storage);
    const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error());
    await recordAndFlush(getState);
    setItem.mockRestore();

    await recordAndFlush(getState);

    expect(await readIdsAfterRestart(storage)).toHaveLength(501);
  });

  it.each([0, 1, 2, 3])('after an interruption at write %i', async (writeCount) => {
    const storage = createAndroidStorage(entries);
    const getState = await launchStore(interruptAfter(storage, writeCount));
    getState().recordSolve({ ...SOLVE, puzzleId: '222' });
    getState().updateTime('entry-0', { note: 'PLL skip' });
    await getState().flushWrites();

    const entry = await recordAndFlush(await launchStore(storage));

    const ids = await readIdsAfterRestart(storage);
    expect(ids).toEqual(expect.arrayContaining(getIds([...entries, entry])));
  });
});

describe('while the history is loading', () => {
  const entries = createManyEntries(700);

  it('lets the app start', async () => {
    const { getState } = await launchPausedStore(createAndroidStorage(entries), 'times');

    expect(getState()).toMatchObject({ isLoaded: true, isHistoryLoaded: false });
  });

  it('stores a solve without waiting', async () => {
    const storage = createAndroidStorage(entries);
    const { getState } = await launchPausedStore(storage, 'times');

    const entry = await recordAndFlush(getState);

    expect(await readIdsAfterRestart(storage)).toEqual(getIds([...entries, entry]));
  });

  it('keeps that solve when the load ends', async () => {
    const { getState, finishLoad } = await launchPausedStore(
      createAndroidStorage(entries),
      'times',
    );
    const entry = await recordAndFlush(getState);

    await finishLoad();

    expect(getIds(getState().times)).toEqual(getIds([...entries, entry]));
  });

  it.each([
    ['valid', (text) => text],
    ['corrupt', (text) => text.slice(9)],
  ])('does not bring back a %s chunk after "Delete all data"', async (_, changeText) => {
    const storage = createAndroidStorage(entries);
    storage.items.set('times:1', changeText(storage.items.get('times:1')));
    const { getState, finishLoad } = await launchPausedStore(storage, 'times:1');

    await getState().deleteAllData();
    await finishLoad();

    expect(getState()).toMatchObject({ times: [], sessions: [], isHistoryLoaded: true });
    expect(storage.items.size).toBe(0);
  });
});
