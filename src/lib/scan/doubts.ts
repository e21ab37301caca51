// Text that is valid as recognized, but that one lost or added character would also explain.
import { compilePattern, matchAt } from '../coordinates/parse/patterns';
import { alignCharacters } from './alignment';
import type { Finding } from './finding';
import { COSTS } from './lookAlikes';
import type { PageContext } from './pageContext';

/** A short word directly before a partial grid. */
const PREVIOUS_WORD = /(?<=^|[\s:(])(\S{2,4}) ?$/;
const ZONE_WORD = /^\d\d?[C-X]$/;
/** A word, an item number or a designator such as "CP1", with its punctuation. */
const CLEAN_WORD = /^(?:[A-Za-z]{2,}\d{0,2}|\d+)[.:,)]?$|[(:]$/;
const WORD_CONTEXT_LENGTH = 6;

/** Minutes and seconds without a mark between them: "52 29" and "5229" may be 52.29. */
const UNMARKED_SECONDS = /°\s?\w\w ?\w\w(?![.,]?\d)/;
const SECONDS_WITH_MINUTE_MARK = /°\s?\w\w ?\w\w['′’](?!['′’])/;

/** Digits that may continue the coordinate: "UJ 234806 48" may be 2348 0648. Four digits can also be a time. */
const TRAILING_DIGITS = compilePattern(
  /(?:(?<=[A-Za-z] ?(?:\d{6}|\d{8})) (?:\d\d|(?![0-2]\d[0-5]\d)\d{4})|(?<=\d \d{6}) \d)/,
  /(?![\w.,:]| [A-Za-z])/,
);

/** A lone digit before a one-digit zone or degree: "3 3T" may be zone 33T. */
const LEADING_DIGIT = compilePattern(/(?<=(?:^|[\s:(])(\d) )\d(?!\d)/);

/** A zone that was written but is unreadable or impossible counts as repaired, not as completed. */
function includeDamagedZone(finding: Finding, text: string): Finding {
  const { completedPrefix, span } = finding.match;
  if (!completedPrefix || completedPrefix.includes(' ')) return finding;
  const before = text.slice(Math.max(0, span.start - WORD_CONTEXT_LENGTH), span.start);
  const previousWord = PREVIOUS_WORD.exec(before);
  if (!previousWord) return finding;

  const [withSpace, word] = previousWord;
  const isZone = ZONE_WORD.test(word) || alignCharacters(word.toUpperCase(), completedPrefix).distance <= 1;
  if (!isZone) return CLEAN_WORD.test(word) ? finding : { ...finding, isDoubtful: true };
  const match = {
    ...finding.match,
    completedPrefix: undefined,
    span: { ...span, start: span.start - withSpace.length },
  };
  return { ...finding, match, cost: finding.cost + COSTS.guess };
}

/** Adds the reading of `otherText`, if it is valid. */
function addReading(finding: Finding, otherText: string, isPreferred: boolean, context: PageContext): Finding {
  const [other] = context.parse(`position: ${otherText}`).matches;
  if (!other || other.completedPrefix) return finding;
  const { match } = finding;
  const [first, second] = isPreferred ? [{ ...other, span: match.span }, match] : [match, other];
  const alternatives = [second, ...match.alternatives].filter(({ text }) => text !== first.text);
  const cost = finding.cost + (isPreferred ? COSTS.lostPoint : 0);
  return { ...finding, match: { ...first, alternatives }, cost, isDoubtful: true };
}

function addDecimalMinutes(finding: Finding, text: string, context: PageContext): Finding {
  const { format, span, text: readingText } = finding.match;
  const writtenText = text.slice(span.start, span.end + 1);
  if (format !== 'dms' || readingText.includes('.') || /\d['′’] ?\d/.test(writtenText)) return finding;
  if (!UNMARKED_SECONDS.test(writtenText)) return finding;
  const decimalText = readingText.replace(/′(\d\d)″/g, '.$1′');
  return addReading(finding, decimalText, SECONDS_WITH_MINUTE_MARK.test(writtenText), context);
}

function addTrailingDigits(finding: Finding, text: string, context: PageContext): Finding {
  const { format, span, text: readingText } = finding.match;
  const trailing = matchAt(TRAILING_DIGITS, text, span.end);
  if (!trailing) return finding;
  const unsplitText = format === 'utm' ? readingText : readingText.replace(/(\d+) (\d+)$/, '$1$2');
  return addReading(finding, unsplitText + trailing[0].trim(), false, context);
}

/** Near the user, the lone digit is the number of the point. */
function addLeadingDigit(finding: Finding, text: string, context: PageContext): Finding {
  const { span, completedPrefix, text: readingText } = finding.match;
  const leading = matchAt(LEADING_DIGIT, text, span.start);
  if (!leading || completedPrefix || (finding.isNearAnchor && context.hasUserPosition)) return finding;
  return addReading(finding, leading[1] + readingText, false, context);
}

/** `text` is the passage that holds the finding. */
export function addDoubts(finding: Finding, text: string, context: PageContext): Finding {
  const checks = [addDecimalMinutes, addTrailingDigits, addLeadingDigit];
  return checks.reduce((result, check) => check(result, text, context), includeDamagedZone(finding, text));
}
