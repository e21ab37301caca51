import type { PrecisionDigits } from '../lib/coordinates/types';
import type { Waypoint, WaypointSource } from '../lib/waypoints';
import type { SqlExecutor, SqlValue } from './database';
import { upsertRows } from './upsertRows';

type WaypointRow = {
  id: string;
  name: string;
  symbol_code: string;
  latitude: number;
  longitude: number;
  precision_digits: PrecisionDigits;
  altitude_m: number | null;
  folder_id: string | null;
  layer_id: string;
  note: string;
  source: WaypointSource;
  team_id: string | null;
  created_at: number;
  updated_at: number;
  is_deleted: number;
};

/** Matches the values of one parameter that holds a JSON array, which has no limit on its length. */
const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

function convertToWaypoint(row: WaypointRow): Waypoint {
  return {
    id: row.id,
    name: row.name,
    symbolCode: row.symbol_code,
    position: { latitude: row.latitude, longitude: row.longitude },
    precisionDigits: row.precision_digits,
    altitudeM: row.altitude_m,
    folderId: row.folder_id,
    layerId: row.layer_id,
    note: row.note,
    source: row.source,
    teamId: row.team_id,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

function convertToRow(waypoint: Waypoint): WaypointRow {
  return {
    id: waypoint.id,
    name: waypoint.name,
    symbol_code: waypoint.symbolCode,
    latitude: waypoint.position.latitude,
    longitude: waypoint.position.longitude,
    precision_digits: waypoint.precisionDigits,
    altitude_m: waypoint.altitudeM,
    folder_id: waypoint.folderId,
    layer_id: waypoint.layerId,
    note: waypoint.note,
    source: waypoint.source,
    team_id: waypoint.teamId,
    created_at: waypoint.createdAt,
    updated_at: waypoint.updatedAt,
    is_deleted: 0,
  };
}

async function readWhere(executor: SqlExecutor, condition: string, parameters: SqlValue[] = []): Promise<Waypoint[]> {
  const sql = `SELECT * FROM waypoints WHERE ${condition} ORDER BY rowid`;
  return (await executor.getRows<WaypointRow>(sql, parameters)).map(convertToWaypoint);
}

export function readWaypoints(executor: SqlExecutor): Promise<Waypoint[]> {
  return readWhere(executor, 'NOT is_deleted');
}

export function readWaypointsByIds(executor: SqlExecutor, ids: readonly string[]): Promise<Waypoint[]> {
  return readWhere(executor, `NOT is_deleted AND id ${IN_JSON_ARRAY}`, [JSON.stringify(ids)]);
}

export function readWaypointsInFolders(executor: SqlExecutor, folderIds: readonly string[]): Promise<Waypoint[]> {
  return readWhere(executor, `NOT is_deleted AND folder_id ${IN_JSON_ARRAY}`, [JSON.stringify(folderIds)]);
}

/** The `updatedAt` of each result is the time of its deletion. */
export function readDeletedWaypoints(executor: SqlExecutor): Promise<Waypoint[]> {
  return readWhere(executor, 'is_deleted');
}

export function readTeamWaypoints(
  executor: SqlExecutor,
  teamId: string,
  { isDeleted }: { isDeleted: boolean },
): Promise<Waypoint[]> {
  return readWhere(executor, 'team_id = ? AND is_deleted = ?', [teamId, Number(isDeleted)]);
}

/** Inserts or updates `waypoints`, and restores any of them that was deleted. */
export function writeWaypoints(transaction: SqlExecutor, waypoints: readonly Waypoint[]): Promise<void> {
  return upsertRows(transaction, 'waypoints', waypoints.map(convertToRow));
}

/** Hides the rows from every read but keeps them, and so every row that refers to them, for Undo. */
export async function markWaypointsDeleted(
  executor: SqlExecutor,
  ids: readonly string[],
  nowMs: number,
): Promise<void> {
  await executor.run(
    `UPDATE waypoints SET is_deleted = 1, updated_at = max(?, updated_at + 1)
     WHERE NOT is_deleted AND id ${IN_JSON_ARRAY}`,
    [nowMs, JSON.stringify(ids)],
  );
}

/** The photo files of the waypoints that `purgeDeletedWaypoints` removes. */
export async function readPurgeablePhotoPaths(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getRows<{ file_path: string }>(
    `SELECT file_path FROM photos JOIN waypoints ON waypoints.id = waypoint_id WHERE is_deleted AND team_id IS NULL`,
  );
  return rows.map((row) => row.file_path);
}

/** Removes deleted waypoints permanently. Those of a team stay as its deletion markers. */
export async function purgeDeletedWaypoints(executor: SqlExecutor): Promise<void> {
  await executor.run('DELETE FROM waypoints WHERE is_deleted AND team_id IS NULL');
}
