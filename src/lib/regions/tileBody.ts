import { gunzipSync } from 'fflate';

import type { TileKind } from '../map/types';
import { MAX_TILE_BYTES } from './tileServers';

const GZIP_SIGNATURE = [0x1f, 0x8b];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** The IEND chunk: length, type and checksum. */
const PNG_END = [0, 0, 0, 0, 0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
/** Protocol Buffers field 3, length-delimited: a layer of a Mapbox Vector Tile. */
const LAYER_KEY = 0x1a;

function matchesAt(bytes: Uint8Array, offset: number, expectedBytes: number[]): boolean {
  return expectedBytes.every((byte, index) => bytes[offset + index] === byte);
}

function isWholePng(bytes: Uint8Array): boolean {
  return matchesAt(bytes, 0, PNG_SIGNATURE) && matchesAt(bytes, bytes.length - PNG_END.length, PNG_END);
}

/** A vector tile is a sequence of layers that ends exactly with the body. An empty body is an empty tile. */
function isWholeVectorTile(bytes: Uint8Array): boolean {
  let offset = 0;
  while (offset < bytes.length) {
    if (bytes[offset++] !== LAYER_KEY) return false;
    let layerLength = 0;
    for (let weight = 1, hasNextByte = true; hasNextByte; weight *= 0x80) {
      if (offset === bytes.length) return false;
      layerLength += (bytes[offset] & 0x7f) * weight;
      hasNextByte = bytes[offset++] >= 0x80;
    }
    offset += layerLength;
  }
  return offset === bytes.length;
}

function decompressGzip(bytes: Uint8Array): Uint8Array | null {
  try {
    // The last four bytes state the decompressed size.
    const sizeBytes = new DataView(bytes.buffer, bytes.byteOffset).getUint32(bytes.length - 4, true);
    return sizeBytes > MAX_TILE_BYTES ? null : gunzipSync(bytes, { out: new Uint8Array(sizeBytes) });
  } catch {
    return null;
  }
}

/**
 * Returns the bytes to store, or null when `body` is not a whole tile. A static server can send gzip without a
 * Content-Encoding header, and MapLibre reads only uncompressed files.
 */
export function decodeTileBody(kind: TileKind, body: Uint8Array): Uint8Array | null {
  const bytes = matchesAt(body, 0, GZIP_SIGNATURE) ? decompressGzip(body) : body;
  if (!bytes) return null;
  return (kind === 'base' ? isWholeVectorTile(bytes) : isWholePng(bytes)) ? bytes : null;
}
