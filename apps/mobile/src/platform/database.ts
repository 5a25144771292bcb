import type { Databases } from '@asthma-diary/client/diary/openDiary';
import type { SqlValue } from '@asthma-diary/client/store/database';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { openFile, unlockDatabase } from './databaseAccess';

const fileOf = (name: string) => `${name}.db`;

export const databases: Databases = {
  async connect(name) {
    const database = await openFile(fileOf(name));
    await unlockDatabase(database);
    return {
      exec: (sql) => database.execAsync(sql),
      all: <Row>(sql: string, params: SqlValue[]) => database.getAllAsync<Row>(sql, params),
      close: () => database.closeAsync(),
    };
  },

  async erase(name) {
    // Phones refuse to delete a database that does not exist, and opening one creates it.
    await (await openFile(fileOf(name))).closeAsync();
    await deleteDatabaseAsync(fileOf(name));
  },
};
