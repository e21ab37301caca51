import { execFileSync, spawnSync } from 'node:child_process';

const hasExifTool = spawnSync('exiftool', ['-ver']).status === 0;

/** Skips its tests on a machine without ExifTool. CI installs it, so there a missing program is a failure. */
export const describeWithExifTool = hasExifTool || process.env.CI ? describe : describe.skip;

/** Returns the tags of a JPEG as ExifTool reads them, with signed decimal coordinates and its validation result. */
export function readExifTags(jpeg: Uint8Array): Record<string, number | string | undefined> {
  const output = execFileSync('exiftool', ['-json', '-n', '-all', '-validate', '-'], { input: jpeg, encoding: 'utf8' });
  return JSON.parse(output)[0];
}
