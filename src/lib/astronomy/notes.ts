/** Explains each event that a day lacks. */
import { type Crossings, type DayCrossings, type Direction, getCrossingState } from './events';

export type SunNote =
  | 'polarDay'
  | 'polarNight'
  | 'noSunrise'
  | 'noSunset'
  | 'civilAllNight'
  | 'nauticalAllNight'
  | 'noCivilTwilight'
  | 'noTwilight';

export type MoonNote = 'moonAlwaysUp' | 'moonAlwaysDown' | 'noMoonrise' | 'noMoonset';

function hasEvent({ events }: Crossings, direction: Direction): boolean {
  return events.some((event) => event.direction === direction);
}

function listTwilightNotes({ civil, nautical }: DayCrossings): SunNote[] {
  if (getCrossingState(civil) === 'alwaysAbove') return ['civilAllNight'];
  if (getCrossingState(nautical) === 'alwaysBelow') return ['noTwilight'];
  const notes: SunNote[] = [];
  if (getCrossingState(civil) === 'alwaysBelow') notes.push('noCivilTwilight');
  if (getCrossingState(nautical) === 'alwaysAbove') notes.push('nauticalAllNight');
  return notes;
}

export function listSunNotes(crossings: DayCrossings): SunNote[] {
  const state = getCrossingState(crossings.sun);
  if (state === 'alwaysAbove') return ['polarDay'];
  const twilightNotes = listTwilightNotes(crossings);
  if (state === 'alwaysBelow') return ['polarNight', ...twilightNotes];
  if (!hasEvent(crossings.sun, 'rise')) return ['noSunrise', ...twilightNotes];
  if (!hasEvent(crossings.sun, 'set')) return ['noSunset', ...twilightNotes];
  return twilightNotes;
}

export function listMoonNotes({ moon }: DayCrossings): MoonNote[] {
  if (moon.events.length === 0) return [moon.isAboveAtStart ? 'moonAlwaysUp' : 'moonAlwaysDown'];
  if (!hasEvent(moon, 'rise')) return ['noMoonrise'];
  return hasEvent(moon, 'set') ? [] : ['noMoonset'];
}
