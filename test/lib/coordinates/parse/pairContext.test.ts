import { parseCoordinates } from '../../../../src/lib/coordinates';

function listReadings(input: string): string[] {
  return parseCoordinates(input).matches.flatMap((match) => [match, ...match.alternatives].map(({ text }) => text));
}

describe('two direction letters after a pair of angles', () => {
  it.each([
    ['33.8, 70.6 SW', ['-33.8, -70.6', '33.8, 70.6']],
    ['33.8568, 70.6483 (S/W)', ['-33.8568, -70.6483', '33.8568, 70.6483']],
    ['38.8895, 77.0353 nw', ['38.8895, -77.0353', '38.8895, 77.0353']],
    ['33.8568, 70.6483 SW 1200 m', ['-33.8568, -70.6483', '33.8568, 70.6483']],
    ['Lon 70.6 Lat 33.8 SE', ['-33.8, 70.6', '33.8, 70.6']],
  ])('offers %s with and without them as hemispheres', (input, expected) => {
    expect(listReadings(input)).toEqual(expected);
  });

  it.each([
    ['47.2692, 11.4041 NE', '47.2692, 11.4041'],
    ['38.8895, -77.0353 SE of the monument', '38.8895, -77.0353'],
    ['47.2692, 11.4041 see you there', '47.2692, 11.4041'],
  ])('gives %s one reading', (input, expected) => expect(listReadings(input)).toEqual([expected]));
});

describe('a longitude letter of another language without a latitude letter', () => {
  it.each(['33.8, 70.6 O', '33.8568, 70.6483 (O)', '33.8, 70.6 SO', '64.1466, 21.9426 V', 'Lat 33.8 Lon 70.6 O'])(
    'refuses %s',
    (input) => expect(parseCoordinates(input).error?.code).toBe('missingHemisphere'),
  );

  it('reads the Spanish "o" between two pairs as a word', () => {
    expect(listReadings('41.3874, 2.1686 o 41.4036, 2.1744')).toEqual(['41.3874, 2.1686', '41.4036, 2.1744']);
  });
});

describe('an X,Y heading', () => {
  it.each(['X,Y: 11.4041, 47.2692', 'x,y\n11.4041,47.2692', 'XY = (11.4041, 47.2692)', '11.4041, 47.2692 (x, y)'])(
    'offers %s in both orders, longitude first',
    (input) => expect(listReadings(input)).toEqual(['47.2692, 11.4041', '11.4041, 47.2692']),
  );

  it('leaves one order when the other has no valid latitude', () => {
    expect(listReadings('X,Y: 151.2153, -33.8568')).toEqual(['-33.8568, 151.2153']);
  });
});

describe('two direction letters before a pair of angles', () => {
  it.each([
    ['SW 33.8, 70.6', ['-33.8, -70.6', '33.8, 70.6']],
    ['(S/W) 33.8568, 70.6483', ['-33.8568, -70.6483', '33.8568, 70.6483']],
    ['SW 33.8568, 70.6483 NE', ['-33.8568, -70.6483', '33.8568, 70.6483']],
    ['Camp, nw: 38.8895 77.0353', ['38.8895, -77.0353', '38.8895, 77.0353']],
  ])('offers %s with and without them as hemispheres', (input, expected) => {
    expect(listReadings(input)).toEqual(expected);
  });

  it.each([
    ['NE 47.2692, 11.4041', '47.2692, 11.4041'],
    ['SW 38.8895, -77.0353', '38.8895, -77.0353'],
    ['SW 47.2692N 11.4041E', '47.2692°N 11.4041°E'],
  ])('gives %s one reading', (input, expected) => expect(listReadings(input)).toEqual([expected]));

  it('does not read the partial grid "NW 12 34" as angles', () => {
    expect(listReadings('NW 12 34')).not.toContain('12, -34');
  });
});

describe('a later row under a heading', () => {
  it.each([
    'X,Y\n11.3933,47.2683\n11.4041,47.2692',
    'lon,lat\n11.3933,47.2683\n11.4041,47.2692',
    'Name;Longitude;Latitude\nHut;11.4041;47.2692',
  ])('offers the last row of %j in both orders, longitude first', (input) => {
    expect(listReadings(input).slice(-2)).toEqual(['47.2692, 11.4041', '11.4041, 47.2692']);
  });

  it('returns to latitude first under a second heading', () => {
    expect(listReadings('lon,lat\n11.3933,47.2683\nlat,lon\n47.2692,11.4041')).toEqual([
      '47.2683, 11.3933',
      '47.2692, 11.4041',
    ]);
  });

  it('does not take the MGRS square XY for a heading', () => {
    expect(listReadings('Square XY is closed.\n47.2692, 11.4041')).toEqual(['47.2692, 11.4041']);
  });
});
