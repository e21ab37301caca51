import { unzipSync } from 'fflate';

import archive from '../../../assets/map/archive.json';

/** Where the glyphs and the world outline are unpacked, relative to the app's data directory. */
export const MAP_ASSETS_DIRECTORY = 'map';

/** Changes whenever the archive does. */
export const MAP_ASSETS_VERSION = archive.version;

/** Returns the content of each bundled file by its path in `MAP_ASSETS_DIRECTORY`. */
export function unpackMapAssets(): Record<string, Uint8Array> {
  const binary = atob(archive.base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return unzipSync(bytes);
}
