// Copies tables row by row, so that a new table is part of every backup unless DEVICE_TABLES names it.
import { BackupError, type RowsRecord } from '../lib/backup/format';
import { changeRecordingState } from '../lib/tracks/recording';
import type { Database, SqlExecutor, SqlValue } from './database';
import { readRecording, writeRecordingChange } from './trackRepository';
import { purgeDeletedWaypoints } from './waypointRepository';

/** The state of this phone: tile files, map camera and running guidance. A backup omits them and a restore keeps them. */
const DEVICE_TABLES = ['regions', 'tile_rate_limits', 'map_camera', 'guidance'];

const ROWS_PER_RECORD = 2000;
/** A quarter of SQLite's limit. */
const PARAMETERS_PER_STATEMENT = 8000;

export type BackupTable = { name: string; columns: string[]; rowCount: number };

/** Runs `task` in a transaction that is always rolled back. */
export function runWithoutCommit<Result>(
  database: Database,
  task: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    await transaction.runScript('SAVEPOINT uncommitted');
    const result = await task(transaction);
    await transaction.runScript('ROLLBACK TO uncommitted');
    return result;
  });
}

export async function readBackupTables(executor: SqlExecutor): Promise<BackupTable[]> {
  const allTables = await executor.getRows<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%' AND name <> 'android_metadata'",
  );
  const tables: BackupTable[] = [];
  for (const { name } of allTables.filter((table) => !DEVICE_TABLES.includes(table.name))) {
    const columns = await executor.getRows<{ name: string }>('SELECT name FROM pragma_table_info(?)', [name]);
    const [{ rowCount }] = await executor.getRows<{ rowCount: number }>(`SELECT COUNT(*) AS rowCount FROM "${name}"`);
    tables.push({ name, columns: columns.map((column) => column.name), rowCount });
  }
  return tables;
}

/** Drops deleted waypoints and ends a running recording. Call it inside `runWithoutCommit`. */
export async function prepareSnapshot(transaction: SqlExecutor, nowMs: number): Promise<void> {
  await purgeDeletedWaypoints(transaction);
  const recording = await readRecording(transaction);
  if (recording) await writeRecordingChange(transaction, changeRecordingState(recording, 'stopped', nowMs));
}

export async function readTableRecords(
  executor: SqlExecutor,
  { name, columns, rowCount }: BackupTable,
  onRecord: (record: RowsRecord) => Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < rowCount; offset += ROWS_PER_RECORD) {
    const rows = await executor.getRows<Record<string, SqlValue>>(`SELECT * FROM "${name}" LIMIT ? OFFSET ?`, [
      ROWS_PER_RECORD,
      offset,
    ]);
    await onRecord({
      type: 'rows',
      table: name,
      columns,
      rows: rows.map((row) => columns.map((column) => row[column])),
    });
  }
}

/** Also defers foreign keys to the end of the transaction, so that the tables can be filled in any order. */
export async function clearTables(transaction: SqlExecutor, tables: readonly BackupTable[]): Promise<void> {
  await transaction.runScript('PRAGMA defer_foreign_keys = ON');
  for (const { name } of tables) await transaction.run(`DELETE FROM "${name}"`);
}

/** Names from the file reach the SQL only after they are found in `tables`. */
export async function insertTableRecord(
  transaction: SqlExecutor,
  tables: readonly BackupTable[],
  { table, columns, rows }: RowsRecord,
): Promise<void> {
  const knownColumns = tables.find(({ name }) => name === table)?.columns ?? [];
  if (!columns.every((column) => knownColumns.includes(column)) || rows.some((row) => row.length !== columns.length)) {
    throw new BackupError('damaged', `The rows of table ${table} do not match the database schema.`);
  }
  const columnList = columns.map((column) => `"${column}"`).join(', ');
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  const batchSize = Math.floor(PARAMETERS_PER_STATEMENT / columns.length);
  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize);
    await transaction.run(
      `INSERT INTO "${table}" (${columnList}) VALUES ${batch.map(() => rowPlaceholders).join(', ')}`,
      batch.flat(),
    );
  }
}
