import { normalizeBearingDeg, type Position, toDegrees, toRadians } from '../geodesy';
import type { TimeSpan } from './calendar';
import { computeSkyDirection, convertToSkyDirection, loadEngine, type SkyDirection } from './engine';

const PRINCIPAL_PHASES = ['new', 'firstQuarter', 'full', 'lastQuarter'] as const;
const INTERMEDIATE_PHASES = ['waxingCrescent', 'waxingGibbous', 'waningGibbous', 'waningCrescent'] as const;

export type MoonPhaseName = (typeof PRINCIPAL_PHASES)[number] | (typeof INTERMEDIATE_PHASES)[number];

/** Directions on the Moon's disc as an upright observer sees it, clockwise from the top. */
export type MoonOrientation = { brightLimbDeg: number; northPoleDeg: number };

/** The Moon's axis is within 1.6° of this direction. `ra` is in hours. */
const ECLIPTIC_NORTH_POLE = { ra: 18, dec: 66.56 };

/** Geocentric. */
export function computeIlluminatedFraction(timeMs: number): number {
  const { Body, Illumination } = loadEngine();
  return Illumination(Body.Moon, new Date(timeMs)).phase_fraction;
}

/** As in an almanac, a principal phase names only the day on which it occurs. */
export function getMoonPhaseName({ startMs, endMs }: TimeSpan): MoonPhaseName {
  const getQuarterIndex = (timeMs: number): number => Math.floor(loadEngine().MoonPhase(new Date(timeMs)) / 90);
  const quarterIndex = getQuarterIndex(endMs);
  return (getQuarterIndex(startMs) === quarterIndex ? INTERMEDIATE_PHASES : PRINCIPAL_PHASES)[quarterIndex];
}

/** The position angle of `target` from `origin` (Meeus, Astronomical Algorithms, 48.5), in horizontal coordinates. */
function computePositionAngleDeg(origin: SkyDirection, target: SkyDirection): number {
  const originAltitude = toRadians(origin.altitudeDeg);
  const targetAltitude = toRadians(target.altitudeDeg);
  const azimuthChange = toRadians(target.azimuthDeg - origin.azimuthDeg);
  const right = Math.cos(targetAltitude) * Math.sin(azimuthChange);
  const up =
    Math.sin(targetAltitude) * Math.cos(originAltitude) -
    Math.cos(targetAltitude) * Math.sin(originAltitude) * Math.cos(azimuthChange);
  return normalizeBearingDeg(toDegrees(Math.atan2(right, up)));
}

export function computeMoonOrientation(position: Position, timeMs: number): MoonOrientation {
  const moon = computeSkyDirection('moon', position, timeMs);
  return {
    brightLimbDeg: computePositionAngleDeg(moon, computeSkyDirection('sun', position, timeMs)),
    northPoleDeg: computePositionAngleDeg(moon, convertToSkyDirection(ECLIPTIC_NORTH_POLE, position, timeMs)),
  };
}

/** The SVG outline of the lit part of a disc centred on the origin, with the bright limb at the top. */
export function buildLitPath(illuminatedFraction: number, radius: number): string {
  const terminatorRadius = radius * Math.abs(2 * illuminatedFraction - 1);
  const sweepFlag = illuminatedFraction > 0.5 ? 1 : 0;
  const limb = `A${radius} ${radius} 0 0 1 ${radius} 0`;
  return `M${-radius} 0${limb}A${radius} ${terminatorRadius.toFixed(2)} 0 0 ${sweepFlag} ${-radius} 0Z`;
}
