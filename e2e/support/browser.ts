import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { PREVIEW_ORIGIN } from './server';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const BROWSER_ARGUMENTS = [
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
  '--disable-quic',
  // Subpixel antialiasing would put other colours into red and green text.
  '--disable-lcd-text',
  // A partial repaint misses antialiased pixels outside a box's bounds, which then keep the previous theme's colour.
  '--disable-partial-raster',
  '--font-render-hinting=none',
  // Only WebGL needs the emulated GPU; compositing is faster without it.
  '--disable-gpu-compositing',
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
];

export const DEFAULT_VIEWPORT = { width: 390, height: 844 };

export const CONTEXT_OPTIONS = {
  baseURL: PREVIEW_ORIGIN,
  viewport: DEFAULT_VIEWPORT,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  permissions: ['clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export function getLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return { executablePath: findChromium(), args: [...BROWSER_ARGUMENTS, ...extraArguments] };
}
