import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** A browser has no keystore: the database lies unencrypted in the origin's private storage. */
export async function unlockDatabase(): Promise<void> {}

const TRIES_KEY = 'database-tries';
const MAX_TRIES = 10;

/**
 * After a reload, the last page's worker can hold the files for two seconds more. expo-sqlite tries only once for
 * each page, so the page is loaded again.
 */
export async function openFile(name: string): Promise<SQLiteDatabase> {
  const tries = Number(sessionStorage.getItem(TRIES_KEY));
  sessionStorage.removeItem(TRIES_KEY);
  return openDatabaseAsync(name).catch((error: Error) => {
    if (tries >= MAX_TRIES || !/Access ?Handle|InvalidState/i.test(error.message)) throw error;
    sessionStorage.setItem(TRIES_KEY, String(tries + 1));
    return new Promise<never>(() => setTimeout(() => location.reload(), 300));
  });
}
