import { hasTilesAtCenter } from '../map/tileCoverage';
import { MAX_TILE_ZOOMS } from '../map/tiles';
import type { MapCamera } from '../map/types';
import type { Region } from './types';

export type RegionStatus = 'ready' | 'downloading' | 'queued' | 'failed' | 'stopped' | 'notStarted';

/** `queuedIds` starts with the running download. */
export function getRegionStatus(region: Region, queuedIds: readonly string[]): RegionStatus {
  if (region.state === 'ready') return 'ready';
  if (queuedIds[0] === region.id) return 'downloading';
  if (queuedIds.includes(region.id)) return 'queued';
  if (region.failure !== null && region.failure !== 'sizeLimit') return 'failed';
  return region.storedTileCount > 0 ? 'stopped' : 'notStarted';
}

/** A view counts only at its own zoom level, so that an overview of a country does not pass for a map of it. */
export function isCameraCovered(regions: readonly Region[], camera: MapCamera): boolean {
  const tileZoom = Math.min(Math.floor(camera.zoom), MAX_TILE_ZOOMS.base);
  const coveringRegions = regions.filter(
    ({ state, kind, maxZoom }) => state === 'ready' && (kind === 'region' || maxZoom === tileZoom),
  );
  return hasTilesAtCenter(coveringRegions, camera);
}
