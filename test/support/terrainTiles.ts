import { PNG, type PackerOptions } from 'pngjs';

/** Encodes a Terrarium tile. `getElevationM` takes a pixel's column and row. */
export function encodeTerrainTile(
  getElevationM: (column: number, row: number) => number,
  { sizePx = 256, ...options }: PackerOptions & { sizePx?: number } = {},
): Uint8Array {
  const png = new PNG({ width: sizePx, height: sizePx });
  for (let index = 0; index < sizePx * sizePx; index++) {
    const value = Math.round((getElevationM(index % sizePx, Math.floor(index / sizePx)) + 32768) * 256);
    png.data.writeUInt32BE(value * 256 + 255, index * 4);
  }
  return new Uint8Array(PNG.sync.write(png, { colorType: 2, ...options }));
}
