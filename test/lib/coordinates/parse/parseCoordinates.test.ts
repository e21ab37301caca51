import fc from 'fast-check';

import {
  formatPosition,
  getBuiltInDatum,
  MAX_TEXT_LENGTH,
  parseCoordinates,
  type ParseOptions,
} from '../../../../src/lib/coordinates';
import { BRITISH_NATIONAL_GRID, computeDestination, computeDistanceM } from '../../../../src/lib/geodesy';

const SEED = 18;
const WASHINGTON = { latitude: 38.89, longitude: -77.03 };
const NEAR_WASHINGTON = { referencePosition: WASHINGTON };

function readMatch(input: string, options?: ParseOptions) {
  return parseCoordinates(input, options).matches[0];
}

function listReadings(input: string, options?: ParseOptions): string[] {
  const match = readMatch(input, options);
  return [match, ...match.alternatives].map(({ text }) => text);
}

describe('ambiguous input', () => {
  it('reads S as a band and offers the southern hemisphere', () => {
    const { position, alternatives } = readMatch('18S 300000 4300000');
    expect(position.latitude).toBeCloseTo(38.82609, 5);
    expect(alternatives.map((reading) => reading.position.latitude)).toEqual([expect.closeTo(-51.41588, 5)]);
  });

  it('puts the reading near the user first', () => {
    const referencePosition = { latitude: -51.4, longitude: -77.5 };
    expect(listReadings('18S 300000 4300000', { referencePosition })).toEqual([
      '18F 300000 4300000',
      '18S 300000 4300000',
    ]);
  });

  it('offers both signs for a dash between the numbers', () => {
    expect(listReadings('51.5074 - 0.1278')).toEqual(['51.5074, 0.1278', '51.5074, -0.1278']);
  });

  it('offers the longitude first when only that order is near the user', () => {
    expect(listReadings('-77.0353, 38.8895', NEAR_WASHINGTON)).toEqual(['38.8895, -77.0353', '-77.0353, 38.8895']);
  });

  it('offers a partial MGRS and the British grid where both are near', () => {
    const belfast = { latitude: 54.6, longitude: -6.3 };
    const match = readMatch('NA 500 500', { referencePosition: belfast });
    expect([match, ...match.alternatives].map(({ format }) => format)).toEqual(['mgrs', 'bng']);
  });

  it('proposes band S for a 5 after the zone', () => {
    expect(readMatch('115PA7234911844')).toMatchObject({ text: '11S PA 72349 11844', interpretation: 'fiveAsBandS' });
  });
});

describe('partial grids', () => {
  it.each([
    ['UJ 234 064', '18S'],
    ['GR 234064', '18S UJ'],
    ['234 064', '18S UJ'],
  ])('completes %s with %s', (input, completedPrefix) => {
    expect(readMatch(input, NEAR_WASHINGTON)).toMatchObject({ text: '18S UJ 234 064', completedPrefix });
  });

  it('completes the zone of a bare easting and northing', () => {
    expect(readMatch('323487 4306483', NEAR_WASHINGTON)).toMatchObject({
      text: '18S 323487 4306483',
      completedPrefix: '18S',
    });
  });

  it('completes from an earlier coordinate of a message about a distant area', () => {
    const { matches } = parseCoordinates('SP 55H FC 038 203, CP1 EC 985 160', NEAR_WASHINGTON);
    expect(matches.map(({ text }) => text)).toEqual(['55H FC 038 203', '55H EC 985 160']);
  });

  const nearbyPairs = fc
    .record({
      latitude: fc.noBias(fc.integer({ min: -89_000, max: 89_000 })),
      longitude: fc.noBias(fc.integer({ min: -180_000, max: 180_000 })),
      bearingDeg: fc.integer({ min: 0, max: 359 }),
    })
    .map(({ latitude, longitude, bearingDeg }) => {
      const referencePosition = { latitude: latitude / 1000, longitude: longitude / 1000 };
      const position = computeDestination(referencePosition, bearingDeg, 14_000);
      return { referencePosition, reference: formatPosition(position, { format: 'mgrs', precisionDigits: 4 }) };
    });

  it.each([
    ['zone', /^\S+ /, 'grid '],
    ['zone and square', /^\S+ \S+ /, 'grid '],
  ])('restores the %s of any reference near the user, across every edge', (_name, prefix, label) => {
    const property = fc.property(nearbyPairs, ({ referencePosition, reference }) => {
      const match = readMatch(reference.replace(prefix, label), { referencePosition });
      expect([match, ...match.alternatives].map(({ position }) => position)).toContainEqual(
        readMatch(reference).position,
      );
    });
    fc.assert(property, { seed: SEED, numRuns: 1000 });
  });
});

