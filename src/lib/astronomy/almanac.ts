import type { Position } from '../geodesy';
import { MINUTE_MS } from '../time/durations';
import { type DayNumber, getDaySpan, type TimeSpan, type TimeZone } from './calendar';
import { computeSkyDirection } from './engine';
import { computeDayCrossings, type DayCrossings, listSpansAbove } from './events';
import {
  computeIlluminatedFraction,
  computeMoonOrientation,
  getMoonPhaseName,
  type MoonOrientation,
  type MoonPhaseName,
} from './moon';

export type AltitudeSample = { timeMs: number; sunDeg: number; moonDeg: number };

/** `illuminatedFraction` is for the middle of the day, and the orientation for `viewTimeMs`. */
export type MoonAppearance = MoonOrientation & {
  phase: MoonPhaseName;
  illuminatedFraction: number;
  viewTimeMs: number;
};

/** Everything about the sun and the moon for one day and position. */
export type Almanac = {
  day: DayNumber;
  zone: TimeZone;
  span: TimeSpan;
  crossings: DayCrossings;
  daylightMs: number;
  altitudes: AltitudeSample[];
  moon: MoonAppearance;
};

const SAMPLE_INTERVAL_MS = 30 * MINUTE_MS;

function sampleAltitudes(position: Position, { startMs, endMs }: TimeSpan): AltitudeSample[] {
  return Array.from({ length: Math.floor((endMs - startMs) / SAMPLE_INTERVAL_MS) + 1 }, (_item, index) => {
    const timeMs = startMs + index * SAMPLE_INTERVAL_MS;
    return {
      timeMs,
      sunDeg: computeSkyDirection('sun', position, timeMs).altitudeDeg,
      moonDeg: computeSkyDirection('moon', position, timeMs).altitudeDeg,
    };
  });
}

/** When the moon is highest after sunset, or simply highest if it is up only by day. */
function findViewTimeMs(altitudes: AltitudeSample[]): number {
  // The last sample belongs to the next day.
  const samples = altitudes.slice(0, -1);
  const nightSamples = samples.filter(({ sunDeg, moonDeg }) => sunDeg < 0 && moonDeg > 0);
  const candidates = nightSamples.length > 0 ? nightSamples : samples;
  return candidates.reduce((highest, sample) => (sample.moonDeg > highest.moonDeg ? sample : highest)).timeMs;
}

export function computeAlmanac(position: Position, day: DayNumber, zone: TimeZone): Almanac {
  const span = getDaySpan(day, zone);
  const crossings = computeDayCrossings(position, span);
  const altitudes = sampleAltitudes(position, span);
  const viewTimeMs = findViewTimeMs(altitudes);
  const daylightMs = listSpansAbove(crossings.sun, span).reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
  const moon = {
    ...computeMoonOrientation(position, viewTimeMs),
    phase: getMoonPhaseName(span),
    illuminatedFraction: computeIlluminatedFraction((span.startMs + span.endMs) / 2),
    viewTimeMs,
  };
  return { day, zone, span, crossings, daylightMs, altitudes, moon };
}
