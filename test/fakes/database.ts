import SqliteDatabase from 'better-sqlite3';

import { createDatabase } from '../../src/db/database';
import type { DatabaseFileService, SqlConnection } from '../../src/services/database';

/** Real SQLite, in memory unless `path` is given. The data outlives a connection, as a file does. */
export function createFakeDatabaseFile({ path = ':memory:' } = {}) {
  const sqlite = new SqliteDatabase(path);
  const connection: SqlConnection = {
    runScript: async (sql) => void sqlite.exec(sql),
    run: async (sql, parameters = []) => void sqlite.prepare(sql).run(parameters),
    getRows: async <Row>(sql: string, parameters: unknown[] = []) => sqlite.prepare(sql).all(parameters) as Row[],
    close: async () => undefined,
  };
  const service: DatabaseFileService = { open: async () => connection, getFileUri: () => 'file:///data/romer.db' };
  return {
    ...service,
    sqlite,
    /** Makes every write fail, as on a full disk. */
    setReadOnly: (isReadOnly: boolean) => void sqlite.pragma(`query_only = ${isReadOnly}`),
  };
}

export function createTestDatabase() {
  return createDatabase(createFakeDatabaseFile());
}
