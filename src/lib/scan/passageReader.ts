// Reads one passage: as recognized where that is convincing, and otherwise through its most likely repair.
import { getMatchEnd } from '../coordinates/parse/patterns';
import { isNearAny, removeDuplicatePositions } from '../coordinates/parse/proximity';
import type { ParseError, Rejection, TextSpan } from '../coordinates/parse/types';
import { alignCharacters } from './alignment';
import { addDoubts } from './doubts';
import { ALTERNATIVE_MARGIN, createFinding, doFindingsOverlap } from './finding';
import type { Finding, PassageReading } from './finding';
import { COSTS } from './lookAlikes';
import { endsInsideNumber, isCutShort, isIrregular } from './misreadingSigns';
import type { PageContext } from './pageContext';
import { readRepairs } from './repairReader';
import { prepareForRepair } from './repairs';

/** A doubtful reading of the text as recognized. */
type Literal = Finding & { isIrregular: boolean };

/** Valid text is only overruled by a nearby reading when it is this far from every anchor. */
const IMPLAUSIBLE_DISTANCE_M = 1_000_000;

/** Puts irregular text behind a regular reading with one close repair. */
const IRREGULARITY_PENALTY = 2;

const MAXIMUM_ALTERNATIVE_COUNT = 3;

/** Readings are compared pairwise, so long text is read in windows. They overlap by more than a coordinate's length. */
const WINDOW_STEP = 400;
const WINDOW_OVERLAP = 80;

