import type { Page } from '@playwright/test';

import { PREVIEW_ORIGIN } from './server';

const OWN_URL_PREFIXES = [`${PREVIEW_ORIGIN}/preview/`, `${PREVIEW_ORIGIN}/assets`, 'data:', 'blob:'];
const MAX_ERROR_LINE_COUNT = 5;

export type PageMonitor = {
  /** Uncaught exceptions and `console.error` calls. */
  errors: string[];
  /** URLs requested besides the preview's own assets. */
  foreignRequests: string[];
  clear: () => void;
};

export function monitorPage(page: Page): PageMonitor {
  const errors: string[] = [];
  const foreignRequests: string[] = [];
  const addError = (text: string) => errors.push(text.split('\n').slice(0, MAX_ERROR_LINE_COUNT).join('\n'));

  page.on('pageerror', (error) => addError(error.stack || error.message));
  page.on('console', (message) => {
    // The browser logs each 404, but a missing file is normal for the map: it is an empty tile.
    const isMissingFile = message.location().url.startsWith(`${PREVIEW_ORIGIN}/preview/files/`);
    if (message.type() === 'error' && !isMissingFile) addError(message.text());
  });
  page.context().on('request', (request) => {
    const url = request.url();
    if (!OWN_URL_PREFIXES.some((prefix) => url.startsWith(prefix))) foreignRequests.push(url);
  });

  function clear(): void {
    errors.length = 0;
    foreignRequests.length = 0;
  }
  return { errors, foreignRequests, clear };
}
