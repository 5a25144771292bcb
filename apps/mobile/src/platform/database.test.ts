import { openDatabaseAsync } from 'expo-sqlite';
import { databases } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomBytes: (count) => require('node:crypto').randomBytes(count) }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return { getItem: (key) => items.get(key) ?? null, setItem: (key, value) => items.set(key, value) };
});

function nativeDatabase(cipherVersion) {
  const database = { execAsync: jest.fn(), closeAsync: jest.fn(), getFirstAsync: async () => cipherVersion };
  openDatabaseAsync.mockResolvedValueOnce(database);
  return database;
}

test('every database is unlocked first, with the same 256-bit key from the keystore', async () => {
  const opened = [nativeDatabase({ cipher_version: '4' }), nativeDatabase({ cipher_version: '4' })];
  await Promise.all([databases.connect('local'), databases.connect('sample')]);
  const [first, second] = opened.map(({ execAsync }) => execAsync.mock.calls[0][0]);
  expect(first).toMatch(/^PRAGMA key = "x'[0-9a-f]{64}'"$/);
  expect(second).toBe(first);
});

test('a build that cannot encrypt refuses to open the diary', async () => {
  const plain = nativeDatabase(null);
  await expect(databases.connect('local')).rejects.toThrow('no SQLCipher');
  expect(plain.closeAsync).toHaveBeenCalled();
});
