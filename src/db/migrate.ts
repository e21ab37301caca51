import type { SqlExecutor } from '../services/database';
import { runInTransaction } from './transaction';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database version ${storedVersion} is newer than supported version ${supportedVersion}.`);
  }
}

/** Runs each pending script in its own transaction. `migrations[index]` produces schema version `index + 1`. */
export async function applyMigrations(connection: SqlExecutor, migrations: readonly string[]): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.getRows<{ user_version: number }>('PRAGMA user_version');
  if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);

  for (let index = storedVersion; index < migrations.length; index++) {
    await runInTransaction(connection, async (transaction) => {
      await transaction.runScript(migrations[index]);
      await transaction.runScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
