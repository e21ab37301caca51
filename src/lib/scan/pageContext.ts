// What the page as a whole says about any one of its coordinates: where they are likely to be.
import { parseCoordinates } from '../coordinates/parse';
import { isNearAny } from '../coordinates/parse/proximity';
import type { ParseResult } from '../coordinates/parse/types';
import type { Position } from '../geodesy/types';
import { FAR_DISTANCE_M, findNeighbours } from './distanceFlags';
import { isCutShort, isIrregular } from './misreadingSigns';
import { findPageZone, withPageZone } from './pageZone';
import type { ScanOptions } from './types';

export type ExcerptParser = (text: string) => ParseResult;

export type PageContext = {
  parse: ExcerptParser;
  /** The user's position and the trustworthy positions on the page. A repair that lands near one is more likely. */
  anchors: Position[];
  hasUserPosition: boolean;
};

/** Anchors in the same cell of this size are merged, so that their number does not grow with the page. */
const ANCHOR_CELL_DEG = 0.25;

/** Captures repeat most of their text, so each text is parsed once. */
function createParser(options: ScanOptions): ExcerptParser {
  const parseOptions = { ...options, isExcerpt: true };
  const results = new Map<string, ParseResult>();
  return (text) => {
    if (!results.has(text)) results.set(text, parseCoordinates(text, parseOptions));
    return results.get(text)!;
  };
}

/** Completes partial grids from the page, and offers their completion around the user as an alternative. */
function combineParsers(parseNearPage: ExcerptParser, parseNearUser: ExcerptParser): ExcerptParser {
  return (text) => {
    const userResult = parseNearUser(text);
    const isComplete = userResult.matches.every(({ completedPrefix, format }) => !completedPrefix && format !== 'bng');
    if (userResult.matches.length > 0 && userResult.rejections.length === 0 && isComplete) return userResult;
    const pageResult = parseNearPage(text);
    if (pageResult.matches.length < userResult.matches.length) return userResult;
    const matches = pageResult.matches.map((match) => {
      const other = userResult.matches.find(({ span }) => span.start === match.span.start);
      const isOtherCompletion = other?.completedPrefix !== undefined && other.text !== match.text;
      return isOtherCompletion ? { ...match, alternatives: [...match.alternatives, other] } : match;
    });
    return { ...pageResult, matches };
  };
}

function mergeAnchors(positions: Position[]): Position[] {
  const getKey = ({ latitude, longitude }: Position): string =>
    `${Math.round(latitude / ANCHOR_CELL_DEG)} ${Math.round(longitude / ANCHOR_CELL_DEG)}`;
  return [...new Map(positions.map((position) => [getKey(position), position])).values()];
}

/** `rowTexts` has the text of every row of each capture. */
export function createPageContext(rowTexts: string[][], options: ScanOptions): PageContext {
  const { referencePosition } = options;
  const parseNearUser = createParser(options);
  const positionsByCapture = rowTexts.map((texts) =>
    texts
      .flatMap((text) =>
        parseNearUser(text).matches.filter((match) => !isIrregular(match, text) && !isCutShort(match, text)),
      )
      .filter(({ completedPrefix, format }) => !completedPrefix && format !== 'bng')
      .map(({ position }) => position),
  );
  const confirmedPositions = positionsByCapture.flatMap((positions) => {
    // A misread coordinate must not vouch for itself, unless it is all that is known.
    if (positions.length === 1 && !referencePosition) return positions;
    const hasNeighbour = findNeighbours(positions);
    return positions.filter((_, index) => hasNeighbour[index]);
  });
  const anchors = [...(referencePosition ? [referencePosition] : []), ...mergeAnchors(confirmedPositions)];

  const pagePositions = [...confirmedPositions, ...positionsByCapture.flat()];
  const isUserOnPage = !!referencePosition && isNearAny(referencePosition, pagePositions, FAR_DISTANCE_M);
  const parse =
    pagePositions.length === 0 || isUserOnPage
      ? parseNearUser
      : combineParsers(createParser({ ...options, referencePosition: pagePositions[0] }), parseNearUser);
  const pageZone = findPageZone(rowTexts.flat());
  return {
    parse: pageZone ? withPageZone(parse, pageZone) : parse,
    anchors,
    hasUserPosition: referencePosition !== undefined,
  };
}
