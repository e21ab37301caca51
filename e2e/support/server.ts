import { spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';
export const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;
export const PREVIEW_PAGE_URL = `${PREVIEW_ORIGIN}/preview/app.html`;
export const SERVER_START_TIMEOUT_MS = 120_000;

const POLL_INTERVAL_MS = 500;

async function isServerRunning(): Promise<boolean> {
  const response = await fetch(PREVIEW_PAGE_URL).catch(() => null);
  return response?.ok ?? false;
}

/** Starts the development server unless one is running. Returns a function that stops the server it started. */
export async function ensureServer(): Promise<() => void> {
  if (await isServerRunning()) return () => undefined;
  const server = spawn(process.execPath, ['dev/startServer.js', '--port', PREVIEW_PORT, '--localhost'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const deadlineMs = Date.now() + SERVER_START_TIMEOUT_MS;
  while (!(await isServerRunning())) {
    if (server.exitCode !== null || Date.now() > deadlineMs) {
      server.kill();
      throw new Error(`The development server did not start on port ${PREVIEW_PORT}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return () => void server.kill();
}
