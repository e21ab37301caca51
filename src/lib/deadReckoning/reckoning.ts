import { type NorthOffsets, toTrueBearingDeg } from '../bearing';
import { computeDestination, type Position } from '../geodesy';
import { clamp } from '../math/clamp';
import type { Place } from '../places/place';
import type { AngleUnit, NorthReference } from '../settings';

/** A leg as the user entered it. `bearing` is in `unit`, clockwise from `north`. */
export type LegDraft = {
  bearing: number;
  north: NorthReference;
  unit: AngleUnit;
  paces: number;
  paceCountPer100m: number;
};

/** The true bearing is fixed at entry, so a later change of grid or date does not move the estimate. */
export type Leg = LegDraft & { trueBearingDeg: number };

/** The last leg is the one being walked. */
export type Reckoning = { start: Place; legs: Leg[]; target: Place | null };

export type GetNorthOffsets = (position: Position) => NorthOffsets;

/** `positions` holds the start and the end of each leg. */
export type Estimate = { position: Position; positions: Position[]; distanceM: number; expectedErrorM: number };

export const MAX_PACES = 99_999;

/** A rule of thumb: a bearing held to 3° is off by 5% of the distance, and so is a pace count on uneven ground. */
const EXPECTED_ERROR_FRACTION = 0.05;

export function getLegDistanceM({ paces, paceCountPer100m }: Pick<Leg, 'paces' | 'paceCountPer100m'>): number {
  return (paces * 100) / paceCountPer100m;
}

export function convertToPaces(distanceM: number, paceCountPer100m: number): number {
  return Math.round((distanceM * paceCountPer100m) / 100);
}

/** Each leg is a geodesic that leaves its start on the leg's true bearing. */
function computeLegEnd(legStart: Position, leg: Leg): Position {
  return leg.paces === 0 ? legStart : computeDestination(legStart, leg.trueBearingDeg, getLegDistanceM(leg));
}

export function computeEstimate({ start, legs }: Pick<Reckoning, 'start' | 'legs'>): Estimate {
  const positions = [start.position];
  legs.forEach((leg, index) => positions.push(computeLegEnd(positions[index], leg)));
  const distanceM = legs.reduce((sum, leg) => sum + getLegDistanceM(leg), 0);
  return {
    position: positions[legs.length],
    positions,
    distanceM,
    expectedErrorM: distanceM * EXPECTED_ERROR_FRACTION,
  };
}

function resolveLeg(draft: LegDraft, offsets: NorthOffsets): Leg {
  const frame = { ...offsets, north: draft.north, unit: draft.unit };
  return { ...draft, trueBearingDeg: toTrueBearingDeg(draft.bearing, frame) };
}

/** Replaces the leg at `index`, or adds one if `index` is the number of legs. */
export function setLeg(reckoning: Reckoning, index: number, draft: LegDraft, getOffsets: GetNorthOffsets): Reckoning {
  const legs = [...reckoning.legs];
  legs[index] = resolveLeg(draft, getOffsets(computeEstimate(reckoning).positions[index]));
  return { ...reckoning, legs };
}

export function removeLeg(reckoning: Reckoning, index: number): Reckoning {
  return { ...reckoning, legs: reckoning.legs.filter((_leg, legIndex) => legIndex !== index) };
}

export function insertLeg(reckoning: Reckoning, index: number, leg: Leg): Reckoning {
  return { ...reckoning, legs: [...reckoning.legs.slice(0, index), leg, ...reckoning.legs.slice(index)] };
}

/** Magnetic and grid north differ at the new start, so every leg is resolved again. */
export function moveStart(reckoning: Reckoning, start: Place, getOffsets: GetNorthOffsets): Reckoning {
  const legs: Leg[] = [];
  let legStart = start.position;
  for (const draft of reckoning.legs) {
    const leg = resolveLeg(draft, getOffsets(legStart));
    legs.push(leg);
    legStart = computeLegEnd(legStart, leg);
  }
  return { ...reckoning, start, legs };
}

/** Changes the tally of the last leg, which stays between 0 and `MAX_PACES`. */
export function addPaces(reckoning: Reckoning, paceChange: number): Reckoning {
  const legs = reckoning.legs.map((leg, index) =>
    index === reckoning.legs.length - 1 ? { ...leg, paces: clamp(leg.paces + paceChange, 0, MAX_PACES) } : leg,
  );
  return { ...reckoning, legs };
}
