import type { Folder } from '../lib/waypoints';
import type { SqlExecutor } from './database';
import { upsertRows } from './upsertRows';

type FolderRow = { id: string; name: string; parent_id: string | null; is_expanded: number };

export async function readFolders(executor: SqlExecutor): Promise<Folder[]> {
  const rows = await executor.getRows<FolderRow>('SELECT * FROM folders ORDER BY rowid');
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    parentId: row.parent_id,
    isExpanded: row.is_expanded === 1,
  }));
}

export function writeFolders(transaction: SqlExecutor, folders: readonly Folder[]): Promise<void> {
  const rows = folders.map(({ id, name, parentId, isExpanded }) => ({
    id,
    name,
    parent_id: parentId,
    is_expanded: Number(isExpanded),
  }));
  return upsertRows<FolderRow>(transaction, 'folders', rows);
}

/** Deletes the folder and its descendants. Waypoints still in them move to the top level. */
export async function deleteFolder(executor: SqlExecutor, id: string): Promise<void> {
  await executor.run('DELETE FROM folders WHERE id = ?', [id]);
}
