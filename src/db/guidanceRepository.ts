import type { GuidancePlan, GuidanceProgress } from '../lib/guidance/types';
import type { SqlExecutor } from './database';

export type StoredGuidance = { plan: GuidancePlan; progress: GuidanceProgress };

export async function readGuidance(executor: SqlExecutor): Promise<StoredGuidance | null> {
  const [row] = await executor.getRows<{ plan: string; progress: string }>('SELECT plan, progress FROM guidance');
  return row ? { plan: JSON.parse(row.plan), progress: JSON.parse(row.progress) } : null;
}

export async function writeGuidance(executor: SqlExecutor, { plan, progress }: StoredGuidance): Promise<void> {
  await executor.run('INSERT OR REPLACE INTO guidance (id, plan, progress) VALUES (1, ?, ?)', [
    JSON.stringify(plan),
    JSON.stringify(progress),
  ]);
}

export async function writeGuidanceProgress(executor: SqlExecutor, progress: GuidanceProgress): Promise<void> {
  await executor.run('UPDATE guidance SET progress = ?', [JSON.stringify(progress)]);
}

export async function deleteGuidance(executor: SqlExecutor): Promise<void> {
  await executor.run('DELETE FROM guidance');
}
