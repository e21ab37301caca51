import type { Browser } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const SHEET_SIZE = { width: 2000, height: 100 };
const SCREENSHOTS_PER_SHEET = 12;
const STYLE = `
  body { display: flex; flex-wrap: wrap; gap: 12px; margin: 0; padding: 12px; background: #c9d1de; font: 13px sans-serif; }
  figure { width: 319px; margin: 0; }
  img { max-width: 100%; max-height: 690px; margin-top: 4px; border-radius: 12px; display: block; }`;

function writeSheetPage(filePath: string, screenshotNames: string[]): void {
  const figures = screenshotNames.map(
    (name) => `<figure>${path.basename(name, '.png')}<a href="${name}"><img src="${name}"></a></figure>`,
  );
  writeFileSync(filePath, `<!doctype html><meta charset="utf-8"><style>${STYLE}</style>${figures.join('\n')}`);
}

/**
 * Writes `<sheetName>.html` with all the screenshots in `directory` that `screenshotNames` lists, and the
 * same as numbered images. Returns the paths of the images.
 */
export async function writeContactSheets(
  browser: Browser,
  directory: string,
  sheetName: string,
  screenshotNames: string[],
): Promise<string[]> {
  const page = await browser.newPage({ viewport: SHEET_SIZE });
  const pagePath = path.join(directory, `${sheetName}.html`);
  const imagePaths: string[] = [];
  for (let startIndex = 0; startIndex < screenshotNames.length; startIndex += SCREENSHOTS_PER_SHEET) {
    writeSheetPage(pagePath, screenshotNames.slice(startIndex, startIndex + SCREENSHOTS_PER_SHEET));
    await page.goto(pathToFileURL(pagePath).href);
    const imagePath = path.join(directory, `${sheetName}-${imagePaths.length + 1}.png`);
    await page.screenshot({ path: imagePath, fullPage: true });
    imagePaths.push(imagePath);
  }
  writeSheetPage(pagePath, screenshotNames);
  await page.close();
  return imagePaths;
}
