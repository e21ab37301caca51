import type { DatumDraft, LocalGridDraft } from '../../src/lib/referenceSystems';

/** The parameters of EPSG:1314, OSGB36 to WGS 84. */
export const SURVEY_DATUM: DatumDraft = {
  name: 'Survey 1936',
  ellipsoid: { semiMajorAxisM: 6377563.396, inverseFlattening: 299.3249646 },
  convention: 'position_vector',
  parameters: [446.448, -125.157, 542.06, 0.15, 0.247, 0.842, -20.489],
  accuracyM: 2,
};

export const SITE_GRID: LocalGridDraft = {
  name: 'Quarry grid',
  datumId: 'EPSG:1314',
  centralMeridianDeg: -3,
  originLatitudeDeg: 0,
  scale: 1,
  falseEastingM: 500_000,
  falseNorthingM: 0,
};
