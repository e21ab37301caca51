import { MAP_ASSETS_DIRECTORY, MAP_ASSETS_VERSION, unpackMapAssets } from '../lib/mapStyle/assets';
import type { FilesService } from '../services/files';

/** Unpacks the glyphs and the world outline for MapLibre, unless this version of them is already on disk. */
export async function installMapAssets(files: FilesService): Promise<void> {
  const getAssetUri = (path: string): string => files.getDataUri(`${MAP_ASSETS_DIRECTORY}/${path}`);
  // The marker is written last, so an interrupted installation starts again.
  const markerUri = getAssetUri(`${MAP_ASSETS_VERSION}.installed`);
  if ((await files.getSizeBytes(markerUri)) !== null) return;

  await files.deleteDirectory(files.getDataUri(MAP_ASSETS_DIRECTORY));
  for (const [path, bytes] of Object.entries(unpackMapAssets())) await files.write(getAssetUri(path), bytes);
  await files.write(markerUri, MAP_ASSETS_VERSION);
}
