import { computeDestination, computeLine, type Position } from '../src/lib/geodesy';
import type { AppDriver } from './support/appDriver';
import { auditPixels } from './support/auditPixels';
import { captureScreen } from './support/runScene';
import { showScriptedPage } from './support/scriptedPage';
import { expect, test } from './support/test';

/** The phone starts in the first square. The first leg runs 200 m to grid east, the others north and west. */
const ORDER = ['FRV 30U VC 6993 4822', 'CP 1 30U VC 7013 4822', 'CP 2 30U VC 7013 4842', 'OBJ 30U VC 6993 4842'];
const STEP_M = 7;
const STEP_DURATION_MS = 5_000;
const REST_FIX_COUNT = 4;

async function makeRouteFromOrder(app: AppDriver): Promise<void> {
  await showScriptedPage(app, ORDER);
  for (const name of ['More', /^Routes/, 'New route', 'Add from a scanned page', 'Allow camera', 'Read coordinates']) {
    await app.tap(name);
  }
  await app.waitForText('4 coordinates found');
  for (const name of ['Select all', 'Use 4 coordinates', 'Save']) await app.tap(name);
}

/** Walks a straight line and rests at its end, with the clock running fast. */
async function walkTo(app: AppDriver, end: Position): Promise<void> {
  const start = await app.evaluate(({ simulator }) => simulator.getState().position);
  const { bearingDeg, distanceM } = computeLine(start, end);
  const positions = Array.from({ length: Math.ceil(distanceM / STEP_M) + REST_FIX_COUNT }, (_, index) =>
    computeDestination(start, bearingDeg, Math.min(distanceM, (index + 1) * STEP_M)),
  );
  await app.evaluate(
    ({ simulator }, walk) => {
      for (const position of walk.positions) {
        simulator.setState(({ clockOffsetMs }) => ({ position, clockOffsetMs: clockOffsetMs + walk.stepDurationMs }));
      }
    },
    { positions, stepDurationMs: STEP_DURATION_MS },
  );
  await app.waitForIdle();
}

test('a new user scans an order, prints its route card, walks it at night in mils and backtracks', async ({ app }) => {
  test.slow();
  await app.open({
    isFirstLaunch: true,
    isMapDeferred: true,
    simulator: { locationPermission: 'undetermined', cameraPermission: 'undetermined' },
  });
  await app.tap('Get started');

  await test.step('choose red light and mils', async () => {
    for (const name of ['More', /^Settings/, /^Night mode/, 'Red', 'Back', 'Compass', /^Angle unit/, 'Mils']) {
      await app.tap(name);
    }
  });

  await test.step('make the route and share its card', async () => {
    await makeRouteFromOrder(app);
    await expect(app.page.getByLabel(/^Leg 1 to CP 1: 1600 mils G, 200 m/)).toBeVisible();
    await app.tap('Route card');
    const getDownloadUrl = () =>
      app.evaluate(({ simulator }) => simulator.getState().events.find(({ downloadUrl }) => downloadUrl)?.downloadUrl);
    await expect.poll(getDownloadUrl, { timeout: 60_000 }).toBeDefined();
    const pdf = await app.page.evaluate(async (url) => (await fetch(url!)).text(), await getDownloadUrl());
    expect(pdf).toMatch(/^%PDF-/);
  });

  for (const name of ['Start route', 'Guidance options', /^Start recording/]) await app.tap(name);
  const points = await app.evaluate(({ runtime }) => runtime.stores.guidance.getState().plan!.points);

  await test.step('walk the route', async () => {
    await walkTo(app, points[1].position);
    await expect(app.page.getByLabel('Bearing 0000 mils G')).toBeVisible();
    expect(auditPixels(await captureScreen(app.page), 'red')).toEqual([]);
    await walkTo(app, points[2].position);
    await walkTo(app, points[3].position);
    await app.waitForText('Arrived');
  });

  await test.step('backtrack along the walk, and not straight to its start', async () => {
    for (const name of ['More', 'More', /^Tracks/, 'Stop', 'Stop and save']) await app.tap(name);
    await app.tap('Backtrack');
    await expect(app.page.getByLabel(/^Bearing 1[56]\d\d mils G/)).toBeVisible();
    for (const { position } of points.slice(0, 3).reverse()) await walkTo(app, position);
    await app.waitForText('Arrived');
  });
  expect([app.monitor.errors, app.monitor.foreignRequests]).toEqual([[], []]);
});
