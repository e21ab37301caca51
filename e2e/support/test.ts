import { test as baseTest } from '@playwright/test';

import { createAppDriver, type AppDriver } from './appDriver';
import { CONTEXT_OPTIONS } from './browser';

export { expect } from '@playwright/test';

function getSnapshotName(): string {
  const name = process.env.PREVIEW_SNAPSHOT;
  if (!name) throw new Error('PREVIEW_SNAPSHOT is not set: globalSetup.ts has not run.');
  return name;
}

type TestFixtures = { app: AppDriver };
type WorkerFixtures = {
  /** One page for all tests of a worker, which keeps the compiled bundle. `open` still erases the app's data. */
  sharedApp: AppDriver;
};

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  app: async ({ page }, provide) => provide(await createAppDriver(page, getSnapshotName())),
  sharedApp: [
    async ({ browser }, provide) => {
      const page = await browser.newPage(CONTEXT_OPTIONS);
      await provide(await createAppDriver(page, getSnapshotName()));
      await page.close();
    },
    { scope: 'worker' },
  ],
});
