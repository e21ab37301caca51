import fc from 'fast-check';

import {
  formatPosition,
  getCellSizeM,
  parseCoordinates,
  PRECISION_DIGITS,
  type FormatOptions,
  type PositionFormat,
} from '../../../src/lib/coordinates';
import { computeDistanceM, LOCAL_GRID_PRESETS, WGS84_DATUM, type Position } from '../../../src/lib/geodesy';
import { readDatumsById } from '../../support/referenceVectors';

type Case = { position: Position; options: FormatOptions };

const SEED = 27700;
const DATUMS = [WGS84_DATUM, ...Object.values(readDatumsById())];
const DATUM_FORMATS: PositionFormat[] = ['mgrs', 'usng', 'utm', 'dd', 'ddm', 'dms'];
/** The smallest cells of these formats exceed 1 m. */
const MINIMUM_TOLERANCES_M: Partial<Record<PositionFormat, number>> = { georef: 1.5, maidenhead: 22 };

/** Mixes values spread evenly with whole degrees, which fall on the edges of zones and bands. */
function createAngleArbitrary(minimumDeg: number, maximumDeg: number): fc.Arbitrary<number> {
  const microdegrees = fc.noBias(fc.integer({ min: minimumDeg * 1e6, max: maximumDeg * 1e6 }));
  return fc.oneof(
    microdegrees.map((value) => value / 1e6),
    fc.integer({ min: minimumDeg, max: maximumDeg }),
  );
}

function createPositionArbitrary(west: number, south: number, east: number, north: number): fc.Arbitrary<Position> {
  return fc.record({ latitude: createAngleArbitrary(south, north), longitude: createAngleArbitrary(west, east) });
}

function createCaseArbitrary(positions: fc.Arbitrary<Position>, format: Omit<FormatOptions, 'precisionDigits'>) {
  const options = fc.constantFrom(...PRECISION_DIGITS).map((precisionDigits) => ({ ...format, precisionDigits }));
  return fc.record({ position: positions, options });
}

function parsePosition(text: string, options: FormatOptions): Position {
  const { matches, error } = parseCoordinates(text, options);
  if (matches.length !== 1) throw new Error(`"${text}" gave ${matches.length} matches and ${JSON.stringify(error)}.`);
  return matches[0].position;
}

function expectParsedWithinCell({ position, options }: Case): void {
  const parsedPosition = parsePosition(formatPosition(position, options), options);
  const toleranceM = Math.max(1.43 * getCellSizeM(options.precisionDigits), MINIMUM_TOLERANCES_M[options.format] ?? 0);
  expect(computeDistanceM(parsedPosition, position)).toBeLessThan(toleranceM);
}

function expectStableText({ position, options }: Case): void {
  const text = formatPosition(position, options);
  expect(formatPosition(parsePosition(text, options), options)).toBe(text);
}

const worldPositions = createPositionArbitrary(-180, -90, 180, 90);
const britishPositions = createPositionArbitrary(-6, 50, 1, 60);
/** More than one 10 km cell from the edges of zone 33U, which a cell's centre or corner could cross. */
const interiorPositions = createPositionArbitrary(13, 49, 17, 55);

describe.each(DATUM_FORMATS)('%s', (format) => {
  it('parses back to its cell on every datum', () => {
    for (const datum of DATUMS) {
      const cases = createCaseArbitrary(worldPositions, { format, datum });
      fc.assert(fc.property(cases, expectParsedWithinCell), { seed: SEED + DATUMS.indexOf(datum), numRuns: 40 });
    }
  });

  it('keeps its digits through a round trip on every datum', () => {
    for (const datum of DATUMS) {
      const cases = createCaseArbitrary(interiorPositions, { format, datum });
      fc.assert(fc.property(cases, expectStableText), { seed: SEED, numRuns: 20 });
    }
  });
});

describe.each([
  ['georef', worldPositions],
  ['maidenhead', worldPositions],
  ['bng', britishPositions],
] as const)('%s', (format, positions) => {
  const cases = createCaseArbitrary(positions, { format });

  it('parses back to its cell', () => {
    fc.assert(fc.property(cases, expectParsedWithinCell), { seed: SEED, numRuns: 500 });
  });

  it('keeps its digits through a round trip', () => {
    fc.assert(fc.property(cases, expectStableText), { seed: SEED, numRuns: 500 });
  });
});

it('keeps the digits of every local grid preset through a round trip', () => {
  for (const localGrid of LOCAL_GRID_PRESETS) {
    const positions = createPositionArbitrary(-2, 35, 2, 75).map(({ latitude, longitude }) => ({
      latitude,
      longitude: localGrid.centralMeridianDeg + longitude,
    }));
    const cases = createCaseArbitrary(positions, { format: 'local', localGrid });
    fc.assert(fc.property(cases, expectStableText), { seed: SEED, numRuns: 10 });
  }
});
