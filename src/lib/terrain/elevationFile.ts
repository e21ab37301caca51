/** A decoded terrain tile as 32-bit floats in the device's byte order: column count, row count, then the elevations. */
import type { TerrainTile } from './terrarium';

const HEADER_LENGTH = 2;

export function serializeElevations({ columnCount, rowCount, values }: TerrainTile): Uint8Array {
  const floats = new Float32Array(HEADER_LENGTH + values.length);
  floats.set([columnCount, rowCount]);
  floats.set(values, HEADER_LENGTH);
  return new Uint8Array(floats.buffer);
}

/** Returns null when the length of `bytes` does not match its header. */
export function parseElevations(bytes: Uint8Array): TerrainTile | null {
  if (bytes.length % Float32Array.BYTES_PER_ELEMENT !== 0) return null;
  // The copy aligns the floats.
  const floats = new Float32Array(new Uint8Array(bytes).buffer);
  const [columnCount, rowCount] = floats;
  const values = floats.subarray(HEADER_LENGTH);
  return values.length === columnCount * rowCount ? { columnCount, rowCount, values } : null;
}
