import type { SqlExecutor, SqlValue } from './database';

/** Stays under SQLite's limit of 32,766 parameters for a table of up to 130 columns. */
const ROWS_PER_STATEMENT = 250;

/**
 * Inserts `rows` into `table`, or updates those whose `id` exists. Unlike INSERT OR REPLACE it deletes nothing, so no
 * foreign key cascades. The keys of the first row name the columns. Call it inside a transaction.
 */
export async function upsertRows<Row extends { id: string } & Record<string, SqlValue>>(
  transaction: SqlExecutor,
  table: string,
  rows: readonly Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`);

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    await transaction.run(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => rowPlaceholders).join(', ')}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}
