import { hasAmbiguousSeparator, parseDecimal } from '../units';
import { hasConcept, type Figure, type Token } from './tokens';

/** `endIndex` is the index of the first token after the number. */
type NumberMatch = { digits: string; endIndex: number };

const FIGURE = /^\.?\d/;
const SIMPLE_FRACTION = /^([1-7])[/⁄]([248])$/;
/** Fewer may be the end of a name and a distance, as in "CP 1 5 km". */
const MIN_SEPARATE_DIGIT_COUNT = 3;

function parseFigure(text: string, decimalSeparator: string): number | null {
  const fraction = SIMPLE_FRACTION.exec(text);
  if (fraction) return Number(fraction[1]) / Number(fraction[2]);
  const isGrouped = hasAmbiguousSeparator(text) && !text.includes(decimalSeparator);
  return parseDecimal(isGrouped ? text.replace(/[.,]/, '') : text);
}

function isFraction(value: number | null | undefined): value is number {
  return typeof value === 'number' && value > 0 && value < 1;
}

function isNumberWord(token: Token): boolean {
  return token.numeral !== undefined || token.multiplier !== undefined;
}

/** Whether `addend` fits into the trailing zeros of `value`: 5 after 20, but not after 25. */
function canAppend(value: number, addend: number): boolean {
  return addend > 0 && (isFraction(addend) ? Number.isInteger(value) : value % 10 ** String(addend).length === 0);
}

function sumNumerals(tokens: Token[]): number | null {
  let sum = 0;
  for (let index = 0; index < tokens.length; index++) {
    let value = tokens[index].numeral ?? tokens[index].figure?.value;
    if (value === undefined && index > 0) continue;
    if (value === undefined || value === null) return null;
    // German and Arabic put the units first: "five and twenty".
    const tens = hasConcept(tokens[index + 1], 'and') ? (tokens[index + 2]?.numeral ?? 0) : 0;
    const isUnitFirst = value < 10 && tens >= 20 && tens < 100;
    if (isUnitFirst) value += tens;
    if (index > 0 && (sum === 0 || !canAppend(sum, value))) return null;
    sum += value;
    if (isUnitFirst) index += 2;
  }
  return sum;
}

/** Returns the value of tokens that form exactly one cardinal number, or null. */
function evaluateCardinal(tokens: Token[]): number | null {
  const multiplier = Math.max(0, ...tokens.map((token) => token.multiplier ?? 0));
  if (multiplier === 0) return sumNumerals(tokens);
  const index = tokens.findIndex((token) => token.multiplier === multiplier);
  const rest = tokens.slice(hasConcept(tokens[index + 1], 'and') ? index + 2 : index + 1);
  const factor = index === 0 ? 1 : evaluateCardinal(tokens.slice(0, index));
  const addend = rest.length === 0 ? 0 : evaluateCardinal(rest);
  if (!factor || addend === null || factor >= multiplier || addend >= multiplier) return null;
  // "Two thousand and a half" can mean 2,500.
  if (rest.length > 0 && addend < 1) return null;
  return factor * multiplier + addend;
}

/** Figures join words only around a multiplier or before a fraction: "2 hundred", "1 and a half". */
function continuesCardinal(token: Token | undefined, previous: Token, first: Token): boolean {
  if (!token || token.isAfterPause) return false;
  if (token.figure && /[/⁄]/.test(token.key)) return true;
  if (token.figure) return previous.multiplier !== undefined && previous.end === token.start;
  if (token.multiplier !== undefined || hasConcept(token, 'and')) return true;
  return token.numeral !== undefined && (!first.figure || isFraction(token.numeral));
}

