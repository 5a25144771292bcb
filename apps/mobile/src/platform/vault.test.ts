import { Paths } from 'expo-file-system';
import { vault } from './vault';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

test('a sign-in lasts between starts, but does not outlive deleting the app', async () => {
  await vault.write('signed in');
  expect(await vault.read()).toBe('signed in');

  for (const entry of Paths.document.list()) entry.delete();
  expect(await vault.read()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
