import type { SqlExecutor } from '../services/database';

export async function runInTransaction<Result>(
  connection: SqlExecutor,
  task: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back and ROLLBACK fails; `error` is the cause to report.
    await Promise.allSettled([connection.runScript('ROLLBACK')]);
    throw error;
  }
}
