import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFileService, SqlConnection } from '../services/database';

const DATABASE_FILE_NAME = 'romer.db';

async function openConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    runScript: (sql) => database.execAsync(sql),
    run: async (sql, parameters = []) => {
      await database.runAsync(sql, parameters);
    },
    getRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}

export function createDatabaseFileService(): DatabaseFileService {
  return {
    open: openConnection,
    getFileUri: () => new File(`file://${defaultDatabaseDirectory}`, DATABASE_FILE_NAME).uri,
  };
}
