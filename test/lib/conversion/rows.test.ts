import { buildDatumRows, buildFormatRows, buildLocalGridRows } from '../../../src/lib/conversion';
import { getBuiltInDatum } from '../../../src/lib/coordinates';
import { BRITISH_NATIONAL_GRID } from '../../../src/lib/geodesy';

const LONDON = { latitude: 51.5, longitude: -0.12 };
const WHITEHORSE = { latitude: 60.72, longitude: -135.05 };
const ANKARA = { latitude: 39.93, longitude: 32.86 };
const MGRS = { format: 'mgrs', precisionDigits: 5 } as const;
const OSGB36 = getBuiltInDatum('EPSG:1314');

describe('buildFormatRows', () => {
  it('lists every format except the main one', () => {
    const formats = buildFormatRows(LONDON, MGRS).map((row) => row.options.format);
    expect(formats).toEqual(['utm', 'bng', 'dd', 'ddm', 'dms', 'maidenhead', 'georef', 'usng']);
  });

  it('omits the British grid where it does not cover the position', () => {
    expect(buildFormatRows(WHITEHORSE, MGRS).map((row) => row.options.format)).not.toContain('bng');
  });
});

describe('buildDatumRows', () => {
  it('shifts the position to each datum', () => {
    const rows = buildDatumRows(LONDON, { format: 'dd', precisionDigits: 5 }, []);
    expect(rows.find((row) => row.options.datum === OSGB36)?.text).toBe('51.499489°N 0.118393°W');
  });

  it('lists each region that may apply where a datum has no default', () => {
    const datums = buildDatumRows(WHITEHORSE, MGRS, []).map((row) => row.options.datum);
    const regions = datums.filter((datum) => datum?.name === 'NAD27').map((datum) => datum?.region);
    expect(regions).toEqual(expect.arrayContaining(['alaska', 'canada']));
  });

  it('flags a chosen datum outside its area', () => {
    expect(buildDatumRows(WHITEHORSE, MGRS, [OSGB36]).at(-1)).toMatchObject({
      options: { datum: OSGB36 },
      isOutsideDatumArea: true,
    });
  });

  it('lists a chosen datum once when it also applies', () => {
    expect(buildDatumRows(LONDON, MGRS, [OSGB36]).filter((row) => row.options.datum === OSGB36)).toHaveLength(1);
  });
});

describe('buildLocalGridRows', () => {
  it('offers the presets whose zone contains the position', () => {
    const meridians = buildLocalGridRows(ANKARA, MGRS, []).map((row) => row.options.localGrid?.centralMeridianDeg);
    expect(new Set(meridians)).toEqual(new Set([33]));
  });

  it('has no text for a user grid that does not cover the position', () => {
    expect(buildLocalGridRows(WHITEHORSE, MGRS, [BRITISH_NATIONAL_GRID])).toMatchObject([{ text: null }]);
  });
});
