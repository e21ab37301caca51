// What the text before and after a pair of angles says about the order of its axes and about its hemispheres.
import type { ReaderContext } from './candidate';
import type { Direction } from './hemispheres';
import { compilePattern, getMatchEnd, matchAt, WORD_END } from './patterns';

/**
 * - `longitudeFirst`: the notation or a heading says so.
 * - `xFirst`: X is the longitude in GIS, but the latitude in many national surveys.
 * - `earlierHeading`: a heading further up has the longitude or X first, and may still apply.
 * - `array`: GeoJSON arrays have the longitude first, and those of map libraries often the latitude.
 */
export type OrderHint = 'longitudeFirst' | 'xFirst' | 'earlierHeading' | 'array' | 'none';

export type OrderHeading = { end: number; isLongitudeFirst: boolean };

/** `directions` has the latitude's first. */
export type Quadrant = { directions: Direction[]; end: number };

const CONTEXT_LENGTH = 24;

const LONGITUDE_FIRST_HEADING = /(?:LON|LONG|LNG|LONGITUDE) ?[/,;]? ?LAT(?:ITUDE)?/.source;
const LATITUDE_FIRST_HEADING = /LAT(?:ITUDE)? ?[/,;]? ?(?:LONGITUDE|LONG|LON|LNG)/.source;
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
/** The group captures a heading with the longitude first. "XY" needs a separator, because it is also an MGRS square. */
const ORDER_HEADING = new RegExp(
  `\\b(?:(${LONGITUDE_FIRST_HEADING}|X ?[/,; ] ?Y)|${LATITUDE_FIRST_HEADING}|Y ?[/,; ] ?X)${WORD_END}`,
  'g',
);

/** "SW", "(S/W)". Before the digits of a grid, as in "SE 123 456", the letters are its square. */
const QUADRANT = compilePattern(/,? ?\(?([NS]) ?[/,]? ?([EW])/, WORD_END, /(?! ?\d+ ?\d\d\b(?! M\b))/);
const LEADING_QUADRANT = compilePattern(/([NS]) ?[/,]? ?([EW])\)? ?[:,=]? ?(?=\d)/);
/** East or west in other languages. Before more text, these letters are words: "o" is Spanish for "or". */
const FOREIGN_LONGITUDE_LETTER = compilePattern(/ ?\(?(?:[NSZ] ?\/? ?O|[OV]|WL|З)(?=\)|\.? ?(?:$|\n)|[,;.] \D)/);

function listOrderHeadings(text: string): OrderHeading[] {
  return [...text.matchAll(ORDER_HEADING)].map((match) => ({
    end: getMatchEnd(match),
    isLongitudeFirst: match[1] !== undefined,
  }));
}

function isUnderLongitudeFirstHeading(context: ReaderContext, start: number): boolean {
  if (start === 0) return false;
  context.orderHeadings ??= listOrderHeadings(context.text);
  const earlierHeadings = context.orderHeadings.filter(({ end }) => end <= start);
  return earlierHeadings.pop()?.isLongitudeFirst ?? false;
}

/** `start` and `end` delimit the pair in the text of `context`. */
export function getOrderHint(context: ReaderContext, start: number, end: number): OrderHint {
  const { text } = context;
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  if (LONGITUDE_FIRST_CONTEXT.test(before) || matchAt(LONGITUDE_FIRST_NOTE, text, end)) return 'longitudeFirst';
  if (X_FIRST_CONTEXT.test(before) || matchAt(X_FIRST_NOTE, text, end)) return 'xFirst';
  if (isUnderLongitudeFirstHeading(context, start)) return 'earlierHeading';
  return ARRAY_CONTEXT.test(before) ? 'array' : 'none';
}

function toQuadrant(match: RegExpExecArray | null): Quadrant | undefined {
  return match ? { directions: match.slice(1) as Direction[], end: getMatchEnd(match) } : undefined;
}

/** Reads the two letters at `index`. They may be the pair's hemispheres, or a compass direction such as "SW of". */
export function readQuadrant(text: string, index: number): Quadrant | undefined {
  return toQuadrant(matchAt(QUADRANT, text, index));
}

/** Reads two letters before a number. They may be the pair's hemispheres, or name a corner of an area. */
export function readLeadingQuadrant(text: string, index: number): Quadrant | undefined {
  return toQuadrant(matchAt(LEADING_QUADRANT, text, index));
}

/** Returns the end of the letter for east or west at `index`, if there is one. */
export function findForeignLetterEnd(text: string, index: number): number | undefined {
  const match = matchAt(FOREIGN_LONGITUDE_LETTER, text, index);
  return match ? getMatchEnd(match) : undefined;
}
