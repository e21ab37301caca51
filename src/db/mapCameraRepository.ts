import type { MapCamera } from '../lib/map/types';
import type { SqlExecutor } from './database';

type CameraRow = { latitude: number; longitude: number; zoom: number };

export async function readMapCamera(executor: SqlExecutor): Promise<MapCamera | null> {
  const [row] = await executor.getRows<CameraRow>('SELECT latitude, longitude, zoom FROM map_camera');
  return row ? { center: { latitude: row.latitude, longitude: row.longitude }, zoom: row.zoom } : null;
}

export async function writeMapCamera(executor: SqlExecutor, { center, zoom }: MapCamera): Promise<void> {
  await executor.run('INSERT OR REPLACE INTO map_camera (id, latitude, longitude, zoom) VALUES (1, ?, ?, ?)', [
    center.latitude,
    center.longitude,
    zoom,
  ]);
}
