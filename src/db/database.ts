import { createTaskQueue } from '../lib/concurrency/taskQueue';
import type { DatabaseFileService, SqlConnection, SqlExecutor } from '../services/database';
import { applyMigrations } from './migrate';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './transaction';

export type { SqlExecutor, SqlValue } from '../services/database';

export type Database = SqlExecutor & {
  /**
   * Commits when `task` resolves and rolls back when it rejects. Every other statement waits until then,
   * so `task` must use only `transaction`.
   */
  runTransaction: <Result>(task: (transaction: SqlExecutor) => Promise<Result>) => Promise<Result>;
};

async function openMigratedConnection(databaseFile: DatabaseFileService): Promise<SqlConnection> {
  const connection = await databaseFile.open();
  try {
    await connection.runScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
    await applyMigrations(connection, MIGRATIONS);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/**
 * Runs operations one at a time on one connection. The first operation opens and migrates the database;
 * if that fails, the operation rejects and the next one tries again.
 */
export function createDatabase(databaseFile: DatabaseFileService): Database {
  let openConnection: SqlConnection | undefined;
  const enqueueTask = createTaskQueue();

  function enqueueOperation<Result>(operation: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      openConnection ??= await openMigratedConnection(databaseFile);
      return operation(openConnection);
    });
  }

  return {
    runScript: (sql) => enqueueOperation((connection) => connection.runScript(sql)),
    run: (sql, parameters) => enqueueOperation((connection) => connection.run(sql, parameters)),
    getRows: (sql, parameters) => enqueueOperation((connection) => connection.getRows(sql, parameters)),
    runTransaction: (task) => enqueueOperation((connection) => runInTransaction(connection, task)),
  };
}
