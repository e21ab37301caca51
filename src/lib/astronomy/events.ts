/** Rise, set and twilight by the definitions of the US Naval Observatory, for an observer at sea level. */
import type { Position } from '../geodesy';
import { DAY_MS } from '../time/durations';
import { type TimeSpan } from './calendar';
import { computeSkyDirection, createObserver, loadEngine } from './engine';

export type SunThreshold = 'sun' | 'civil' | 'nautical';
export type Threshold = SunThreshold | 'moon';
export type Direction = 'rise' | 'set';

export type SkyEvent = { threshold: Threshold; direction: Direction; timeMs: number };

/** `events` is in time order, and can hold none, one or two of each direction. */
export type Crossings = { isAboveAtStart: boolean; events: SkyEvent[] };
export type DayCrossings = Record<Threshold, Crossings>;

/** The altitudes of the centre. The Moon's varies by 0.02° with its distance; the search allows for that. */
const ALTITUDES_DEG: Record<Threshold, number> = { sun: -50 / 60, civil: -6, nautical: -12, moon: -50 / 60 };

/** Keeps a search from finding the previous event again. */
const SEARCH_RESTART_MS = 1_000;

function findEventMs(threshold: Threshold, direction: Direction, position: Position, span: TimeSpan): number | null {
  const { Body, SearchAltitude, SearchRiseSet } = loadEngine();
  const observer = createObserver(position);
  const sign = direction === 'rise' ? 1 : -1;
  const start = new Date(span.startMs);
  const limitDays = (span.endMs - span.startMs) / DAY_MS;
  const time =
    threshold === 'moon'
      ? SearchRiseSet(Body.Moon, observer, sign, start, limitDays)
      : SearchAltitude(Body.Sun, observer, sign, start, limitDays, ALTITUDES_DEG[threshold]);
  return time && time.date.getTime() < span.endMs ? time.date.getTime() : null;
}

function findEvents(threshold: Threshold, direction: Direction, position: Position, span: TimeSpan): SkyEvent[] {
  const timeMs = span.startMs < span.endMs ? findEventMs(threshold, direction, position, span) : null;
  if (timeMs === null) return [];
  const remainder = { startMs: timeMs + SEARCH_RESTART_MS, endMs: span.endMs };
  return [{ threshold, direction, timeMs }, ...findEvents(threshold, direction, position, remainder)];
}

export function sortEvents(events: readonly SkyEvent[]): SkyEvent[] {
  return [...events].sort((first, second) => first.timeMs - second.timeMs);
}

function computeCrossings(threshold: Threshold, position: Position, span: TimeSpan): Crossings {
  const events = sortEvents([
    ...findEvents(threshold, 'rise', position, span),
    ...findEvents(threshold, 'set', position, span),
  ]);
  if (events.length > 0) return { events, isAboveAtStart: events[0].direction === 'set' };
  const { altitudeDeg } = computeSkyDirection(threshold === 'moon' ? 'moon' : 'sun', position, span.startMs);
  return { events, isAboveAtStart: altitudeDeg > ALTITUDES_DEG[threshold] };
}

export function computeDayCrossings(position: Position, span: TimeSpan): DayCrossings {
  return {
    sun: computeCrossings('sun', position, span),
    civil: computeCrossings('civil', position, span),
    nautical: computeCrossings('nautical', position, span),
    moon: computeCrossings('moon', position, span),
  };
}

export function getCrossingState({ events, isAboveAtStart }: Crossings): 'crosses' | 'alwaysAbove' | 'alwaysBelow' {
  if (events.length > 0) return 'crosses';
  return isAboveAtStart ? 'alwaysAbove' : 'alwaysBelow';
}

/** The parts of `span` in which the body is above its threshold. */
export function listSpansAbove({ events, isAboveAtStart }: Crossings, span: TimeSpan): TimeSpan[] {
  const boundariesMs = [span.startMs, ...events.map(({ timeMs }) => timeMs), span.endMs];
  return boundariesMs
    .slice(1)
    .map((endMs, index) => ({ startMs: boundariesMs[index], endMs }))
    .filter((_part, index) => index % 2 === (isAboveAtStart ? 0 : 1));
}
