import { formatPosition } from './formatPosition';
import type { Position } from '../geodesy/types';
import type { FormatOptions } from './types';

/** Separates characters and groups, so that a screen reader says "0 6 4 8 3" and not "six thousand…". */
export function spellGrid(text: string): string {
  return text
    .split(' ')
    .map((group) => [...group].join(' '))
    .join(', ');
}

/** Returns the text for a screen reader: grids digit by digit, and angles as numbers with their marks. */
export function spellPosition(position: Position, options: FormatOptions): string {
  const text = formatPosition(position, options);
  return ['dd', 'ddm', 'dms'].includes(options.format) ? text : spellGrid(text);
}

/** Like `spellPosition`, for a coordinate that is already in standard spelling. */
export function spellCoordinate(text: string): string {
  return text.includes('°') ? text : spellGrid(text);
}
