import { execFileSync, spawnSync } from 'node:child_process';

/** Tests that need ExifTool are skipped on a machine without it. CI installs it, so there they always run. */
export const isExifToolSkipped = !process.env.CI && spawnSync('exiftool', ['-ver']).status !== 0;

/** Returns the tags of a JPEG as ExifTool reads them, with signed decimal coordinates. */
export function readExifTags(jpeg: Uint8Array): Record<string, number | string | undefined> {
  return JSON.parse(execFileSync('exiftool', ['-json', '-n', '-'], { input: jpeg, encoding: 'utf8' }))[0];
}
