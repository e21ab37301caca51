import type { FormatOptions } from '../../../src/lib/coordinates';
import { getBuiltInDatum } from '../../../src/lib/geodesy';
import { createGridOverlayCache, selectGridFormat } from '../../../src/lib/grid/gridSelection';

const BRITISH_GRID: FormatOptions = { format: 'bng', precisionDigits: 5 };
const LONDON = { center: { latitude: 51.5, longitude: -0.12 }, zoom: 13, width: 390, height: 600 };
const INNSBRUCK = { ...LONDON, center: { latitude: 47.3, longitude: 11.4 } };

it('draws MGRS on the chosen datum for a format that is not a grid', () => {
  const datum = getBuiltInDatum('EPSG:1314');
  expect(selectGridFormat(LONDON, { format: 'dms', precisionDigits: 5, datum })).toMatchObject({
    format: 'mgrs',
    datum,
  });
});

it('draws MGRS outside the chosen local grid', () => {
  expect([LONDON, INNSBRUCK].map((viewport) => selectGridFormat(viewport, BRITISH_GRID).format)).toEqual([
    'bng',
    'mgrs',
  ]);
});

it('reuses the overlay during a short pan', () => {
  const getOverlay = createGridOverlayCache(BRITISH_GRID);
  expect(getOverlay(LONDON)).toBe(getOverlay({ ...LONDON, center: { latitude: 51.501, longitude: -0.121 } }));
});
