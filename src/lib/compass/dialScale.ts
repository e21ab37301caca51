import { toRadians } from '../geodesy';
import type { AngleUnit } from '../settings';

export const CARDINALS = ['north', 'east', 'south', 'west'] as const;

export type DialLabel = { angleDeg: number } & ({ cardinal: (typeof CARDINALS)[number] } | { figure: number });

/** Degree dials have a tick every 2°; mil dials have one every 50 mils and are labelled in hundreds. */
const SCALES: Record<AngleUnit, { tickCount: number; mediumTickCount: number; labelCount: number; labelStep: number }> =
  {
    deg: { tickCount: 180, mediumTickCount: 36, labelCount: 12, labelStep: 30 },
    mil: { tickCount: 128, mediumTickCount: 32, labelCount: 16, labelStep: 4 },
  };

const listAngles = (count: number): number[] => Array.from({ length: count }, (_, index) => (index * 360) / count);

/** The point at `angleDeg` clockwise from the top, in screen coordinates around the centre. */
export function getDialPoint(angleDeg: number, radius: number): { x: number; y: number } {
  return { x: radius * Math.sin(toRadians(angleDeg)), y: -radius * Math.cos(toRadians(angleDeg)) };
}

export function listDialTicks(unit: AngleUnit): Record<'minor' | 'medium' | 'major', number[]> {
  const { tickCount, mediumTickCount, labelCount } = SCALES[unit];
  return { minor: listAngles(tickCount), medium: listAngles(mediumTickCount), major: listAngles(labelCount) };
}

export function listDialLabels(unit: AngleUnit): DialLabel[] {
  const { labelCount, labelStep } = SCALES[unit];
  return listAngles(labelCount).map((angleDeg, index) =>
    angleDeg % 90 === 0 ? { angleDeg, cardinal: CARDINALS[angleDeg / 90] } : { angleDeg, figure: index * labelStep },
  );
}
