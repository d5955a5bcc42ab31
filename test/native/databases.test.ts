import { findPlaintext, resetDevice, restartProcess } from './fakes';
import { fakeFileSystem } from './fakes/file-system';
import { fakeMmkv, MMKV_PATH } from './fakes/mmkv';

const KEY = 'c2VjcmV0LWtleS0x';
const OTHER_KEY = 'c2VjcmV0LWtleS0y';

async function loadDatabases() {
  return (await import('@/native/databases')).databases;
}

async function openDatabase(databaseId: string, encryptionKey = KEY) {
  return (await loadDatabases()).open(databaseId, encryptionKey);
}

async function deleteAllExcept(retainedIds: string[]) {
  await (await loadDatabases()).deleteAllExcept(retainedIds);
}

beforeEach(resetDevice);

test('passes the encryption key to MMKV', async () => {
  await openDatabase('cache');

  expect(fakeMmkv.openInstances.get('cache')?.encryptionKey).toBe(KEY);
});

test('writes no value to disk in plaintext', async () => {
  (await openDatabase('cache')).set('thread', 'Sick note');

  expect(findPlaintext('Sick note')).toEqual([]);
});

test('returns null for a missing key', async () => {
  expect((await openDatabase('cache')).get('thread')).toBeNull();
});

test('lists the current keys', async () => {
  const storage = await openDatabase('cache');
  storage.set('first', '1');
  storage.set('second', '2');
  storage.remove('first');

  expect(storage.listKeys()).toEqual(['second']);
});

test("lists stored keys after a restart, without the library's own", async () => {
  (await openDatabase('cache')).set('thread', '1');
  restartProcess();

  expect((await openDatabase('cache')).listKeys()).toEqual(['thread']);
});

test('throws for a write that the native binding wrongly reports as successful', async () => {
  const storage = await openDatabase('outbox');
  fakeFileSystem.isFull = true;

  expect(() => storage.set('entry', 'text')).toThrow('did not store');
});

test('a database created after a wipe is readable after a restart', async () => {
  (await openDatabase('cache-1')).set('thread', 'first client');
  await deleteAllExcept([]);
  (await openDatabase('cache-2', OTHER_KEY)).set('thread', 'second client');
  restartProcess();

  expect((await openDatabase('cache-2', OTHER_KEY)).get('thread')).toBe('second client');
});

test('rejects an id that MMKV would not use as the file name', async () => {
  await expect(openDatabase('cache:1')).rejects.toThrow('databaseId');
});

describe('deleteAllExcept', () => {
  test('empties an open database', async () => {
    const storage = await openDatabase('cache');
    storage.set('thread', 'text');

    await deleteAllExcept([]);

    expect(storage.get('thread')).toBeNull();
    expect(storage.listKeys()).toEqual([]);
  });

  test('deletes the files of a database that is not open', async () => {
    const listFiles = () =>
      [...fakeFileSystem.files.keys()].filter((path) => path.startsWith(`${MMKV_PATH}/old`));
    await openDatabase('old');
    restartProcess();
    expect(listFiles()).toHaveLength(2);

    await deleteAllExcept([]);

    expect(listFiles()).toEqual([]);
  });

  test('keeps a retained database', async () => {
    (await openDatabase('drafts')).set('draft', 'text');

    await deleteAllExcept(['drafts']);
    restartProcess();

    expect((await openDatabase('drafts')).get('draft')).toBe('text');
  });

  test('writes nothing on a fresh install', async () => {
    await deleteAllExcept([]);

    expect(fakeFileSystem.files.size).toBe(0);
  });
});
