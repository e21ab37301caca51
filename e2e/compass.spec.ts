import { expect, test } from './support/test';

test('the dial keeps its N towards north as the phone turns', async ({ app }) => {
  await app.open({ simulator: { headingDeg: 0 }, settings: { northReference: 'magnetic' } });
  await app.openTab('Compass');

  /** Clockwise from the top of the screen, measured along the line from S to N. */
  async function getNorthAngleDeg(): Promise<number> {
    const [north, south] = await Promise.all(
      ['N', 'S'].map(async (letter) => {
        const box = await app.page.getByText(letter, { exact: true }).filter({ visible: true }).first().boundingBox();
        return { x: box!.x + box!.width / 2, y: box!.y + box!.height / 2 };
      }),
    );
    return (Math.atan2(north.x - south.x, south.y - north.y) * 180) / Math.PI;
  }

  for (const [headingDeg, expectedDeg] of [
    [90, -90],
    [350, 10],
    [10, -10],
  ]) {
    await app.simulate({ headingDeg });
    await expect.poll(getNorthAngleDeg).toBeCloseTo(expectedDeg, 0);
  }
});
