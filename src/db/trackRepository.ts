import type { Recording, RecordingChange } from '../lib/tracks/recording';
import type { Track } from '../lib/tracks/types';
import type { SqlExecutor } from './database';
import { insertTrackPoints, insertTrackVertices } from './trackPointRepository';
import { upsertRows } from './upsertRows';

const TRACK_COLUMNS = `id, name, state, started_at AS startedAt, ended_at AS endedAt, distance_m AS distanceM,
  climb_m AS climbM, duration_ms AS durationMs, point_count AS pointCount, vertex_count AS vertexCount,
  gap_count AS gapCount, gap_duration_ms AS gapDurationMs`;

/** Newest first. */
export function readTracks(executor: SqlExecutor): Promise<Track[]> {
  return executor.getRows<Track>(`SELECT ${TRACK_COLUMNS} FROM tracks ORDER BY started_at DESC, rowid DESC`);
}

export async function readRecording(executor: SqlExecutor): Promise<Recording | null> {
  const [row] = await executor.getRows<Track & { recorderState: string }>(
    `SELECT ${TRACK_COLUMNS}, recorder_state AS recorderState FROM tracks WHERE state <> 'stopped'`,
  );
  if (!row) return null;
  const { recorderState, ...track } = row;
  return { ...JSON.parse(recorderState), track };
}

export function writeTrack(transaction: SqlExecutor, track: Track, recorderState: string | null = null): Promise<void> {
  return upsertRows(transaction, 'tracks', [
    {
      id: track.id,
      name: track.name,
      state: track.state,
      started_at: track.startedAt,
      ended_at: track.endedAt,
      distance_m: track.distanceM,
      climb_m: track.climbM,
      duration_ms: track.durationMs,
      point_count: track.pointCount,
      vertex_count: track.vertexCount,
      gap_count: track.gapCount,
      gap_duration_ms: track.gapDurationMs,
      recorder_state: recorderState,
    },
  ]);
}

/** Writes the new rows together with the totals that include them. */
export async function writeRecordingChange(transaction: SqlExecutor, change: RecordingChange): Promise<void> {
  const { recording, points, vertices } = change;
  const { track, ...recorderState } = recording;
  await writeTrack(transaction, track, track.state === 'stopped' ? null : JSON.stringify(recorderState));
  await insertTrackPoints(transaction, track.id, track.pointCount - points.length, points);
  await insertTrackVertices(transaction, track.id, track.vertexCount - vertices.length, vertices);
}

export async function writeTrackName(executor: SqlExecutor, id: string, name: string): Promise<void> {
  await executor.run('UPDATE tracks SET name = ? WHERE id = ?', [name, id]);
}

/** Also deletes the track's points and vertices. */
export async function deleteTrack(executor: SqlExecutor, id: string): Promise<void> {
  await executor.run('DELETE FROM tracks WHERE id = ?', [id]);
}