/** Text that no repair could read, but that a user would take for a coordinate. */
const DAMAGED_OUTLINES = [
  /\b\d\d?[C-X] ?[A-Z]{2} ?\d\S{3,10}(?: \S{0,3}\d\S{1,4})?/,
  /\d\S{2,12} ?[NS],?\s\S{0,2}\d\S{2,12}[°'"] ?[EW£€]/,
  /\b[NS] ?\d\S{0,2}° ?\S{2,10}\s[EW£€] ?\S{1,3}° ?\S{2,10}/,
];

const UNREADABLE: ParseError = { code: 'unreadableCharacters', values: {} };

/** Whether the finding stands apart from the text around it and lies where expected, so that no repair is tried. */
function isConvincing({ match, isNearAnchor }: Finding, text: string, context: PageContext): boolean {
  if (/[^\s(:=]/.test(text[match.span.start - 1] ?? '')) return false;
  if (match.precisionDigits <= 2 && match.span.end < text.length) return false;
  return isNearAnchor || context.anchors.length === 0;
}

/** A repair overrules regular text by explaining more of it, or by changing one character or the signs of an implausible one. */
function canOverrule({ match }: Finding, literal: Literal, { anchors }: PageContext): boolean {
  const { span, format, position, text } = literal.match;
  if (literal.isIrregular || format === 'bng' || match.span.start < span.start || match.span.end > span.end)
    return true;
  const isSimilar = alignCharacters(match.text.replace(/[- ]/g, ''), text.replace(/[- ]/g, '')).distance <= 1;
  return isSimilar && !isNearAny(position, anchors, IMPLAUSIBLE_DISTANCE_M);
}

function hasSameEnd(first: Finding, second: Finding): boolean {
  return first.match.span.end === second.match.span.end;
}

/** Adds the close rivals of the best finding, and the text as recognized if that lost, to its alternatives. */
function addRivals(best: Finding, overlapping: Finding[], literals: Finding[]): Finding {
  const { precisionDigits, span } = best.match;
  const rivals = overlapping
    .filter((rival) => rival !== best && Math.abs(rival.match.precisionDigits - precisionDigits) <= 1)
    .filter(
      (rival) =>
        rival.score >= best.score - ALTERNATIVE_MARGIN || (literals.includes(rival) && hasSameEnd(rival, best)),
    );
  const readings = removeDuplicatePositions([
    best.match,
    ...best.match.alternatives,
    ...rivals.map((rival) => rival.match),
  ]);
  const match = { ...best.match, alternatives: readings.slice(1, 1 + MAXIMUM_ALTERNATIVE_COUNT) };

  // A partial grid that overrules a complete one has a misread zone, which is repaired and not completed.
  const overruled = rivals.find((rival) => literals.includes(rival) && rival.match.span.start < span.start);
  if (!overruled || !match.completedPrefix) return { ...best, match };
  return { ...best, cost: COSTS.guess, match: { ...match, span: overruled.match.span, completedPrefix: undefined } };
}

function chooseFindings(literals: Literal[], repaired: Finding[], context: PageContext): Finding[] {
  const rank = (first: Finding, second: Finding): number => second.score - first.score;
  const all = [...literals, ...repaired].sort(rank);
  const isAdmitted = (finding: Finding): boolean =>
    !repaired.includes(finding) ||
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
function rejectCutShort({ span }: { span: TextSpan }, text: string): Rejection {
  const end = span.end + /^ ?\S*/.exec(text.slice(span.end))![0].length;
  return { span: { start: span.start, end }, error: UNREADABLE };
}

function listDamagedOutlines(text: string): Rejection[] {
  return DAMAGED_OUTLINES.flatMap((outline) => {
    const match = outline.exec(text);
    return match ? [{ span: { start: match.index, end: getMatchEnd(match) }, error: UNREADABLE }] : [];
  });
}

function readWindow(text: string, context: PageContext): PassageReading {
  const parsed = context.parse(text);
  const rejections = parsed.rejections.map((rejection) =>
    endsInsideNumber(rejection.span, text) ? rejectCutShort(rejection, text) : rejection,
  );
  const convincing: Finding[] = [];
  const literals: Literal[] = [];
  for (const match of parsed.matches) {
    const finding = createFinding(match, text.slice(match.span.start, match.span.end), 0, context);
    if (isCutShort(match, text)) rejections.push(rejectCutShort(match, text));
    else if (isIrregular(match, text))
      literals.push({ ...finding, score: finding.score - IRREGULARITY_PENALTY, isIrregular: true });
    else if (isConvincing(finding, text, context)) convincing.push(finding);
    else literals.push({ ...finding, isIrregular: false });
  }

  const preparedText = prepareForRepair(text);
  const repaired: Finding[] = [];
  for (const region of listRemainingRegions(
    text.length,
    convincing.map(({ match }) => match.span),
  )) {
    const reading = readRepairs(preparedText, region, literals, context);
    repaired.push(...reading.findings);
    rejections.push(...reading.rejections);
  }
  if (convincing.length === 0) rejections.push(...listDamagedOutlines(preparedText));
  const findings = [...convincing, ...chooseFindings(literals, repaired, context)];
  return { findings: findings.map((finding) => addDoubts(finding, text, context)), rejections };
}

/** Rejections can overlap findings and one another; the earlier ones explain more. */
export function readPassage(text: string, context: PageContext): PassageReading {
  if (text.length <= WINDOW_STEP) return readWindow(text, context);
  const reading: PassageReading = { findings: [], rejections: [] };
  for (let start = 0; start < text.length; start += WINDOW_STEP) {
    const offset = Math.max(0, start - WINDOW_OVERLAP);
    const { findings, rejections } = readWindow(text.slice(offset, start + WINDOW_STEP + WINDOW_OVERLAP), context);
    const shiftSpan = (span: TextSpan): TextSpan => ({ start: span.start + offset, end: span.end + offset });
    const startsInStep = (span: TextSpan): boolean => span.start >= start && span.start < start + WINDOW_STEP;
    for (const { match, ...finding } of findings) {
      const span = shiftSpan(match.span);
      if (startsInStep(span)) reading.findings.push({ ...finding, match: { ...match, span } });
    }
    for (const rejection of rejections) {
      const span = shiftSpan(rejection.span);
      if (startsInStep(span)) reading.rejections.push({ ...rejection, span });
    }
  }
  return reading;
}