describe('refusals', () => {
  it.each([
    ['18S AJ 5413 9602', 'squareNotInZone', { square: 'AJ', gridZone: '18S' }],
    ['115WC8081751205', 'squareNotInZone', { square: 'WC', gridZone: '11S' }],
    ['18S UJ 3736 421', 'unequalDigits', { digitCount: 7 }],
    ['18S UJ 234876 064836', 'tooManyDigits', { maximum: 10 }],
    ['18S UJ', 'missingDigits', { square: 'UJ' }],
    ['UJ 234 064', 'needsReferencePosition', {}],
    ['95.2572, 44.2721', 'latitudeOutOfRange', { latitude: 95.2572 }],
    [`N 26° 61.622' W 033° 41.145'`, 'minutesOutOfRange', { minutes: 61.622 }],
    ['40.7128, 74.0060 W', 'missingHemisphere', {}],
    ['10.4157° N, 12.4857° S', 'sameAxisTwice', {}],
    ['Locator IM670R8', 'invalidLocator', { text: 'IM670r8' }],
    ['https://maps.app.goo.gl/abc123', 'linkWithoutCoordinates', {}],
    ['hello', 'noCoordinates', {}],
  ])('refuses %s with %s', (input, code, values) => {
    expect(parseCoordinates(input)).toMatchObject({ matches: [], error: { code, values } });
  });

  it('refuses a square that is not near the user', () => {
    expect(parseCoordinates('KB 234 064', NEAR_WASHINGTON).error).toEqual({
      code: 'squareNotNearby',
      values: { square: 'KB' },
    });
  });

  it('names the format of text that does not have the chosen one', () => {
    expect(parseCoordinates('18S UJ 234 064', { format: 'georef' }).error).toEqual({
      code: 'otherFormat',
      values: { format: 'mgrs' },
    });
  });

  it('reports an invalid coordinate beside a valid one', () => {
    const { matches, rejections } = parseCoordinates('18S UJ 234 064 then 18S AJ 234 064');
    expect([matches.length, rejections.map(({ span }) => span)]).toEqual([1, [{ start: 20, end: 34 }]]);
  });

  it('has no error for blank text', () => {
    expect(parseCoordinates(' \n').error).toBeUndefined();
  });

  it('reads text at the length limit', () => {
    expect(parseCoordinates('18S UJ 234 064'.padStart(MAX_TEXT_LENGTH)).matches).toHaveLength(1);
  });

  it('refuses text past the length limit', () => {
    const { error } = parseCoordinates('18S UJ 234 064'.padStart(MAX_TEXT_LENGTH + 1));
    expect(error).toEqual({ code: 'textTooLong', values: { maximum: 20_000 } });
  });
});

describe('datums and local grids', () => {
  it('reports a named datum without applying it', () => {
    const { matches, datumName } = parseCoordinates('51.5074, -0.1278 (ED 50)');
    expect([matches[0].position, datumName]).toEqual([{ latitude: 51.5074, longitude: -0.1278 }, 'ED50']);
  });

  it('does not take square ED for a datum', () => {
    expect(parseCoordinates('34U ED 50 12').datumName).toBeUndefined();
  });

  it('reads a link on WGS 84 whatever the input datum', () => {
    const { position } = readMatch('geo:51.5,-0.12', { datum: getBuiltInDatum('EPSG:1314') });
    expect(position).toEqual({ latitude: 51.5, longitude: -0.12 });
  });

  it('reads an easting and northing on the given local grid', () => {
    const { position } = readMatch('E 530624 N 179587', { format: 'local', localGrid: BRITISH_NATIONAL_GRID });
    expect(computeDistanceM(position, readMatch('TQ 30624 79587').position)).toBeLessThan(1);
  });
});

it('gives the span in the original text, past invisible marks and runs of spaces', () => {
  const input = 'go  \u200Eto   ١٨S UJ  234 064, now';
  const { span } = readMatch(input);
  expect(input.slice(span.start, span.end)).toBe('١٨S UJ  234 064');
});

it.each([
  ['18S UJ 234 064', 3],
  ['38.8895, -77.0353', 3],
  [`38°53'22.20"N 77°02'07.08"W`, 5],
])('gives %s a precision of %i digits', (input, precisionDigits) => {
  expect(readMatch(input).precisionDigits).toBe(precisionDigits);
});

it('never throws and returns only valid positions', () => {
  const pieces = fc.constantFrom(
    ...'18 S UJ 234 064 N E W ° \' " . , - : 0 9 60 180 4306483 GR lat geo: UPS %'.split(' '),
    ' ',
    '\n',
  );
  const inputs = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: pieces, maxLength: 20, size: 'max' }));
  const property = fc.property(inputs, (input) =>
    parseCoordinates(input, NEAR_WASHINGTON).matches.every(
      ({ position }) => Math.abs(position.latitude) <= 90 && Math.abs(position.longitude) <= 180,
    ),
  );
  fc.assert(property, { seed: SEED, numRuns: 5000 });
});
