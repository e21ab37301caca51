import { createI18n } from '../../../src/i18n/createI18n';
import { getBuiltInDatum } from '../../../src/lib/geodesy';
import { buildRouteCardHtml, getPaperSize, PAPER_SIZES } from '../../../src/lib/routeCard';
import { paginateCard } from '../../../src/lib/routeCard/pagination';
import { DEFAULT_SETTINGS } from '../../../src/lib/settings';
import { createTestCard, createTestStops, createWanderingStops, measureStops } from '../../support/routes';

/** 1,111 m due north on the central meridian of zone 10, near Seattle, where the declination is about 15° E. */
const northwards = createTestStops({ A: { latitude: 47.5, longitude: -123 }, B: { latitude: 47.51, longitude: -123 } });

async function createCard(options: Partial<Parameters<typeof createTestCard>[0]> = {}, stops = northwards) {
  const measurement = await measureStops(stops, ({ latitude }) => (latitude - 47.5) * 10_000);
  return createTestCard({ measurement, ...options });
}

describe('content', () => {
  it('gives a leg both bearings, distance, paces, climb and times', async () => {
    const { figures } = (await createCard()).rows[1];
    expect(figures).toEqual(['000° G', '345° M', '1.11 km', '723', '100 m', '23 min', '1.11 km', '23 min']);
  });

  it('gives bearings in mils', async () => {
    const card = await createCard({ settings: { ...DEFAULT_SETTINGS, angleUnit: 'mil' } });
    expect([card.figureHeadings[0], card.rows[1].figures[0]]).toEqual(['Grid (mils)', '0000 G']);
  });

  it('dates the declination', async () => {
    expect((await createCard()).notes[0]).toMatch(/June 14, 2027: declination 1[45]\.\d° E/);
  });

  it('names the datum', async () => {
    const formatOptions = { format: 'utm', precisionDigits: 5, datum: getBuiltInDatum('EPSG:15865') } as const;
    expect((await createCard({ formatOptions })).reference).toMatch(/^UTM · Pulkovo 1942/);
  });

  it('prints a six-figure grid with six figures', async () => {
    const stops = northwards.map((stop) => ({ ...stop, waypoint: { ...stop.waypoint, precisionDigits: 3 as const } }));
    expect((await createCard({}, stops)).rows[0].grid).toMatch(/^10T ET \d{3} \d{3}$/);
  });

  it('names the format of a waypoint outside the grid of the header', async () => {
    const stops = createTestStops({
      London: { latitude: 51.5, longitude: -0.12 },
      Rome: { latitude: 41.9, longitude: 12.5 },
    });
    const card = await createCard({ formatOptions: { format: 'bng', precisionDigits: 5 } }, stops);
    expect(card.rows[1].grid).toMatch(/^33T .* \(MGRS · WGS 84\)$/);
  });

  it('states that ground without terrain is treated as flat', async () => {
    const card = createTestCard({ measurement: await measureStops(northwards) });
    expect(card.warnings).toEqual(['No terrain is downloaded here, so the ground is treated as flat.']);
  });

  it('warns after the end of the magnetic model', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    expect((await createCard({ nowMs: Date.UTC(2031, 0) })).warnings).toEqual(['Model expired, values approximate']);
  });
});

describe('document', () => {
  it('keeps names as text', async () => {
    const name = '</title><img src="x" onerror=\'y\'>&';
    const stops = northwards.map((stop) => ({ ...stop, waypoint: { ...stop.waypoint, name } }));
    const html = buildRouteCardHtml(await createCard({ route: { name, speedProfile: 'foot' } }, stops), PAPER_SIZES.a4);
    expect(html).not.toContain('<img');
    expect(html).toContain('&#60;/title&#62;&#60;img src=&#34;x&#34; onerror=&#39;y&#39;&#62;&#38;');
  });

  it('runs right to left in Arabic', async () => {
    const i18n = createI18n();
    await i18n.changeLanguage('ar');
    expect(buildRouteCardHtml(await createCard({ i18n }), PAPER_SIZES.a4)).toContain('<html lang="ar" dir="rtl">');
  });

  it('prints every leg once', async () => {
    const pages = paginateCard(await createCard({}, createWanderingStops(50, 600)), PAPER_SIZES.letter);
    const legNumbers = pages.flatMap((page) => page.rowIndexes.slice(1));
    expect(legNumbers).toEqual(Array.from({ length: 50 }, (_, index) => index + 1));
  });
});

it.each([
  ['en-US', PAPER_SIZES.letter],
  ['en-GB', PAPER_SIZES.a4],
  ['ca', PAPER_SIZES.a4],
])('chooses the paper of %s', (languageTag, expectedSize) => {
  expect(getPaperSize(languageTag)).toBe(expectedSize);
});
