import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../../e2e/support/browser';
import type { PaperSize } from '../../src/lib/routeCard';

const POINTS_PER_INCH = 72;

/** Prints `html` with Chromium, as Android's WebView does. The page runs no script and loads nothing. */
export async function renderPdf(html: string, { width, height }: PaperSize): Promise<Buffer> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route('**', (route) => route.abort());
    await page.setContent(html);
    return await page.pdf({ width: `${width / POINTS_PER_INCH}in`, height: `${height / POINTS_PER_INCH}in` });
  } finally {
    await browser.close();
  }
}
