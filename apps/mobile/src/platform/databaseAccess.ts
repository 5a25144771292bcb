/** On phones every database is encrypted with SQLCipher, under one random key in the keystore. */

import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { keystoreOptions } from './keystore';

const KEY_NAME = 'database-key';

/** Synchronous, so that two databases opening at once cannot each make a key. */
function databaseKey(): string {
  const stored = SecureStore.getItem(KEY_NAME, keystoreOptions);
  if (stored) return stored;
  const key = Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join('');
  SecureStore.setItem(KEY_NAME, key, keystoreOptions);
  return key;
}

export async function unlockDatabase(database: SQLiteDatabase): Promise<void> {
  try {
    // The x'…' form is a raw key, which spares SQLCipher's slow key derivation at every start.
    await database.execAsync(`PRAGMA key = "x'${databaseKey()}'"`);
    // Plain SQLite ignores the key, as in Expo Go.
    if (!(await database.getFirstAsync('PRAGMA cipher_version'))) {
      throw new Error('This build has no SQLCipher, so it cannot encrypt the diary');
    }
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

export const openFile = (name: string): Promise<SQLiteDatabase> => openDatabaseAsync(name);
