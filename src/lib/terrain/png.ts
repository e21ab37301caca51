/**
 * A PNG decoder (ISO/IEC 15948) for the 8-bit colour images that terrain servers produce. fast-png cannot be used:
 * it creates a Latin-1 TextDecoder on import, which Hermes rejects, and it cannot be paused.
 */
import { Unzlib } from 'fflate';

import type { SlicedTask } from '../map/slicedTask';

/** `pixels` holds `channelCount` bytes per pixel, starting with red, green and blue. */
export type RgbImage = { width: number; height: number; channelCount: number; pixels: Uint8Array };

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const CHANNEL_COUNTS_BY_COLOR_TYPE: Record<number, number | undefined> = { 2: 3, 6: 4 };
const MAX_SIDE_PX = 1024;
const INFLATE_STEP_BYTES = 2048;
/** Length, type and checksum. */
const CHUNK_OVERHEAD_BYTES = 12;

function readHeader(bytes: Uint8Array, view: DataView): Omit<RgbImage, 'pixels'> {
  if (SIGNATURE.some((byte, index) => bytes[index] !== byte)) throw new Error('The file has no PNG signature.');
  const [width, height] = [view.getUint32(16), view.getUint32(20)];
  const [bitDepth, colorType, , , interlaceMethod] = bytes.subarray(24, 29);
  const channelCount = CHANNEL_COUNTS_BY_COLOR_TYPE[colorType];
  if (channelCount === undefined || bitDepth !== 8 || interlaceMethod !== 0) {
    throw new Error(
      `Unsupported PNG: colour type ${colorType}, bit depth ${bitDepth}, interlace method ${interlaceMethod}.`,
    );
  }
  if (width > MAX_SIDE_PX || height > MAX_SIDE_PX) {
    throw new RangeError(`The PNG is ${width} × ${height} px; the limit is ${MAX_SIDE_PX} px per side.`);
  }
  return { width, height, channelCount };
}

function* inflateImageData(bytes: Uint8Array, view: DataView, expectedLength: number): SlicedTask<Uint8Array> {
  const output = new Uint8Array(expectedLength);
  let outputLength = 0;
  const inflater = new Unzlib((chunk) => {
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  for (let offset = SIGNATURE.length; offset < bytes.length; offset += view.getUint32(offset) + CHUNK_OVERHEAD_BYTES) {
    if (String.fromCharCode(...bytes.subarray(offset + 4, offset + 8)) !== 'IDAT') continue;
    const data = bytes.subarray(offset + 8, offset + 8 + view.getUint32(offset));
    for (let start = 0; start < data.length; start += INFLATE_STEP_BYTES) {
      inflater.push(data.subarray(start, start + INFLATE_STEP_BYTES));
      yield;
    }
  }
  inflater.push(new Uint8Array(0), true);
  if (outputLength !== expectedLength) throw new Error(`The PNG holds ${outputLength} of ${expectedLength} bytes.`);
  return output;
}

/** Reverses a filter in place. Both rows start with one pixel of zeros, the left neighbour of their first pixel. */
type Unfilter = (row: Uint8Array, previousRow: Uint8Array, channelCount: number) => void;

/** Without a JIT compiler, a function call per byte would take most of the decoding time, so this loop has none. */
const unfilterPaeth: Unfilter = (row, previousRow, channelCount) => {
  const { length } = row;
  for (let channel = 0; channel < channelCount; channel++) {
    let left = 0;
    let aboveLeft = 0;
    for (let index = channelCount + channel; index < length; index += channelCount) {
      const above = previousRow[index];
      const aboveStep = above - aboveLeft;
      const leftStep = left - aboveLeft;
      const bothSteps = aboveStep + leftStep;
      const leftError = aboveStep < 0 ? -aboveStep : aboveStep;
      const aboveError = leftStep < 0 ? -leftStep : leftStep;
      const aboveLeftError = bothSteps < 0 ? -bothSteps : bothSteps;
      let prediction = left;
      if (leftError > aboveError || leftError > aboveLeftError) {
        prediction = aboveError <= aboveLeftError ? above : aboveLeft;
      }
      left = (row[index] + prediction) & 0xff;
      row[index] = left;
      aboveLeft = above;
    }
  }
};

/** Indexed by filter type (section 9.2): None, Sub, Up, Average and Paeth. */
const UNFILTERS: Unfilter[] = [
  () => undefined,
  (row, _previousRow, channelCount) => {
    for (let index = channelCount, { length } = row; index < length; index++) row[index] += row[index - channelCount];
  },
  (row, previousRow, channelCount) => {
    for (let index = channelCount, { length } = row; index < length; index++) row[index] += previousRow[index];
  },
  (row, previousRow, channelCount) => {
    for (let index = channelCount, { length } = row; index < length; index++) {
      row[index] += (row[index - channelCount] + previousRow[index]) >> 1;
    }
  },
  unfilterPaeth,
];

export function* decodePng(bytes: Uint8Array): SlicedTask<RgbImage> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const { width, height, channelCount } = readHeader(bytes, view);
  const rowLength = width * channelCount;
  const filtered = yield* inflateImageData(bytes, view, (rowLength + 1) * height);

  const pixels = new Uint8Array(rowLength * height);
  let row = new Uint8Array(channelCount + rowLength);
  let previousRow = new Uint8Array(channelCount + rowLength);
  for (let y = 0; y < height; y++) {
    const start = y * (rowLength + 1);
    const unfilter = UNFILTERS[filtered[start]];
    if (!unfilter) throw new Error(`Row ${y} has the unknown filter type ${filtered[start]}.`);
    row.set(filtered.subarray(start + 1, start + 1 + rowLength), channelCount);
    unfilter(row, previousRow, channelCount);
    pixels.set(row.subarray(channelCount), y * rowLength);
    [row, previousRow] = [previousRow, row];
    yield;
  }
  return { width, height, channelCount, pixels };
}
