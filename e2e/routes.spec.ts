import { buildRouteCardHtml, PAPER_SIZES } from '../src/lib/routeCard';
import { createTestCard, createWanderingStops, getHillElevationM, measureStops } from '../test/support/routes';
import { seedSampleRoutes } from './support/sampleRoute';
import { expect, test } from './support/test';

test('dragging a handle reorders the stops', async ({ app }) => {
  await app.open();
  const ids = await seedSampleRoutes(app);
  await app.navigate('RouteEditor', { routeId: ids['Casualty evacuation'] });
  const handles = app.page.getByTestId('drag-handle');
  await handles.first().hover();
  const [first, second] = [(await handles.nth(0).boundingBox())!, (await handles.nth(1).boundingBox())!];

  await app.page.mouse.down();
  await app.waitForIdle();
  await app.page.mouse.move(first.x + first.width / 2, second.y + second.height, { steps: 12 });
  await app.page.mouse.up();

  await expect(app.page.getByRole('button', { name: /Start$/ })).toContainText('CP 1');
});

const NAME_GENERATORS = {
  short: (index: number) => `CP ${index}`,
  'full-width': (index: number) => `${index}`.padEnd(64, '山'),
};

for (const [paperName, paperSize] of Object.entries(PAPER_SIZES)) {
  for (const [nameKind, getName] of Object.entries(NAME_GENERATORS)) {
    test(`every ${paperName} page of a route card with ${nameKind} names starts with the header`, async ({ page }) => {
      const measurement = await measureStops(createWanderingStops(50, 600, getName), getHillElevationM);
      const card = createTestCard({ measurement, route: { name: getName(0), speedProfile: 'foot' } });
      await page.setContent(buildRouteCardHtml(card, paperSize));

      // The scale makes Chromium lay the page out at WebKit's 1.25 pixels per point, where the least fits.
      const size = { width: `${paperSize.width / 72}in`, height: `${paperSize.height / 72}in`, scale: 96 / 72 / 1.25 };
      const pdfPageCount = (await page.pdf(size)).toString('latin1').match(/\/Type \/Page\b/g)?.length;

      expect(pdfPageCount).toBe(await page.locator('section > header').count());
    });
  }
}
