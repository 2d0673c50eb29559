import { createMemoryStorage, createStorageWith } from '../../../__tests__/support/memoryStorage';
import { getPuzzle, listPuzzles } from '../../../puzzles/catalog';
import { DOCUMENTS } from '../../../store/documents';
import { launchStore } from '../../../store/times/__tests__/support/historyStore';
import { createEntries, SESSION } from '../../../times/__tests__/support/entries';
import { writeBackup } from '../formats/backupFile';
import { writeCsTimerJson } from '../formats/csTimerJson';
import { writeTimesCsv } from '../formats/timesCsv';
import { parseTimerExport } from '../parseTimerExport';
import { exportText, importText, readFixture } from './support/importing';

const RACE = { sessionId: null, source: 'freeplay', turnCount: 40 };
const TIMES = createEntries([
  ...Array(600).fill(12.345),
  'DNF',
  { penalty: 'plus2', note: 'é' },
  RACE,
]);
const STORED_KEYS = [...DOCUMENTS.map(({ key }) => key), 'sessions', 'times'];

const selectData = (state) => Object.fromEntries(STORED_KEYS.map((key) => [key, state[key]]));
const removeIds = (times) => times.map(({ id, sessionId, ...fields }) => fields);

async function launchUsedStore() {
  const getState = await launchStore(createStorageWith({ sessions: [SESSION], times: TIMES }));
  const state = getPuzzle('333').createSolvedState();
  getState().updateSettings({ theme: 'dark', holdMs: 700 });
  getState().saveDraft({ state });
  getState().savePlayback({ puzzleId: '333', state, moves: ['R', "R'"], stages: [] }, 1);
  getState().setLessonDone('notation', true);
  getState().setPreferredVariant('OLL21', 1);
  getState().selectSession(getState().createSession('222', 'Empty'));
  return getState;
}

async function createBackupJson() {
  return JSON.parse(exportText(writeBackup, (await launchUsedStore())()));
}

describe('a backup', () => {
  it('restores every field after all data is deleted', async () => {
    const getState = await launchUsedStore();
    const expectedData = selectData(getState());
    const text = exportText(writeBackup, getState());

    await getState().deleteAllData();
    await importText(getState, text);

    expect(selectData(getState())).toEqual(expectedData);
  });

  it('keeps a setting that was changed on this phone', async () => {
    const getState = await launchStore(createMemoryStorage());
    getState().updateSettings({ theme: 'light' });

    await importText(getState, JSON.stringify(await createBackupJson()));

    expect(getState().settings).toMatchObject({ theme: 'light', holdMs: 700 });
  });

  it('changes no document when its times cannot be written', async () => {
    const storage = createMemoryStorage();
    const getState = await launchStore(storage);
    const expectedData = selectData(getState());
    storage.setItem = () => Promise.reject(new Error('disk is full'));

    const result = importText(getState, JSON.stringify(await createBackupJson()));

    await expect(result).rejects.toThrow('disk is full');
    expect(selectData(getState())).toEqual(expectedData);
  });

  it.each([
    ['the file', (json) => json],
    ['a document', (json) => json.data.documents.settings],
    ['the times', (json) => json.data.times[1]],
  ])('is rejected when the version of %s is newer', async (description, selectEnvelope) => {
    const json = await createBackupJson();
    selectEnvelope(json).version++;

    expect(() => parseTimerExport(JSON.stringify(json))).toThrow('newer version');
  });

  it('reports a damaged entry and keeps the others', async () => {
    const json = await createBackupJson();
    json.data.times[0].data[0].ms = 'fast';

    const { times, skippedRows } = parseTimerExport(JSON.stringify(json));

    expect(times).toEqual(TIMES.slice(1));
    expect(skippedRows).toHaveLength(1);
  });
});

it.each([
  ['backup', writeBackup],
  ['CSV', writeTimesCsv],
  ['csTimer export', writeCsTimerJson],
])('a %s changes nothing in the store that it came from', async (description, writeFile) => {
  const getState = await launchUsedStore();
  const expectedData = selectData(getState());

  await importText(getState, exportText(writeFile, getState()));

  expect(selectData(getState())).toEqual(expectedData);
});

describe('the CSV export', () => {
  const exportNote = (note) =>
    exportText(writeTimesCsv, { sessions: [SESSION], times: createEntries([{ note }]) });

  it('keeps every field of a time but its ids', () => {
    const text = exportText(writeTimesCsv, { sessions: [SESSION], times: TIMES });

    expect(removeIds(parseTimerExport(text).times)).toEqual(removeIds(TIMES));
  });

  it.each(['=1+1', '+2 again', '-', '@home', '=A1\nmore'])('marks the note %j as text', (note) => {
    expect(exportNote(note)).toContain(`"'${note}"`);
  });

  it.each(['=1+1', "'=1+1", "'twas fast"])('reads the note %j back unchanged', (note) => {
    expect(parseTimerExport(exportNote(note)).times[0].note).toBe(note);
  });
});

describe('the csTimer export', () => {
  it('starts with session1, and leaves the +2 out of the time', () => {
    const times = createEntries([{ ms: 12345, penalty: 'plus2', scramble: 'R U' }]);

    const text = exportText(writeCsTimerJson, { sessions: [SESSION], times });

    expect(text).toMatch(/^\{"session1":\[\[\[2000,12345\],"R U","",1704067200\]\],/);
  });

  describe('with markup in a session name', () => {
    const sessions = [{ ...SESSION, name: 'Sub <10> & R&amp;D' }];
    const text = exportText(writeCsTimerJson, { sessions, times: createEntries([10]) });

    it('escapes it, because csTimer shows the name as HTML', () => {
      expect(text).toContain('Sub &lt;10&gt; &amp; R&amp;amp;D');
    });

    it('reads it back unchanged', () => {
      expect(parseTimerExport(text).sessions[0].name).toBe(sessions[0].name);
    });
  });

  it('keeps the puzzle of every session', () => {
    const puzzleIds = listPuzzles().map(({ id }) => id);
    const sessions = puzzleIds.map((id) => ({ ...SESSION, id, puzzleId: id }));
    const times = createEntries(puzzleIds.map((id) => ({ sessionId: id, puzzleId: id })));

    const file = parseTimerExport(exportText(writeCsTimerJson, { sessions, times }));

    expect(file.times.map(({ puzzleId }) => puzzleId)).toEqual(puzzleIds);
  });
});

describe('importing again', () => {
  const text = readFixture('twistyTimerBackup.txt');

  it('adds only the new solves, to their session even if it was renamed', async () => {
    const getState = await launchStore(createMemoryStorage());
    await importText(getState, text);
    getState().renameSession(getState().sessions[0].id, 'Renamed');

    const counts = await importText(
      getState,
      `${text}"333";"Normal";"9000";"1700001000000";"R";"0";""\n`,
    );

    expect(counts).toEqual({ timeCount: 1, sessionCount: 0 });
  });

  it('keeps two equal solves of one file, and adds neither twice', async () => {
    const getState = await launchStore(createMemoryStorage());
    const undatedText = '{"session1":[[[0,9000],"",""],[[0,9000],"",""]]}';

    await importText(getState, undatedText);
    await importText(getState, undatedText);

    expect(getState().times).toHaveLength(2);
  });
});
