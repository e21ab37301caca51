import type { TrackPoint, TrackVertex } from '../lib/tracks/types';
import type { SqlExecutor, SqlValue } from './database';

type PositionRow = { latitude: number; longitude: number; altitude_m: number | null; segment_index: number };
type PointRow = PositionRow & { time_ms: number | null; accuracy_m: number | null };
type VertexRow = PositionRow & { distance_m: number };

const POINT_COLUMNS = 'segment_index, time_ms, latitude, longitude, altitude_m, accuracy_m';
const VERTEX_COLUMNS = 'segment_index, latitude, longitude, altitude_m, distance_m';

/** Inserts all rows in one statement, which holds at most 32,766 values. */
async function insertRows(executor: SqlExecutor, target: string, rows: SqlValue[][]): Promise<void> {
  if (rows.length === 0) return;
  const placeholders = `(${rows[0].map(() => '?').join(', ')})`;
  await executor.run(`INSERT INTO ${target} VALUES ${rows.map(() => placeholders).join(', ')}`, rows.flat());
}

export function insertTrackPoints(
  executor: SqlExecutor,
  trackId: string,
  startIndex: number,
  points: readonly TrackPoint[],
): Promise<void> {
  const rows = points.map(({ segmentIndex, timeMs, position, altitudeM, accuracyM }, index) => [
    trackId,
    startIndex + index,
    segmentIndex,
    timeMs,
    position.latitude,
    position.longitude,
    altitudeM,
    accuracyM,
  ]);
  return insertRows(executor, `track_points (track_id, point_index, ${POINT_COLUMNS})`, rows);
}

export function insertTrackVertices(
  executor: SqlExecutor,
  trackId: string,
  startIndex: number,
  vertices: readonly TrackVertex[],
): Promise<void> {
  const rows = vertices.map(({ segmentIndex, position, altitudeM, distanceM }, index) => [
    trackId,
    startIndex + index,
    segmentIndex,
    position.latitude,
    position.longitude,
    altitudeM,
    distanceM,
  ]);
  return insertRows(executor, `track_vertices (track_id, vertex_index, ${VERTEX_COLUMNS})`, rows);
}

/** Reads up to `count` points in their order. A page costs the same wherever it starts. */
export async function readTrackPoints(
  executor: SqlExecutor,
  trackId: string,
  startIndex: number,
  count: number,
): Promise<TrackPoint[]> {
  const rows = await executor.getRows<PointRow>(
    `SELECT ${POINT_COLUMNS} FROM track_points WHERE track_id = ? AND point_index >= ? ORDER BY point_index LIMIT ?`,
    [trackId, startIndex, count],
  );
  return rows.map((row) => ({
    position: { latitude: row.latitude, longitude: row.longitude },
    timeMs: row.time_ms,
    altitudeM: row.altitude_m,
    accuracyM: row.accuracy_m,
    segmentIndex: row.segment_index,
  }));
}

async function readVertices(executor: SqlExecutor, condition: string, parameters: SqlValue[]): Promise<TrackVertex[]> {
  const rows = await executor.getRows<VertexRow>(
    `SELECT ${VERTEX_COLUMNS} FROM track_vertices WHERE track_id = ? AND (${condition}) ORDER BY vertex_index`,
    parameters,
  );
  return rows.map((row) => ({
    position: { latitude: row.latitude, longitude: row.longitude },
    altitudeM: row.altitude_m,
    distanceM: row.distance_m,
    segmentIndex: row.segment_index,
  }));
}

export function readTrackOutline(executor: SqlExecutor, trackId: string, startIndex = 0): Promise<TrackVertex[]> {
  return readVertices(executor, 'vertex_index >= ?', [trackId, startIndex]);
}

/** Reads about `count` evenly spaced vertices, with both ends. */
export function readThinnedTrackOutline(
  executor: SqlExecutor,
  { id, vertexCount }: { id: string; vertexCount: number },
  count: number,
): Promise<TrackVertex[]> {
  const stride = Math.max(1, Math.ceil(vertexCount / count));
  return readVertices(executor, 'vertex_index % ? = 0 OR vertex_index = ?', [id, stride, vertexCount - 1]);
}
