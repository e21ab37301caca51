// The expected values are from PyEphem 4.1.4.
import { readFileSync } from 'node:fs';

import { computeAlmanac } from '../../../src/lib/astronomy/almanac';
import { getCrossingState, listSpansAbove, type Threshold } from '../../../src/lib/astronomy/events';
import { listMoonNotes, listSunNotes } from '../../../src/lib/astronomy/notes';
import { DAY_MS } from '../../../src/lib/time/durations';
import { computeMaximumError } from '../../support/referenceVectors';

type VectorCrossings = { rise: string[]; set: string[]; state: keyof typeof STATES };
type Vector = Record<Threshold, VectorCrossings> & {
  latitude: number;
  longitude: number;
  date: string;
  illuminated_fraction: number;
};

const STATES = { crosses: 'crosses', always_above: 'alwaysAbove', always_below: 'alwaysBelow' };

const getUtcAlmanac = (latitude: number, longitude: number, date: string) =>
  computeAlmanac({ latitude, longitude }, Date.parse(date) / DAY_MS, 0);

const days = readFileSync('test/fixtures/astronomy/astronomy.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line) as Vector)
  .map((vector) => ({ vector, almanac: getUtcAlmanac(vector.latitude, vector.longitude, vector.date) }));

describe.each(['sun', 'civil', 'nautical', 'moon'] as const)('%s', (threshold) => {
  const series = days.flatMap(({ vector, almanac }) =>
    (['rise', 'set'] as const).map((direction) => ({
      expectedMs: vector[threshold][direction].map((time) => Date.parse(`${vector.date}T${time}Z`)),
      actualMs: almanac.crossings[threshold].events
        .filter((event) => event.direction === direction)
        .map(({ timeMs }) => timeMs),
    })),
  );

  it('finds the reference number of events on every day', () => {
    expect(series.map(({ actualMs }) => actualMs.length)).toEqual(series.map(({ expectedMs }) => expectedMs.length));
  });

  it('times every event within 60 s', () => {
    const errorsMs = series.flatMap(({ actualMs, expectedMs }) => expectedMs.map((ms, index) => actualMs[index] - ms));
    expect(computeMaximumError(errorsMs, Math.abs)).toBeLessThan(60_000);
  });

  it('tells a day above the threshold from a day below it', () => {
    expect(days.map(({ almanac }) => getCrossingState(almanac.crossings[threshold]))).toEqual(
      days.map(({ vector }) => STATES[vector[threshold].state]),
    );
  });
});

it('gives the illuminated fraction within 0.001', () => {
  const getError = ({ almanac, vector }: (typeof days)[number]) =>
    Math.abs(almanac.moon.illuminatedFraction - vector.illuminated_fraction);
  expect(computeMaximumError(days, getError)).toBeLessThan(0.001);
});

it('says "no moonrise" on exactly the days on which the moon only sets', () => {
  expect(days.map(({ almanac }) => listMoonNotes(almanac.crossings).includes('noMoonrise'))).toEqual(
    days.map(({ vector }) => vector.moon.rise.length === 0 && vector.moon.set.length > 0),
  );
});

it.each([
  ['Longyearbyen in June', 78.2, 15.6, '2027-06-21', ['polarDay']],
  ['Tromsø in December', 69.6, 19, '2027-12-21', ['polarNight']],
  ['Longyearbyen in December', 78.2, 15.6, '2027-12-21', ['polarNight', 'noCivilTwilight']],
  ['the South Pole in June', -90, 0, '2027-06-21', ['polarNight', 'noTwilight']],
  ['Reykjavík in June', 64.1, -21.9, '2027-06-21', ['civilAllNight']],
  ['Edinburgh in June', 55.95, -3.2, '2027-06-21', ['nauticalAllNight']],
  ['Nairobi', -1.3, 36.8, '2027-06-21', []],
])('explains the missing sun events of %s', (_place, latitude, longitude, date, expectedNotes) => {
  expect(listSunNotes(getUtcAlmanac(latitude, longitude, date).crossings)).toEqual(expectedNotes);
});

it('splits the time above a threshold in two when the body sets before it rises', () => {
  const events = [
    { threshold: 'moon', direction: 'set', timeMs: 20 },
    { threshold: 'moon', direction: 'rise', timeMs: 70 },
  ] as const;
  expect(listSpansAbove({ isAboveAtStart: true, events: [...events] }, { startMs: 0, endMs: 100 })).toEqual([
    { startMs: 0, endMs: 20 },
    { startMs: 70, endMs: 100 },
  ]);
});
