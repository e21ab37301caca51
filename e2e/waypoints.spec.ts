import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/test';

async function openLongList(app: AppDriver): Promise<void> {
  await app.open({ settings: { waypointSortOrder: 'name' } });
  await app.evaluate(async (romer) => {
    const drafts = Array.from({ length: 10_000 }, (_, index) => ({
      name: `Cairn ${index + 1}`,
      position: { latitude: 40 + index / 10_000, longitude: 10 },
    }));
    await romer.runtime.stores.waypoints.getState().createWaypoints(drafts);
  });
  await app.navigate('Waypoints');
  await app.waitForText(/^Cairn 1$/);
}

test('the list mounts fewer than 50 of 10,000 rows', async ({ app }) => {
  await openLongList(app);
  expect(await app.page.getByText(/^Cairn \d+$/).count()).toBeLessThan(50);
});

test('a search from a scrolled list starts at its first match', async ({ app }) => {
  await openLongList(app);
  await app.page.getByText(/^Cairn 1$/).hover();
  await app.page.mouse.wheel(0, 20_000);
  await expect(app.page.getByText(/^Cairn 1$/)).toHaveCount(0);
  await app.fill('Search by name', '9');
  await expect(app.page.getByText(/^Cairn 9$/)).toBeInViewport();
});
