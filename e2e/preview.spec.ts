import { expect, test } from './support/test';

test.describe('the framed preview', () => {
  test.use({ viewport: { width: 1100, height: 900 } });

  test.beforeEach(async ({ page }) => {
    await page.goto(`/preview/?snapshot=${process.env.PREVIEW_SNAPSHOT}`);
    await expect(page.frameLocator('#phone').getByRole('heading', { name: 'Romer' })).toBeVisible({ timeout: 90_000 });
  });

  test('moves the phone to the position typed in the panel', async ({ page }) => {
    await page.getByLabel('Latitude, longitude').fill('38.8895, -77.0353');
    const position = await page.evaluate(() => window.frames[0].romer.simulator.getState().position);
    expect(position).toEqual({ latitude: 38.8895, longitude: -77.0353 });
  });

  test('moves the phone while a walk is replayed', async ({ page }) => {
    const field = page.getByLabel('Latitude, longitude');
    const startText = await field.inputValue();
    await page.getByRole('button', { name: 'Replay a walk' }).click();
    await expect(field).not.toHaveValue(startText);
  });

  test('applies a saved right-to-left layout after a restart', async ({ page }) => {
    await page.evaluate(async () => {
      const { services } = window.frames[0].romer;
      services.locale.setRightToLeft(true);
      await services.locale.restartApp();
    });
    await expect(page.frameLocator('#phone').locator('html')).toHaveAttribute('dir', 'rtl', { timeout: 90_000 });
  });
});
