import { PNG } from 'pngjs';

const CHANNEL_COUNT = 4;
const FORBIDDEN_CHANNEL_OFFSETS = { red: [1, 2], green: [0, 2] };

/** Describes the pixels of a screenshot that use any channel but `channel`. Returns no finding if there are none. */
export function auditPixels(screenshot: Buffer, channel: 'red' | 'green'): string[] {
  const { width, data } = PNG.sync.read(screenshot);
  const [firstOffset, secondOffset] = FORBIDDEN_CHANNEL_OFFSETS[channel];
  const bounds = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  let pixelCount = 0;
  let brightestLevel = 0;
  let brightestIndex = 0;

  for (let index = 0; index < data.length; index += CHANNEL_COUNT) {
    const level = data[index + firstOffset] + data[index + secondOffset];
    if (level === 0) continue;
    const x = (index / CHANNEL_COUNT) % width;
    const y = Math.floor(index / CHANNEL_COUNT / width);
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = y;
    pixelCount++;
    if (level > brightestLevel) [brightestLevel, brightestIndex] = [level, index];
  }

  if (pixelCount === 0) return [];
  const color = data.subarray(brightestIndex, brightestIndex + 3).toString('hex');
  const area = `(${bounds.left}, ${bounds.top}) to (${bounds.right}, ${bounds.bottom})`;
  return [`${pixelCount} pixels are not pure ${channel}, such as #${color}, within ${area}`];
}
