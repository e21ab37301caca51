import { getReadingDatum, getStoredPrecision, selectReading } from '../../../src/lib/conversion';
import { getBuiltInDatum, parseCoordinates } from '../../../src/lib/coordinates';
import { WGS84_DATUM } from '../../../src/lib/geodesy';

const AMBIGUOUS_TEXT = '18S 300000 4300000';
const CUSTOM_DATUM = { ...getBuiltInDatum('EPSG:1314'), id: 'site', name: 'Site', isBuiltIn: false };
const TWO_COORDINATES = 'RV 30U VC 7125 4790, LZ 30U VC 7210 4655';

function selectFromText(text: string, options: { chosenText?: string; selectsFirstCoordinate?: boolean } = {}) {
  return selectReading(parseCoordinates(text), { datum: WGS84_DATUM, ...options });
}

describe('selectReading', () => {
  it('selects no reading of an ambiguous coordinate', () => {
    expect(selectFromText(AMBIGUOUS_TEXT, { selectsFirstCoordinate: true }).reading).toBeUndefined();
  });

  it('selects the reading that the user chose', () => {
    const chosenText = selectFromText(AMBIGUOUS_TEXT).readings[1].text;
    expect(selectFromText(AMBIGUOUS_TEXT, { chosenText }).reading?.position.latitude).toBeCloseTo(-51.41588, 4);
  });

  it('selects none of several coordinates by default', () => {
    expect(selectFromText(TWO_COORDINATES).reading).toBeUndefined();
  });

  it('selects the first of several coordinates on request', () => {
    expect(selectFromText(TWO_COORDINATES, { selectsFirstCoordinate: true }).reading?.text).toBe('30U VC 7125 4790');
  });

  it('withholds the reading when the text names another datum', () => {
    expect(selectFromText('30U VC 7125 4790 ED50')).toMatchObject({ reading: undefined, conflictingDatumName: 'ED50' });
  });

  it('withholds the reading when the text names WGS 84 and the input datum is a custom one', () => {
    const selection = selectReading(parseCoordinates('51.5, -0.12 WGS84'), { datum: CUSTOM_DATUM });
    expect(selection).toMatchObject({ reading: undefined, conflictingDatumName: 'WGS 84' });
  });

  it('accepts a custom datum as a transformation of the named one', () => {
    expect(selectReading(parseCoordinates('51.5, -0.12 ED50'), { datum: CUSTOM_DATUM }).reading).toBeDefined();
  });

  it('withholds the reading when the text names a custom datum', () => {
    const options = { datum: WGS84_DATUM, namedDatum: CUSTOM_DATUM };
    expect(selectReading(parseCoordinates('51.5, -0.12 (Site)'), options).reading).toBeUndefined();
  });

  it('accepts a datum name beside a format that defines its own datum', () => {
    expect(selectFromText('TQ 30591 79571 OSGB36').reading?.format).toBe('bng');
  });
});

describe('getStoredPrecision', () => {
  it('keeps the precision of a six-figure grid', () => {
    expect(getStoredPrecision(parseCoordinates('30U VC 712 479').matches[0])).toBe(3);
  });

  it('treats short decimal degrees as an exact point', () => {
    expect(getStoredPrecision(parseCoordinates('51.5, -0.12').matches[0])).toBe(5);
  });
});

it('reports WGS 84 as the datum of a map link', () => {
  const datum = getBuiltInDatum('EPSG:1314');
  const [reading] = parseCoordinates('geo:51.50001,-0.12001', { datum }).matches;
  expect(getReadingDatum(reading, datum)).toBe(WGS84_DATUM);
});

it('gives a map link a text that names the same position on the input datum', () => {
  const datum = getBuiltInDatum('EPSG:1314');
  const [reading] = parseCoordinates('https://maps.apple.com/?ll=51.50001,-0.12001', { datum }).matches;
  const [restored] = parseCoordinates(reading.text, { datum }).matches;
  expect(restored.position).toEqual(reading.position);
});

it.each(['51.5, -0.12', '51°30′N 0°07′W', '30U XC 998 093', '30U 699889 5709362', 'GR 998093'])(
  'reports the input datum as the datum of %s',
  (text) => {
    const datum = getBuiltInDatum('EPSG:1314');
    const [reading] = parseCoordinates(text, {
      datum,
      referencePosition: { latitude: 51.5, longitude: -0.12 },
    }).matches;
    expect(getReadingDatum(reading, datum)).toBe(datum);
  },
);
