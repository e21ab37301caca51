import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { get, type IncomingMessage } from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { stripVTControlCharacters } from 'node:util';

import { PREVIEW_ORIGIN, PROJECT_DIRECTORY } from './server';

// dev/preview/middleware.js serves this directory.
const SNAPSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/.cache/preview-snapshots');

export type BundleSnapshot = { name: string; remove: () => void };

/** Uses node:http because fetch times out after five minutes, which a first build can exceed. */
function requestBundle(isDevelopment: boolean): Promise<IncomingMessage> {
  const url = `${PREVIEW_ORIGIN}/dev/preview/index.bundle?platform=web&dev=${isDevelopment}&minify=false`;
  return new Promise((resolve, reject) => get(url, { agent: false }, resolve).on('error', reject));
}

function describeBundleError(body: string): string {
  const message = body.startsWith('{') ? JSON.parse(body).message : body;
  return `The preview did not compile:\n\n${stripVTControlCharacters(message)}`;
}

/**
 * Builds the preview once and saves it. Pages that load the copy start faster, never hot-reload and
 * are unaffected by edits made during the run.
 */
export async function createBundleSnapshot({ isDevelopment = false } = {}): Promise<BundleSnapshot> {
  const response = await requestBundle(isDevelopment);
  const body = await buffer(response);
  if (response.statusCode !== 200) throw new Error(describeBundleError(body.toString()));

  const name = `${randomUUID()}.js`;
  const filePath = path.join(SNAPSHOT_DIRECTORY, name);
  mkdirSync(SNAPSHOT_DIRECTORY, { recursive: true });
  writeFileSync(filePath, body);
  return { name, remove: () => rmSync(filePath, { force: true }) };
}
