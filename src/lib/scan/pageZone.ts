// A page can name its zone once, as in "Grid zone 33T", and leave it out of each reference.
import type { CoordinateMatch, ParseResult, TextSpan } from '../coordinates/parse/types';
import { isCompletionError } from './finding';
import type { ExcerptParser } from './pageContext';
import { doSpansOverlap } from './passage';

/** `square` is set when the page also names the 100 km square. */
type PageZone = { zone: string; square?: string };

/** Digits after the zone would make it part of one coordinate. */
const NAMED_ZONE =
  /\b(?:ZONE|GZD|GRIDS?|SQUARE|DESIGNAT\w+)\W{1,3}(\d\d?) ?([C-HJ-NP-X])(?: ?([A-HJ-NP-Z]{2}))?\b(?!\W{0,3}(?:[A-Z]{2} ?)?\d{3})/gi;

/** The grammar ignores these when no known position is near them. */
const PARTIAL_GRID = /\b(?:[A-HJ-NP-Z]{2} ?\d{3,5} \d{3,5}|\d{6,7} \d{7})\b/g;

/** Returns the zone that the page names, unless it names several. */
export function findPageZone(rowTexts: string[]): PageZone | undefined {
  const zones = rowTexts
    .flatMap((text) => [...text.matchAll(NAMED_ZONE)])
    .map(([, number, band, square]) => ({ zone: Number(number) + band.toUpperCase(), square }));
  const [first] = zones;
  if (!zones.every(({ zone }) => zone === first.zone)) return undefined;
  // Two small letters are a word.
  const squares = new Set(zones.map(({ square }) => square).filter((square) => square && !/[a-z]/.test(square)));
  return first && { zone: first.zone, square: squares.size === 1 ? [...squares][0] : undefined };
}

/** Completes partial grids in the page's zone. Where a nearby position gives another completion, both are offered. */
export function withPageZone(parse: ExcerptParser, { zone, square }: PageZone): ExcerptParser {
  function completeText(writtenText: string, span: TextSpan): CoordinateMatch | undefined {
    const isBareGrid = /^\d{2,5} \d{2,5}$|^\d{4,10}$/.test(writtenText);
    if (isBareGrid && !square) return undefined;
    const completedPrefix = isBareGrid ? `${zone} ${square}` : zone;
    const [match] = parse(`${completedPrefix} ${writtenText}`).matches;
    const isInZone = match?.span.start === 0 && !match.completedPrefix && match.text.startsWith(completedPrefix);
    return isInZone ? { ...match, span, completedPrefix } : undefined;
  }

  function completeMatch(match: CoordinateMatch): CoordinateMatch {
    const completed =
      match.completedPrefix && completeText(match.text.slice(match.completedPrefix.length + 1), match.span);
    if (!completed || completed.text === match.text) return match;
    // Bare digits fit near any position. Letters or metres that fit there suggest that the zone was misread.
    const [first, second] = match.completedPrefix?.includes(' ') ? [completed, match] : [match, completed];
    return { ...first, alternatives: [second, ...match.alternatives].filter(({ text }) => text !== first.text) };
  }

  function listUnreadSpans(text: string, { matches, rejections }: ParseResult): TextSpan[] {
    const incompleteSpans = rejections.filter(({ error }) => isCompletionError(error)).map(({ span }) => span);
    const readSpans = [...matches, ...rejections].map(({ span }) => span);
    const unreadSpans = [...text.matchAll(PARTIAL_GRID)]
      .map(({ index, 0: written }) => ({ start: index, end: index + written.length }))
      .filter((span) => !readSpans.some((other) => doSpansOverlap(span, other)));
    return [...incompleteSpans, ...unreadSpans];
  }

  return (text) => {
    const result = parse(text);
    const matches = [
      ...result.matches.map(completeMatch),
      ...listUnreadSpans(text, result).flatMap((span) => completeText(text.slice(span.start, span.end), span) ?? []),
    ].sort((first, second) => first.span.start - second.span.start);
    // The line that names the square is no coordinate that lacks its digits.
    const rejections = result.rejections.filter(({ error }) => !square || error.code !== 'missingDigits');
    return { ...result, matches, rejections };
  };
}
