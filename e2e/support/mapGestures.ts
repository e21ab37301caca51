import type { AppDriver } from './appDriver';

const START = { x: 150, y: 330 };

export async function dragMap({ page, waitForIdle }: AppDriver, deltaX: number, deltaY: number): Promise<void> {
  await page.mouse.move(START.x, START.y);
  await page.mouse.down();
  await page.mouse.move(START.x + deltaX, START.y + deltaY, { steps: 4 });
  // A pause before the release leaves the map without inertia.
  await waitForIdle();
  await page.mouse.up();
  await waitForIdle();
}

/** Holds until the new-waypoint sheet has opened. */
export async function longPressMap({ page, waitForText, waitForIdle }: AppDriver): Promise<void> {
  await page.locator('.maplibregl-map[aria-busy="false"]').waitFor();
  await page.mouse.move(START.x, START.y);
  await page.mouse.down();
  await waitForText('New waypoint');
  await page.mouse.up();
  await waitForIdle();
}
