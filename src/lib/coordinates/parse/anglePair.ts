// Finds the two components that belong together, and judges how clearly they are a coordinate.
import type { Angle } from './angle';
import { AXIS_WORD, readAngleComponents, type AngleComponent } from './angleComponent';
import type { Evidence } from './candidate';
import { getCertainDirection, HEMISPHERE_WORDS, isLatitudeDirection, listDirectionPairs } from './hemispheres';
import { compilePattern, matchAt, TOKEN_END, WORD_END } from './patterns';

export type AnglePair = { first: AngleComponent; second: AngleComponent; separator: string };

const CONJUNCTION = /(?:AND|BY|ET|UND|(?<=[A-Z] )Y)/.source;
const SEPARATOR = compilePattern(/(?:["']|(?<=\([NSEW])\))?\s?(?:[,;/|&]\s?)?/, `(?:${CONJUNCTION}\\s)?`, /["']?/);
/** After a hemisphere or before one, a hyphen is not a sign. */
const DASH_SEPARATOR = compilePattern(/ ?- ?(?=[A-Z])|(?<=[A-Z])-|(?<=[A-Z]) - /);
/** More of a number or another mark after the pair means that its second angle was not read whole. */
const PAIR_END = compilePattern(TOKEN_END, /(?![%°]|['"][A-Z]|\.[A-Z]\d)/);
const FURTHER_FIELD = compilePattern(/ ?\S{0,2}\d/);
const SENTENCE_END = compilePattern(/ ?(?:$|[\n,;.)])/);

/** These two only rule out most text early: a word after the first number must be a unit, hemisphere or label. */
const WORD_IN_PAIR = `(?:[DOM]|DEG|GRAD|${CONJUNCTION}|${AXIS_WORD}|(?:${HEMISPHERE_WORDS})${WORD_END})`;
const TWO_NUMBERS = compilePattern(
  /\D{0,24}\d+(?:\.\d+|(?!\.\d))(?!\d)[^0-9A-Z]{0,8}/,
  `(?:\\d|(?=${WORD_IN_PAIR})\\D{1,40}\\d)`,
);
const UNDIRECTED_LONG_NUMBER = compilePattern(/\d{4,8}(?![\d.,]{0,9} ?[NS])/);

/** Radio channels from 30 MHz upwards are multiples of 1.25 kHz. */
const LOWEST_FREQUENCY_MHZ = 30;
const CHANNEL_STEPS_PER_MHZ = 800;

function countHemispheres({ first, second }: AnglePair): number {
  return Number(first.hemisphere !== undefined) + Number(second.hemisphere !== undefined);
}

function hasSign({ first, second }: AnglePair): boolean {
  return first.sign !== 'none' || second.sign !== 'none';
}

/** "40°N 74°30'W" may omit a field, but "3 52.4976N 4.5781E" starts with another number. */
function areFieldCountsCompatible({ first, second }: AnglePair, text: string): boolean {
  if (first.angle.fields.length === second.angle.fields.length) return true;
  const [shorter, longer] = [first.angle, second.angle].sort((a, b) => a.fields.length - b.fields.length);
  if (longer.style === 'compact' || (longer.style !== 'marks' && shorter.decimalCount > 0)) return false;
  if (second.suffixStart !== undefined) return true;
  if (longer === first.angle) return matchAt(FURTHER_FIELD, text, second.end) === null;
  return second.angle.isClosed || matchAt(SENTENCE_END, text, second.end) !== null;
}

function isDistinctive({ style, decimalCount, fields }: Angle): boolean {
  return style === 'marks' || decimalCount >= 2 || fields.length > 1;
}

function areHemispheresCompatible({ first, second }: AnglePair): boolean {
  const firstDirection = first.hemisphere && getCertainDirection(first.hemisphere);
  const secondDirection = second.hemisphere && getCertainDirection(second.hemisphere);
  // One hemisphere counts only on its usual axis; otherwise it is the next or the previous word.
  if (!second.hemisphere) return Boolean(firstDirection && isLatitudeDirection(firstDirection));
  if (!first.hemisphere) return Boolean(secondDirection && !isLatitudeDirection(secondDirection));

  if (firstDirection && secondDirection) return true;
  // Single letters of other languages are also look-alikes of digits, so they need two angles of the same kind.
  const isAlike = first.angle.fields.length === second.angle.fields.length && first.angle.style === second.angle.style;
  const isShortWord =
    Math.max(first.hemisphere.length, second.hemisphere.length) === 1 && /[A-Z]/.test(first.hemisphere);
  if (isShortWord && !(isAlike && isDistinctive(first.angle))) return false;
  return listDirectionPairs(first.hemisphere, second.hemisphere).length > 0;
}

/** Without a hemisphere or a label, only the likeness of the two angles tells where the first one ends. */
function areAnglesAlike(pair: AnglePair, text: string): boolean {
  const { first, second, separator } = pair;
  const { style, fields, decimalCount } = first.angle;
  if (style !== second.angle.style) return false;
  if (style === 'marks' && fields.length !== second.angle.fields.length) {
    return separator.includes(',') && areFieldCountsCompatible(pair, text);
  }
  if (style === 'marks') return true;
  if (fields.length !== second.angle.fields.length) return false;
  if (style === 'compact') return first.sign !== 'none' && second.sign !== 'none' && separator === '';
  const hasFractions = decimalCount > 0 && second.angle.decimalCount > 0;
  if (style === 'punctuation') return fields.length === 3 ? hasSign(pair) || hasFractions : hasFractions;
  if (fields.length > 1) return hasFractions || hasSign(pair) || /[,;]/.test(separator);
  // "11.30-12.45" is a range.
  if (separator === '' && first.sign === 'none') return decimalCount >= 3;
  return decimalCount > 0 || second.angle.decimalCount > 0 || /^(?:[,;] ?| )$/.test(separator);
}

function isWellFormed(pair: AnglePair, text: string): boolean {
  const { first, second } = pair;
  if ((first.axis === undefined) !== (second.axis === undefined)) return false;
  if (!matchAt(PAIR_END, text, second.end)) return false;
  const isCompact = first.angle.style === 'compact';
  if (isCompact !== (second.angle.style === 'compact') || (isCompact && first.angle.fields[0].length > 2)) return false;

  const hemisphereCount = countHemispheres(pair);
  if (hemisphereCount > 0 && !areHemispheresCompatible(pair)) return false;
  const isMixed = hemisphereCount === 2 && (first.suffixStart === undefined) !== (second.suffixStart === undefined);
  const isInUsualOrder = /^[NS][EW]$/.test(`${first.hemisphere}${second.hemisphere}`);
  if (isMixed && !(isInUsualOrder && first.angle.fields.length === second.angle.fields.length)) return false;
  if (hemisphereCount === 2 || first.axis !== undefined) return areFieldCountsCompatible(pair, text);
  return areAnglesAlike(pair, text);
}

/** Returns the pair at `start` that uses the most hemispheres and labels, and among those the longest. */
function findBestPair(text: string, start: number): AnglePair | undefined {
  let best: AnglePair | undefined;
  let bestRank = -1;
  for (const first of readAngleComponents(text, start)) {
    if (bestRank >= 2 && first.hemisphere === undefined) break;
    const separator = (matchAt(DASH_SEPARATOR, text, first.end) ?? matchAt(SEPARATOR, text, first.end))![0];
    for (const second of readAngleComponents(text, first.end + separator.length)) {
      const pair = { first, second, separator };
      const rank = countHemispheres(pair) + Number(first.axis !== undefined);
      if (rank > bestRank && isWellFormed(pair, text)) [best, bestRank] = [pair, rank];
    }
  }
  return best;
}

function measureDifference({ first: { angle: first }, second: { angle: second } }: AnglePair): number {
  return (
    10 * Math.abs(first.fields.length - second.fields.length) +
    5 * Number(first.style !== second.style) +
    Math.abs(first.decimalCount - second.decimalCount)
  );
}

export function readAnglePair(text: string, start: number): AnglePair | undefined {
  if (!matchAt(TWO_NUMBERS, text, start) || matchAt(UNDIRECTED_LONG_NUMBER, text, start)) return undefined;
  const pair = findBestPair(text, start);

  if (pair?.first.suffixStart === undefined || measureDifference(pair) === 0) return pair;
  // In "CP 2 N 52.1234 E 4.5678" the N starts the coordinate and does not follow the 2.
  const laterPair = findBestPair(text, pair.first.suffixStart);
  return laterPair && measureDifference(laterPair) < measureDifference(pair) ? undefined : pair;
}

function isRadioFrequency({ fields, decimalCount }: Angle): boolean {
  const stepCount = Number(fields[0]) * CHANNEL_STEPS_PER_MHZ;
  const isOnChannel = Math.abs(stepCount - Math.round(stepCount)) < 1e-6;
  return decimalCount <= 4 && Number(fields[0]) >= LOWEST_FREQUENCY_MHZ && isOnChannel;
}

function judgeDecimalPair(pair: AnglePair): Evidence {
  const { first, second, separator } = pair;
  const fewestDecimals = Math.min(first.angle.decimalCount, second.angle.decimalCount);
  const mostDecimals = Math.max(first.angle.decimalCount, second.angle.decimalCount);
  const hasComma = separator.includes(',');
  const hasMinus = first.sign === 'minus' || second.sign === 'minus';
  if (!hasMinus && first.angle.style !== 'marks' && isRadioFrequency(first.angle) && isRadioFrequency(second.angle)) {
    return hasComma || fewestDecimals === 4 ? 'plausible' : 'weak';
  }
  if (fewestDecimals >= 4 || (fewestDecimals >= 2 && first.angle.style === 'marks')) return 'strong';
  if (hasComma && (fewestDecimals >= 3 || (fewestDecimals >= 1 && mostDecimals >= (hasMinus ? 2 : 5)))) return 'strong';
  return fewestDecimals >= 3 || (hasComma && fewestDecimals >= 1) ? 'plausible' : 'weak';
}

export function judgePair(pair: AnglePair): Evidence {
  const { style, fields, decimalCount } = pair.first.angle;
  if (countHemispheres(pair) === 2 || pair.first.axis !== undefined) {
    const isBareInteger = style === 'spaces' && fields.length === 1 && decimalCount === 0;
    return isBareInteger && pair.second.angle.decimalCount === 0 ? 'plausible' : 'strong';
  }
  if (fields.length === 1) return judgeDecimalPair(pair);
  if (style === 'marks' || (hasSign(pair) && pair.separator.includes(','))) return 'strong';
  return decimalCount > 0 ? 'plausible' : 'weak';
}
