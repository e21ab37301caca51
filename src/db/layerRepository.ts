import type { Layer, LayerColor } from '../lib/waypoints';
import type { SqlExecutor } from './database';
import { upsertRows } from './upsertRows';

type LayerRow = { id: string; name: string; color: LayerColor; is_visible: number };

export async function readLayers(executor: SqlExecutor): Promise<Layer[]> {
  const rows = await executor.getRows<LayerRow>('SELECT * FROM layers ORDER BY rowid');
  return rows.map((row) => ({ id: row.id, name: row.name, color: row.color, isVisible: row.is_visible === 1 }));
}

export function writeLayers(transaction: SqlExecutor, layers: readonly Layer[]): Promise<void> {
  const rows = layers.map(({ id, name, color, isVisible }) => ({ id, name, color, is_visible: Number(isVisible) }));
  return upsertRows<LayerRow>(transaction, 'layers', rows);
}

/** The layer's waypoints move to the default layer. */
export async function deleteLayer(executor: SqlExecutor, id: string): Promise<void> {
  await executor.run('DELETE FROM layers WHERE id = ?', [id]);
}
