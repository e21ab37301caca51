import type { Photo } from '../lib/waypoints';
import type { SqlExecutor } from './database';
import { upsertRows } from './upsertRows';

type PhotoRow = {
  id: string;
  waypoint_id: string | null;
  file_path: string;
  latitude: number | null;
  longitude: number | null;
  heading_deg: number | null;
  taken_at: number;
};

/** Includes the photos of deleted waypoints until those are purged. */
export async function readPhotos(executor: SqlExecutor): Promise<Photo[]> {
  const rows = await executor.getRows<PhotoRow>('SELECT * FROM photos ORDER BY taken_at, rowid');
  return rows.map(({ latitude, longitude, ...row }) => ({
    id: row.id,
    waypointId: row.waypoint_id,
    filePath: row.file_path,
    position: latitude === null || longitude === null ? null : { latitude, longitude },
    headingDeg: row.heading_deg,
    takenAt: row.taken_at,
  }));
}

export function writePhotos(transaction: SqlExecutor, photos: readonly Photo[]): Promise<void> {
  const rows = photos.map((photo) => ({
    id: photo.id,
    waypoint_id: photo.waypointId,
    file_path: photo.filePath,
    latitude: photo.position?.latitude ?? null,
    longitude: photo.position?.longitude ?? null,
    heading_deg: photo.headingDeg,
    taken_at: photo.takenAt,
  }));
  return upsertRows<PhotoRow>(transaction, 'photos', rows);
}

export async function deletePhotos(transaction: SqlExecutor, ids: readonly string[]): Promise<void> {
  for (const id of ids) await transaction.run('DELETE FROM photos WHERE id = ?', [id]);
}
