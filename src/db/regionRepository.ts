import type { Region } from '../lib/regions/types';
import type { SqlExecutor } from './database';
import { upsertRows } from './upsertRows';

type RegionRow = Pick<Region, 'id' | 'name' | 'kind' | 'state' | 'failure'> &
  Region['bounds'] & {
    min_zoom: number;
    max_zoom: number;
    stored_tile_count: number;
    size_bytes: number;
    created_at: number;
  };

export type DownloadState = Pick<Region, 'state' | 'failure' | 'storedTileCount' | 'sizeBytes'>;

/** Newest first; the parts of one area stay in their order. */
export async function readRegions(executor: SqlExecutor): Promise<Region[]> {
  const rows = await executor.getRows<RegionRow>('SELECT * FROM regions ORDER BY created_at DESC, rowid');
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    kind: row.kind,
    bounds: { west: row.west, south: row.south, east: row.east, north: row.north },
    minZoom: row.min_zoom,
    maxZoom: row.max_zoom,
    state: row.state,
    failure: row.failure,
    storedTileCount: row.stored_tile_count,
    sizeBytes: row.size_bytes,
    createdAt: row.created_at,
  }));
}

export function writeRegions(transaction: SqlExecutor, regions: readonly Region[]): Promise<void> {
  const rows = regions.map((region) => ({
    id: region.id,
    name: region.name,
    kind: region.kind,
    ...region.bounds,
    min_zoom: region.minZoom,
    max_zoom: region.maxZoom,
    state: region.state,
    failure: region.failure,
    stored_tile_count: region.storedTileCount,
    size_bytes: region.sizeBytes,
    created_at: region.createdAt,
  }));
  return upsertRows<RegionRow>(transaction, 'regions', rows);
}

export async function writeRegionName(executor: SqlExecutor, id: string, name: string): Promise<void> {
  await executor.run('UPDATE regions SET name = ? WHERE id = ?', [name, id]);
}

/** Leaves a region that is being deleted unchanged. */
export async function writeDownloadState(executor: SqlExecutor, id: string, download: DownloadState): Promise<void> {
  await executor.run(
    `UPDATE regions SET state = ?, failure = ?, stored_tile_count = ?, size_bytes = ?
     WHERE id = ? AND state <> 'deleting'`,
    [download.state, download.failure, download.storedTileCount, download.sizeBytes, id],
  );
}

export async function markRegionsDeleting(transaction: SqlExecutor, ids: readonly string[]): Promise<void> {
  for (const id of ids) await transaction.run("UPDATE regions SET state = 'deleting' WHERE id = ?", [id]);
}

export async function deleteRegion(executor: SqlExecutor, id: string): Promise<void> {
  await executor.run('DELETE FROM regions WHERE id = ?', [id]);
}

/** The earliest time at which each host accepts requests again, by host. */
export async function readRetryTimes(executor: SqlExecutor): Promise<Record<string, number>> {
  const rows = await executor.getRows<{ host: string; retry_at: number }>('SELECT * FROM tile_rate_limits');
  return Object.fromEntries(rows.map((row) => [row.host, row.retry_at]));
}

export async function writeRetryTime(executor: SqlExecutor, host: string, retryAtMs: number): Promise<void> {
  await executor.run('INSERT OR REPLACE INTO tile_rate_limits (host, retry_at) VALUES (?, ?)', [host, retryAtMs]);
}
