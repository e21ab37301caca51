import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseFileService, SqlConnection, SqlValue } from '../../../src/services/database';
import { simulator } from '../simulator/simulator';
import { FILES_ROOT_URI, type FileStorage } from './fileStorage';

const DATABASE_URI = `${FILES_ROOT_URI}database/romer.db`;

function readPragma(sqlite: Database, name: string): number {
  return Number(sqlite.exec(`PRAGMA ${name}`)[0].values[0][0]);
}

function queryRows<Row>(sqlite: Database, sql: string, parameters: SqlValue[]): Row[] {
  const statement = sqlite.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/** sql.js runs in memory, so the whole database is saved to `storage` after each committed write. */
function createConnection(sqlite: Database, storage: FileStorage): SqlConnection {
  let isInTransaction = false;

  async function saveDatabase(): Promise<void> {
    // export() reopens the connection, which resets its pragmas.
    const foreignKeys = readPragma(sqlite, 'foreign_keys');
    const bytes = sqlite.export();
    sqlite.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
    await storage.write(DATABASE_URI, bytes);
  }

  async function runStatement<Result>(sql: string, execute: () => Result): Promise<Result> {
    sqlite.exec(`PRAGMA query_only = ${simulator.getState().isStorageFull}`);
    if (/^\s*(COMMIT|ROLLBACK)\b(?! TO)/i.test(sql)) isInTransaction = false;
    const result = execute();
    if (/^\s*BEGIN\b/i.test(sql)) isInTransaction = true;
    if (!isInTransaction && !/^\s*SELECT\b/i.test(sql)) await saveDatabase();
    return result;
  }

  return {
    runScript: (sql) => runStatement(sql, () => void sqlite.exec(sql)),
    run: (sql, parameters = []) => runStatement(sql, () => void sqlite.run(sql, parameters)),
    getRows: (sql, parameters = []) => runStatement(sql, () => queryRows(sqlite, sql, parameters)),
    close: async () => sqlite.close(),
  };
}

export function createPreviewDatabaseFile(storage: FileStorage): DatabaseFileService {
  return {
    open: async () => {
      if (simulator.getState().isDatabaseBroken) throw new Error('database disk image is malformed');
      const sqlJs = await initSqlJs({ locateFile: (fileName) => `/preview/vendor/sql.js/${fileName}` });
      return createConnection(new sqlJs.Database(await storage.read(DATABASE_URI)), storage);
    },
    getFileUri: () => DATABASE_URI,
  };
}
