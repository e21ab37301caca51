/** Usage: npm run screenshots -- [name filter...] [--themes LIST] [--variants LIST] [--scale N] [--workers N] [--dev] */
import { chromium, type Browser } from '@playwright/test';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';

import { createAppDriver, type AppDriver } from './support/appDriver';
import { CONTEXT_OPTIONS, getLaunchOptions } from './support/browser';
import { createBundleSnapshot } from './support/bundleSnapshot';
import { writeContactSheets } from './support/contactSheet';
import { captureScreen, runScene, type SceneResult } from './support/runScene';
import { loadScenes, type Scene } from './support/scene';
import { parseScreenshotOptions, type ScreenshotOptions } from './support/screenshotOptions';
import { ensureServer, PROJECT_DIRECTORY } from './support/server';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const MAX_FAILURE_LINE_COUNT = 8;

type SceneReport = { fileNames: string[]; findingCount: number };

async function describeFailure(app: AppDriver, error: Error): Promise<SceneResult> {
  const message = stripVTControlCharacters(error.message).split('\n').slice(0, MAX_FAILURE_LINE_COUNT).join('\n');
  return {
    captures: [{ presentationName: 'failed', screenshot: await captureScreen(app.page) }],
    findings: [`set-up failed: ${message}`, ...new Set(app.monitor.errors.map((text) => `page error: ${text}`))],
  };
}

async function captureScene(app: AppDriver, scene: Scene, options: ScreenshotOptions): Promise<SceneReport> {
  const startMs = Date.now();
  const { captures, findings } = await runScene(app, scene, options.presentations).catch((error) =>
    describeFailure(app, error),
  );
  const fileNames = captures.map((capture) => `${scene.name}.${capture.presentationName}.png`);
  rmSync(path.join(OUTPUT_DIRECTORY, `${scene.name}.failed.png`), { force: true });
  captures.forEach((capture, index) =>
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileNames[index]), capture.screenshot),
  );
  const heading = `${findings.length === 0 ? 'ok  ' : 'FAIL'} ${scene.name} (${Date.now() - startMs} ms)`;
  console.log([heading, ...findings].join('\n     - '));
  return { fileNames, findingCount: findings.length };
}

async function captureScenes(
  browser: Browser,
  snapshotName: string,
  scenes: Scene[],
  options: ScreenshotOptions,
): Promise<SceneReport[]> {
  const reports: SceneReport[] = [];
  const queue = [...scenes.entries()];

  async function runWorker(): Promise<void> {
    const page = await browser.newPage({ ...CONTEXT_OPTIONS, deviceScaleFactor: options.deviceScaleFactor });
    // A development bundle would otherwise connect to Metro and hot-reload.
    if (options.isDevelopment) await page.routeWebSocket(/./, () => undefined);
    const app = await createAppDriver(page, snapshotName);
    for (let entry = queue.shift(); entry; entry = queue.shift()) {
      const [index, scene] = entry;
      reports[index] = await captureScene(app, scene, options);
    }
    await page.close();
  }

  await Promise.all(Array.from({ length: Math.min(options.workerCount, scenes.length) }, runWorker));
  return reports;
}

function selectScenes(nameFilters: string[]): Scene[] {
  const scenes = loadScenes().filter(
    (scene) => nameFilters.length === 0 || nameFilters.some((filter) => scene.name.includes(filter)),
  );
  if (scenes.length === 0) throw new Error(`No scene name contains any of: ${nameFilters.join(', ')}`);
  return scenes;
}

async function captureScreenshots(options: ScreenshotOptions): Promise<void> {
  const scenes = selectScenes(options.nameFilters);
  const snapshot = await createBundleSnapshot(options);
  process.on('exit', snapshot.remove);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  const browser = await chromium.launch(getLaunchOptions());
  const reports = await captureScenes(browser, snapshot.name, scenes, options);
  const fileNames = reports.flatMap((report) => report.fileNames);
  const sheetName = `_sheet-${options.nameFilters[0]?.replace(/-$/, '') ?? 'all'}`;
  const sheetPaths = await writeContactSheets(browser, OUTPUT_DIRECTORY, sheetName, fileNames);
  await browser.close();

  const findingCount = reports.reduce((sum, report) => sum + report.findingCount, 0);
  console.log(`\n${fileNames.length} screenshots, ${findingCount} findings. Contact sheets:\n${sheetPaths.join('\n')}`);
  process.exitCode = findingCount === 0 ? 0 : 1;
}

async function runCommand(): Promise<void> {
  const options = parseScreenshotOptions();
  process.on('exit', await ensureServer());
  await captureScreenshots(options);
}

runCommand().then(
  () => process.exit(),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
