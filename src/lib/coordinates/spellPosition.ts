import type { Position } from '../geodesy/types';
import { formatPosition } from './formatPosition';
import type { FormatOptions } from './types';

/** Separates characters and groups, so that a screen reader says "0 6 4 8 3" and not "six thousand…". */
export function spellGrid(text: string): string {
  return text
    .split(' ')
    .map((group) => [...group].join(' '))
    .join(', ');
}

/** Returns the text for a screen reader: a grid digit by digit, and an angle as numbers with their marks. */
export function spellCoordinate(text: string): string {
  return text.includes('°') ? text : spellGrid(text);
}

export function spellPosition(position: Position, options: FormatOptions): string {
  return spellCoordinate(formatPosition(position, options));
}
