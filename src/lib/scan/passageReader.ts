// Reads one passage: as recognized where that is convincing, and otherwise through its most likely repair.
import { isNearAny } from '../coordinates/parse/proximity';
import type { CoordinateMatch, Rejection, TextSpan } from '../coordinates/parse/types';
import { alignCharacters } from './alignment';
import { ALTERNATIVE_MARGIN, createFinding, doFindingsOverlap, isCutShort } from './finding';
import type { Finding, PassageReading } from './finding';
import { COSTS } from './lookAlikes';
import type { PageContext } from './pageContext';
import { readRepairs } from './repairReader';

/** Valid text is only overruled by a nearby reading when it is this far from every anchor. */
const IMPLAUSIBLE_DISTANCE_M = 1_000_000;

/** What remains of a zone that the grammar could not read, directly before a partial grid. */
const ZONE_REMAINDER = /(?:^|\s)\w?\d\S{0,2}\s?$/;

function hasUnequalDecimals({ text }: CoordinateMatch): boolean {
  const decimals = text.match(/\.\d+/g) ?? [];
  return decimals.length === 1 || (decimals.length === 2 && decimals[0].length !== decimals[1].length);
}

/** Whether nothing about the finding suggests a misreading, so that no repair is tried. */
function isConvincing({ match, isNearAnchor }: Finding, text: string, context: PageContext): boolean {
  const before = text.slice(Math.max(0, match.span.start - 6), match.span.start);
  if (/[^\s(:=]$/.test(before) || (match.completedPrefix && ZONE_REMAINDER.test(before))) return false;
  if (hasUnequalDecimals(match) || (match.precisionDigits <= 2 && match.span.end < text.length)) return false;
  return isNearAnchor || context.anchors.length === 0;
}

/** A repair overrules valid text by explaining more of it, or by changing one character or the signs of an implausible one. */
function canOverrule({ match }: Finding, { match: literal }: Finding, { anchors }: PageContext): boolean {
  const isLonger = match.span.start < literal.span.start || match.span.end > literal.span.end;
  if (isLonger || literal.format === 'bng') return true;
  const isSimilar = alignCharacters(match.text.replace(/-/g, ''), literal.text.replace(/-/g, '')).distance <= 1;
  return isSimilar && !isNearAny(literal.position, anchors, IMPLAUSIBLE_DISTANCE_M);
}

/** Adds the close rivals of the best finding, and the text as recognized if that lost, to its alternatives. */
function addRivals(best: Finding, overlapping: Finding[], literals: Finding[]): Finding {
  const { format, precisionDigits, text, span } = best.match;
  const rivals = overlapping
    .filter(({ match }) => match.format === format && match.precisionDigits === precisionDigits && match.text !== text)
    .filter((rival) => literals.includes(rival) || rival.score >= best.score - ALTERNATIVE_MARGIN);
  const match = { ...best.match, alternatives: [...best.match.alternatives, ...rivals.map((rival) => rival.match)] };

  // A partial grid that overrules a complete one has a misread zone, which is repaired and not completed.
  const overruled = rivals.find((rival) => literals.includes(rival) && rival.match.span.start < span.start);
  if (!overruled) return { ...best, match };
  return { ...best, cost: COSTS.guess, match: { ...match, span: overruled.match.span, completedPrefix: undefined } };
}

function chooseFindings(literals: Finding[], repaired: Finding[], context: PageContext): Finding[] {
  const rank = (first: Finding, second: Finding): number => second.score - first.score;
  const all = [...literals, ...repaired].sort(rank);
  const isAdmitted = (finding: Finding): boolean =>
    literals.includes(finding) ||
    literals.every((literal) => !doFindingsOverlap(literal, finding) || canOverrule(finding, literal, context));
  const chosen: Finding[] = [];
  for (const finding of all) {
    const overlaps = (other: Finding): boolean => doFindingsOverlap(other, finding);
    if (!chosen.some(overlaps) && isAdmitted(finding)) chosen.push(addRivals(finding, all.filter(overlaps), literals));
  }
  return chosen;
}

/** Returns the parts of the text that lie outside the spans, which are in order. */
function listRemainingRegions(textLength: number, spans: TextSpan[]): TextSpan[] {
  const starts = [0, ...spans.map(({ end }) => end)];
  return starts.map((start, index) => ({ start, end: spans[index]?.start ?? textLength }));
}

/** The rejection includes the word that could not be read. */
function rejectCutShort({ span }: CoordinateMatch, text: string): Rejection {
  const end = span.end + /^ ?\S*/.exec(text.slice(span.end))![0].length;
  return { span: { start: span.start, end }, error: { code: 'unreadableCharacters', values: {} } };
}

export function readPassage(text: string, context: PageContext): PassageReading {
  const parsed = context.parse(text);
  const rejections = [...parsed.rejections];
  const convincing: Finding[] = [];
  const literals: Finding[] = [];
  for (const match of parsed.matches) {
    const finding = createFinding(match, text.slice(match.span.start, match.span.end), 0, context);
    if (isCutShort(match, text)) rejections.push(rejectCutShort(match, text));
    else (isConvincing(finding, text, context) ? convincing : literals).push(finding);
  }

  const repaired: Finding[] = [];
  for (const region of listRemainingRegions(
    text.length,
    convincing.map(({ match }) => match.span),
  )) {
    const reading = readRepairs(text, region, literals, context);
    repaired.push(...reading.findings);
    rejections.push(...reading.rejections);
  }
  return { findings: [...convincing, ...chooseFindings(literals, repaired, context)], rejections };
}
