import { open } from '@op-engineering/op-sqlite';
import * as SecureStore from 'expo-secure-store';
import { readValues } from '../../platform/key-values';
import { sqliteNow } from '../../platform/sqlite';
import { signInAs, testAccount } from '../../testing/session';
import { currentQueryClient } from '../cache';
import { dropQueryClient } from '../cache/clients';
import { finishDepartures, onSignOut, removeAccount } from '../session';
import { query, stored, storedFor, transaction } from '.';

const cachedKeys = () => query('SELECT query_key FROM cached_queries');

function cache(name: string, persist: boolean) {
  return currentQueryClient().fetchQuery({
    queryKey: [name],
    queryFn: () => name,
    meta: { persist },
  });
}

test('a write that overlaps a failing transaction is not undone with it', async () => {
  await query('CREATE TABLE numbers (number INTEGER)');
  const overlapping: Promise<unknown>[] = [];
  const failing = transaction(async (run) => {
    await run('INSERT INTO numbers VALUES (1)');
    overlapping.push(query('INSERT INTO numbers VALUES (2)'), stored('note', '').set('kept'));
    await run('INSERT INTO nowhere VALUES (3)');
  });

  await expect(failing).rejects.toThrow('nowhere');
  await Promise.all(overlapping);
  expect(await query('SELECT number FROM numbers')).toEqual([{ number: 2 }]);
  expect(readValues().get('note')).toBe('"kept"');
});

test('a value that the disk refuses is reported, and does not look saved', async () => {
  const note = stored('note', '');
  await note.set('first');
  jest.spyOn(sqliteNow(), 'execute').mockRejectedValueOnce(new Error('disk is full'));

  await expect(note.set('second')).rejects.toThrow('disk is full');
  expect(note.get()).toBe('first');
});

test('only queries that ask are kept, and they show after a relaunch with no network', async () => {
  await signInAs();
  await Promise.all([cache('policies', true), cache('devices', false)]);
  expect(await cachedKeys()).toEqual([{ query_key: '["policies"]' }]);

  dropQueryClient(testAccount.id);
  const offline = () => Promise.reject(new Error('offline'));
  await currentQueryClient().prefetchQuery({
    queryKey: ['policies'],
    queryFn: offline,
    meta: { persist: true },
  });
  expect(currentQueryClient().getQueryData(['policies'])).toBe('policies');
});

test("another account's sign-in removes the first's cache and drafts, but not a guest's", async () => {
  await signInAs();
  await cache('policies', true);
  await storedFor(testAccount.id, 'draft', '').set('private');
  await storedFor(null, 'draft', '').set('anonymous');
  await signInAs({ ...testAccount, id: 'account-2' });

  expect(currentQueryClient().getQueryData(['policies'])).toBeUndefined();
  expect(await cachedKeys()).toEqual([]);
  expect([...readValues().values()].join()).not.toContain('private');
  expect(storedFor(null, 'draft', '').get()).toBe('anonymous');
});

test('a wipe that fails is tried again until it succeeds', async () => {
  const wipe = jest.fn().mockRejectedValueOnce(new Error('database in use'));
  onSignOut({ wipe });
  await signInAs();
  await removeAccount('signed-out', true);
  await finishDepartures();
  await finishDepartures();

  expect(wipe.mock.calls).toEqual(
    Array(2).fill([testAccount.id, { reason: 'signed-out', keep: true }]),
  );
});

describe('the encrypted file', () => {
  function launch(firstRead: Error, secureStore: Partial<typeof SecureStore> = {}) {
    const file = {
      delete: jest.fn(),
      executeSync: jest.fn(() => {
        throw firstRead;
      }),
    };
    const start = () =>
      jest.isolateModules(() => {
        jest.mocked(open).mockReturnValueOnce(file as never);
        for (const [name, fake] of Object.entries(secureStore)) {
          jest.mocked(SecureStore[name]).mockImplementationOnce(fake);
        }
        jest.requireActual('../../platform/sqlite').sqliteNow();
      });
    return { file, start };
  }
  const failure = () => {
    throw new Error('keystore failed');
  };

  afterEach(() => jest.mocked(open).mockReset().mockImplementation(openAtFirst));
  const openAtFirst = jest.mocked(open).getMockImplementation();

  test('is started afresh when a restore has brought it without its key', () => {
    const { file, start } = launch(new Error('file is not a database'), { getItem: failure });
    start();
    expect(file.delete).toHaveBeenCalled();
    expect(jest.mocked(open).mock.lastCall?.[0].encryptionKey).toMatch(/^x'[0-9a-f]{64}'$/);
  });

  test.each([
    ['the keystore is away', 'file is not a database', { getItem: failure, setItem: failure }],
    ['the disk fails', 'disk I/O error', {}],
  ])('is left alone when %s', (_, message, secureStore) => {
    const { file, start } = launch(new Error(message), secureStore);
    expect(start).toThrow();
    expect(file.delete).not.toHaveBeenCalled();
  });
});
