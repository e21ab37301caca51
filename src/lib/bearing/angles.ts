import { normalizeBearingDeg } from '../geodesy';
import type { AngleUnit } from '../settings';

export const UNITS_PER_TURN: Record<AngleUnit, number> = { deg: 360, mil: 6400 };

export function getBackBearingDeg(bearingDeg: number): number {
  return normalizeBearingDeg(bearingDeg + 180);
}

export function convertFromDegrees(angleDeg: number, unit: AngleUnit): number {
  return (angleDeg * UNITS_PER_TURN[unit]) / 360;
}

export function convertToDegrees(angle: number, unit: AngleUnit): number {
  return (angle * 360) / UNITS_PER_TURN[unit];
}
