import { DEFAULT_SETTINGS, type Settings } from '../lib/settings';
import type { SqlExecutor } from './database';

export async function readSettings(executor: SqlExecutor): Promise<Settings> {
  const rows = await executor.getRows<{ name: string; value_json: string }>('SELECT name, value_json FROM settings');
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.value_json)])) };
}

export async function writeSettings(transaction: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await transaction.run('INSERT OR REPLACE INTO settings (name, value_json) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}