function matchCardinal(tokens: Token[], index: number): NumberMatch | undefined {
  const first = tokens[index];
  if (first?.repeatCount && tokens[index + 1]?.numeral !== undefined) {
    return { digits: String(tokens[index + 1].numeral).repeat(first.repeatCount), endIndex: index + 2 };
  }
  if (!first || !(first.figure || isNumberWord(first))) return undefined;
  let endIndex = index + 1;
  while (continuesCardinal(tokens[endIndex], tokens[endIndex - 1], first)) endIndex++;
  for (; endIndex > index; endIndex--) {
    if (first.figure && endIndex === index + 1) return { digits: first.key, endIndex };
    const value = hasConcept(tokens[endIndex - 1], 'and') ? null : evaluateCardinal(tokens.slice(index, endIndex));
    if (value !== null) return { digits: String(value), endIndex };
  }
  return undefined;
}

function matchSeparateDigits(tokens: Token[], index: number): NumberMatch | undefined {
  let endIndex = index;
  while (/^\d$/.test(tokens[endIndex]?.key ?? '') && (endIndex === index || !tokens[endIndex].isAfterPause)) endIndex++;
  if (endIndex - index < MIN_SEPARATE_DIGIT_COUNT) return undefined;
  const digits = tokens.slice(index, endIndex).map(({ key }) => key);
  return { digits: digits.join(''), endIndex };
}

/** Joins groups that are spoken in a row: "zero four five", "two seventy". "Two three hundred" stays two numbers. */
function matchDigitGroups(tokens: Token[], index: number): NumberMatch | undefined {
  const first = matchSeparateDigits(tokens, index) ?? matchCardinal(tokens, index);
  if (!first || tokens[index].figure || first.digits.includes('.')) return first;
  let { digits, endIndex } = first;
  for (;;) {
    const next = tokens[endIndex];
    const canJoin = next && !next.isAfterPause && !next.figure && next.multiplier === undefined;
    const group = canJoin ? matchCardinal(tokens, endIndex) : undefined;
    if (!group || group.digits.includes('.')) break;
    const isShort =
      (first.digits.length <= 2 && group.digits.length <= 2) || next.repeatCount || tokens[index].repeatCount;
    // "Zero eight hundred" is 0800.
    if (!isShort && digits !== '0' && group.digits.length !== first.digits.length) break;
    digits += group.digits;
    endIndex = group.endIndex;
  }
  return { digits, endIndex };
}

function matchNumber(tokens: Token[], index: number): NumberMatch | undefined {
  const whole = matchDigitGroups(tokens, index);
  if (!whole || !hasConcept(tokens[whole.endIndex], 'decimalPoint')) return whole;
  const decimals = matchDigitGroups(tokens, whole.endIndex + 1);
  if (!decimals || tokens.slice(whole.endIndex, decimals.endIndex).some((token) => token.multiplier)) return whole;
  return { digits: `${whole.digits}.${decimals.digits}`, endIndex: decimals.endIndex };
}

/** Replaces the tokens of each number, in figures or in words, with one token that has a `figure`. */
export function mergeNumbers(plainTokens: Token[], decimalSeparator: string): Token[] {
  const tokens = plainTokens.map((token) =>
    FIGURE.test(token.key) && !token.isQuoted && !token.isTerm
      ? { ...token, figure: { digits: token.key, value: parseFigure(token.key, decimalSeparator) } }
      : token,
  );
  const merged: Token[] = [];
  for (let index = 0; index < tokens.length;) {
    const token = tokens[index];
    const match = matchNumber(tokens, index);
    const endIndex = match?.endIndex ?? index + 1;
    const figure: Figure | undefined = match && { digits: match.digits, value: parseDecimal(match.digits) };
    if (endIndex === index + 1) {
      merged.push({ ...token, figure: token.figure ?? figure });
    } else {
      const parts = tokens.slice(index, endIndex);
      const key = parts.map((part) => part.key).join(' ');
      const { start, isAfterPause } = token;
      merged.push({ key, start, end: tokens[endIndex - 1].end, isAfterPause, isTerm: true, figure });
    }
    index = endIndex;
  }
  return merged;
}
