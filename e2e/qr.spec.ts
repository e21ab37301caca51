import { decodeShownCode, showLargeCode } from './support/sharing';
import { expect, test } from './support/test';

test.use({ deviceScaleFactor: 2 });

for (const nightMode of ['off', 'red', 'green'] as const) {
  test(`the largest code is decoded from a screenshot with night mode ${nightMode}`, async ({ app }) => {
    await app.open({ settings: { nightMode } });
    await showLargeCode(app, 20);
    if (nightMode !== 'off') await app.tap('Tap to show the code');
    await app.waitForIdle();

    const { w: rows } = JSON.parse(await decodeShownCode(app));
    const expectedPositions = await app.evaluate((romer) =>
      romer.runtime.stores.waypoints
        .getState()
        .waypoints.map(({ position }) => [position.latitude, position.longitude]),
    );
    expect(rows.map((row: unknown[]) => row.slice(1, 3))).toEqual(expectedPositions);
  });
}
