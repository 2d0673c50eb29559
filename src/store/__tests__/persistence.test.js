import {
  createMemoryStorage,
  createStorageWith,
  readStoredData,
} from '../../__tests__/support/memoryStorage';
import { createPersistence } from '../persistence';
import { parseList } from '../storedFormat';

const NUMBER_LIST_FORMAT = {
  migrations: [],
  parse: (data, reportInvalid) => parseList(data, Number.isFinite, reportInvalid),
};

function createSubject(storage) {
  const status = {};
  const persistence = createPersistence({
    storage,
    createId: () => 'id',
    onStatusChange: (changes) => Object.assign(status, changes),
  });
  return {
    status,
    persistence,
    readNumbers: () => persistence.readValue('numbers', NUMBER_LIST_FORMAT),
    writeNumbers: (numbers) => persistence.writeValue('numbers', NUMBER_LIST_FORMAT, numbers),
  };
}

function failOnce(storage, methodName) {
  jest.spyOn(storage, methodName).mockRejectedValueOnce(new Error(`${methodName} failed`));
}

it('reads what it wrote', async () => {
  const storage = createMemoryStorage();
  await createSubject(storage).writeNumbers([1, 2]);

  expect(await createSubject(storage).readNumbers()).toEqual([1, 2]);
});

it('applies each migration after the stored version', async () => {
  const { persistence } = createSubject(createStorageWith({ numbers: [1] }));
  const migrations = [(numbers) => [...numbers, 2], (numbers) => [...numbers, 3]];

  const numbers = await persistence.readValue('numbers', { ...NUMBER_LIST_FORMAT, migrations });

  expect(numbers).toEqual([1, 2, 3]);
});

describe('after a failed read', () => {
  it('returns the defaults and reports it', async () => {
    const storage = createStorageWith({ numbers: [1] });
    failOnce(storage, 'getItem');
    const { readNumbers, status } = createSubject(storage);

    expect(await readNumbers()).toEqual([]);
    expect(status.hasUnreadableData).toBe(true);
  });

  it('does not overwrite the key', async () => {
    const storage = createStorageWith({ numbers: [1] });
    failOnce(storage, 'getItem');
    const { readNumbers, writeNumbers } = createSubject(storage);
    await readNumbers();

    await writeNumbers([2]);

    expect(readStoredData(storage, 'numbers')).toEqual([1]);
  });
});

it('does not overwrite a value from a newer version', async () => {
  const storage = createMemoryStorage({ numbers: '{"version":2,"data":[1]}' });
  const { readNumbers, writeNumbers } = createSubject(storage);
  await readNumbers();

  await writeNumbers([2]);

  expect(readStoredData(storage, 'numbers')).toEqual([1]);
});

describe('with damaged data', () => {
  it('copies corrupt JSON to a recovery key', async () => {
    const storage = createMemoryStorage({ numbers: '{"vers' });

    await createSubject(storage).readNumbers();

    expect(storage.items.get('recovery:numbers:id')).toBe('{"vers');
  });

  it('does not overwrite the key if the copy failed', async () => {
    const storage = createMemoryStorage({ numbers: '{"vers' });
    failOnce(storage, 'setItem');
    const { readNumbers, writeNumbers } = createSubject(storage);
    await readNumbers();

    await writeNumbers([2]);

    expect(storage.items.get('numbers')).toBe('{"vers');
  });

  it('keeps the valid records beside an invalid one', async () => {
    const { readNumbers } = createSubject(createStorageWith({ numbers: [1, 'two', 3] }));

    expect(await readNumbers()).toEqual([1, 3]);
  });
});

describe('after a failed write', () => {
  it('reports unsaved changes', async () => {
    const storage = createMemoryStorage();
    failOnce(storage, 'setItem');
    const { writeNumbers, status } = createSubject(storage);

    await writeNumbers([1]);

    expect(status.hasUnsavedChanges).toBe(true);
  });

  it('retries with the next change to any key', async () => {
    const storage = createMemoryStorage();
    failOnce(storage, 'setItem');
    const { writeNumbers, persistence } = createSubject(storage);
    await writeNumbers([1]);

    await persistence.writeValue('other', NUMBER_LIST_FORMAT, []);

    expect(readStoredData(storage, 'numbers')).toEqual([1]);
  });

  it('does not bring the value back after everything is removed', async () => {
    const storage = createMemoryStorage();
    failOnce(storage, 'setItem');
    const { writeNumbers, persistence } = createSubject(storage);
    await writeNumbers([1]);

    await persistence.removeAllValues();
    await persistence.flushWrites();

    expect(storage.items.size).toBe(0);
  });
});
