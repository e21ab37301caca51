// What the text before and after a pair of angles says about the order of its axes and about its hemispheres.
import type { Direction } from './hemispheres';
import { compilePattern, getMatchEnd, matchAt, WORD_END } from './patterns';

/**
 * - `longitudeFirst`: the notation or a heading says so.
 * - `xFirst`: X is the longitude in GIS, but the latitude in many national surveys.
 * - `array`: GeoJSON arrays have the longitude first, and those of map libraries often the latitude.
 */
export type OrderHint = 'longitudeFirst' | 'xFirst' | 'array' | 'none';

/** `directions` has the latitude's first. */
export type Quadrant = { directions: Direction[]; end: number };

const CONTEXT_LENGTH = 24;

const LONGITUDE_FIRST_HEADING = /(?:LON|LONG|LNG|LONGITUDE) ?[/,]? ?LAT(?:ITUDE)?/.source;
const X_FIRST_HEADING = /\bX ?[/,;]? ?Y(?: ?[/,;]? ?Z)?/.source;
const HEADING_END = /[)\]]? ?[:=]? ?[([]?/.source;
/** A heading that another number follows belongs to that number. */
const NOTE_END = /(?![A-Z]|\W{0,5}\d)/;

/** Well-known text, KML, GeoJSON, and a heading such as "Lon/Lat:". */
const LONGITUDE_FIRST_CONTEXT = new RegExp(
  `(?:POINT ?[ZM]{0,2} ?\\(|<COORDINATES>|COORDINATES": ?\\[|${LONGITUDE_FIRST_HEADING}${HEADING_END})\\s?$`,
);
const LONGITUDE_FIRST_NOTE = compilePattern(/\)? ?\(?/, LONGITUDE_FIRST_HEADING, NOTE_END);
const X_FIRST_CONTEXT = new RegExp(`${X_FIRST_HEADING}${HEADING_END}\\s?$`);
const X_FIRST_NOTE = compilePattern(/\)? ?\(?/, X_FIRST_HEADING, NOTE_END);
const ARRAY_CONTEXT = /\[\s?$/;

/** "SW", "(S/W)". Before the digits of a grid, as in "SE 123 456", the letters are its square. */
const QUADRANT = compilePattern(/,? ?\(?([NS]) ?[/,]? ?([EW])/, WORD_END, /(?! ?\d+ ?\d\d\b(?! M\b))/);
/** East or west in other languages. Before more text, these letters are words: "o" is Spanish for "or". */
const FOREIGN_LONGITUDE_LETTER = compilePattern(/ ?\(?(?:[NSZ] ?\/? ?O|[OV]|WL|З)(?=\)|\.? ?(?:$|\n)|[,;.] \D)/);

/** `start` and `end` delimit the pair in `text`. */
export function getOrderHint(text: string, start: number, end: number): OrderHint {
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  if (LONGITUDE_FIRST_CONTEXT.test(before) || matchAt(LONGITUDE_FIRST_NOTE, text, end)) return 'longitudeFirst';
  if (X_FIRST_CONTEXT.test(before) || matchAt(X_FIRST_NOTE, text, end)) return 'xFirst';
  return ARRAY_CONTEXT.test(before) ? 'array' : 'none';
}

/** Reads the two letters at `index`. They may be the pair's hemispheres, or a compass direction such as "SW of". */
export function readQuadrant(text: string, index: number): Quadrant | undefined {
  const match = matchAt(QUADRANT, text, index);
  return match ? { directions: match.slice(1) as Direction[], end: getMatchEnd(match) } : undefined;
}

/** Returns the end of the letter for east or west at `index`, if there is one. */
export function findForeignLetterEnd(text: string, index: number): number | undefined {
  const match = matchAt(FOREIGN_LONGITUDE_LETTER, text, index);
  return match ? getMatchEnd(match) : undefined;
}
