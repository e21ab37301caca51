import { MAX_RECENT_CONVERSIONS, type RecentConversion } from '../lib/conversion/recentConversion';
import type { SqlExecutor } from './database';

/** Newest first. */
export function readRecentConversions(executor: SqlExecutor): Promise<RecentConversion[]> {
  return executor.getRows<RecentConversion>(
    'SELECT text, format, datum_id AS datumId, local_grid_id AS localGridId FROM recent_conversions ORDER BY id DESC',
  );
}

/** Makes `conversion` the newest entry and deletes the entries beyond the limit. */
export async function writeRecentConversion(transaction: SqlExecutor, conversion: RecentConversion): Promise<void> {
  const values = [conversion.text, conversion.format, conversion.datumId, conversion.localGridId];
  await transaction.run(
    'DELETE FROM recent_conversions WHERE text = ? AND format = ? AND datum_id = ? AND local_grid_id IS ?',
    values,
  );
  await transaction.run(
    'INSERT INTO recent_conversions (text, format, datum_id, local_grid_id) VALUES (?, ?, ?, ?)',
    values,
  );
  await transaction.run(
    'DELETE FROM recent_conversions WHERE id NOT IN (SELECT id FROM recent_conversions ORDER BY id DESC LIMIT ?)',
    [MAX_RECENT_CONVERSIONS],
  );
}

export async function deleteRecentConversions(executor: SqlExecutor): Promise<void> {
  await executor.run('DELETE FROM recent_conversions');
}
