import { computeDestination } from '../src/lib/geodesy';
import { expect, test } from './support/test';

test('a recording survives a restart and shows the gap', async ({ app }) => {
  await app.open();
  await app.navigate('Tracks');
  await app.tap('Start recording');
  const getPointCount = () => app.evaluate(({ runtime }) => runtime.stores.tracks.getState().activeTrack?.pointCount);
  await expect.poll(getPointCount).toBeGreaterThan(0);

  await app.simulate({ gps: 'searching' });
  await app.reload();
  const { position, clockOffsetMs } = await app.evaluate(({ simulator }) => simulator.getState());
  await app.simulate({
    gps: 'on',
    clockOffsetMs: clockOffsetMs + 600_000,
    position: computeDestination(position, 0, 800),
  });
  await app.navigate('Tracks');

  await app.waitForText(/^1 gap, 1\d min$/);
  await expect(app.page.getByLabel('Distance 0 m')).toBeVisible();
});
