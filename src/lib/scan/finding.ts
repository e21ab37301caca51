import { isNearAny } from '../coordinates/parse/proximity';
import type { CoordinateMatch, ParseError, Rejection } from '../coordinates/parse/types';
import { FAR_DISTANCE_M } from './distanceFlags';
import type { PageContext } from './pageContext';
import { doSpansOverlap } from './passage';

/** A coordinate in a passage. Of two that overlap, the one with the higher `score` is the more likely. */
export type Finding = {
  match: CoordinateMatch;
  cost: number;
  score: number;
  isNearAnchor: boolean;
  /** A misreading would explain the text as well, so agreement between captures does not confirm it. */
  isDoubtful?: boolean;
};

export type PassageReading = { findings: Finding[]; rejections: Rejection[] };

const COST_WEIGHT = 1.5;

/** Added to the score of a reading near an anchor. It outweighs one guess. */
export const NEARBY_BONUS = 6;

/** A reading that scores within this margin of the best one is offered as an alternative. */
export const ALTERNATIVE_MARGIN = 1;

/** Decides between otherwise equal readings, such as bands D and Q for a 0, against the one in Antarctica. */
const ANTARCTIC_PENALTY = 0.1;
const ANTARCTIC_LATITUDE_DEG = -60;

/** Counts the letters and digits that a reading explains, less the weighted cost of its repairs. */
export function computeBaseScore(text: string, cost: number): number {
  return text.replace(/[^0-9A-Za-z]/g, '').length - COST_WEIGHT * cost;
}

export function createFinding(
  match: CoordinateMatch,
  writtenText: string,
  cost: number,
  context: PageContext,
): Finding {
  const isNearAnchor = isNearAny(match.position, context.anchors, FAR_DISTANCE_M);
  // Digits without a square always complete to a nearby position, which therefore says nothing.
  const bonus = isNearAnchor && !match.completedPrefix?.includes(' ') ? NEARBY_BONUS : 0;
  const penalty = match.position.latitude < ANTARCTIC_LATITUDE_DEG ? ANTARCTIC_PENALTY : 0;
  return { match, cost, isNearAnchor, score: computeBaseScore(writtenText, cost) + bonus - penalty };
}

export function doFindingsOverlap(first: Finding, second: Finding): boolean {
  return doSpansOverlap(first.match.span, second.match.span);
}

/** Whether the text is a partial grid that no known position completes. */
export function isCompletionError({ code }: ParseError): boolean {
  return code === 'squareNotNearby' || code === 'needsReferencePosition';
}
