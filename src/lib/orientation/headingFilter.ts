import { computeAngleDifferenceDeg, normalizeBearingDeg } from '../geodesy';
import { clamp } from '../math/clamp';

const FULL_RESPONSE_TURN_DEG = 5;
const MIN_RESPONSE = 0.12;

/** Low-pass filter that damps sensor noise and hand tremor, and follows a deliberate turn without lag. */
export function smoothHeadingDeg(previousDeg: number | null, measuredDeg: number): number {
  if (previousDeg === null) return measuredDeg;
  const turnDeg = computeAngleDifferenceDeg(previousDeg, measuredDeg);
  const response = clamp(Math.abs(turnDeg) / FULL_RESPONSE_TURN_DEG, MIN_RESPONSE, 1);
  return normalizeBearingDeg(previousDeg + response * turnDeg);
}

/** The angle equal to `headingDeg` that is nearest `previousDeg`, so that an animation from 359 goes to 361, not 1. */
export function unwrapHeadingDeg(previousDeg: number, headingDeg: number): number {
  return previousDeg + computeAngleDifferenceDeg(previousDeg, headingDeg);
}
