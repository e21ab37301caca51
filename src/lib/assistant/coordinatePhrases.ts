import { getStoredPrecision } from '../conversion/readings';
import { parseCoordinates } from '../coordinates';
import { getSourceText, type Phrase, type PhraseContent, type Sentence } from './phrase';
import { hasConcept, type Token } from './tokens';

const MAX_COORDINATE_TOKEN_COUNT = 24;
/** Fewer digits are a coordinate only after a word such as "grid" or in the shape of angles. */
const MIN_UNLABELLED_DIGIT_COUNT = 6;
const ANGLE_SHAPE = /°|\d[.,]\d.+\d[.,]\d/;
/** Degrees, minutes and seconds, twice. */
const MAX_FIGURE_COUNT = 6;
const SQUARE_LETTERS = /^[a-z]{1,3}$/;

function canBeInCoordinate(token: Token): boolean {
  const { isTerm, figure, spelling, compassPoint, angleUnit, key } = token;
  return !isTerm || Boolean(figure ?? spelling ?? compassPoint) || angleUnit === 'deg' || SQUARE_LETTERS.test(key);
}

function canStartCoordinate(sentence: Sentence, index: number): boolean {
  const [token, next] = sentence.tokens.slice(index);
  // "50 m at 4000" would be square AT of zone 50M.
  const isDistance = token.figure && next?.distanceUnit && /[a-z]/.test(getSourceText(sentence, index + 1, index + 2));
  if (isDistance) return false;
  const isCommandWord = token.concepts?.some((concept) => concept !== 'me') && !token.figure;
  return canBeInCoordinate(token) && !isCommandWord;
}

/** Replaces spoken digits, letters, hemispheres and degrees with what the coordinate grammar reads. */
function spellCoordinate({ text, tokens }: Sentence, startIndex: number, endIndex: number): string {
  const parts = tokens.slice(startIndex, endIndex);
  const isAngle = parts.some(({ angleUnit, figure }) => angleUnit === 'deg' || /[.,]/.test(figure?.digits ?? ''));
  const spellToken = (token: Token): string | undefined => {
    if (token.angleUnit === 'deg') return '°';
    if (isAngle && token.compassPoint?.length === 1 && token.key.length > 1) return token.compassPoint;
    return token.isTerm ? (token.figure?.digits ?? token.spelling?.toUpperCase()) : undefined;
  };
  const pieces = parts.map((token, index) => {
    const previous = parts[index - 1];
    const gap = !previous || (previous.spelling && token.spelling) ? '' : text.slice(previous.end, token.start);
    return gap + (spellToken(token) ?? text.slice(token.start, token.end));
  });
  // Speech recognition writes the pause between easting and northing as a comma.
  return pieces.join('').replace(/^(\d{3,5}), (\d{3,5})$/, '$1 $2');
}

function readCoordinate(sentence: Sentence, startIndex: number, endIndex: number): PhraseContent | undefined {
  const spelledText = spellCoordinate(sentence, startIndex, endIndex);
  const isLabelled = hasConcept(sentence.tokens[startIndex - 1], 'position');
  const digitCount = spelledText.replace(/\D/g, '').length;
  if (digitCount < (isLabelled || ANGLE_SHAPE.test(spelledText) ? 2 : MIN_UNLABELLED_DIGIT_COUNT)) return undefined;

  const label = isLabelled && /^\d+( \d+)?$/.test(spelledText) ? 'grid ' : '';
  const coordinateText = label + spelledText;
  const { matches, rejections } = parseCoordinates(coordinateText, sentence.coordinateOptions);
  const found = [...matches, ...rejections].find(
    ({ span }) => span.start <= label.length && span.end === coordinateText.length,
  );
  if (!found) return undefined;
  if ('error' in found) return { kind: 'invalidCoordinate', error: found.error };
  const candidates = [found, ...found.alternatives].map((reading) => ({
    position: reading.position,
    precisionDigits: getStoredPrecision(reading),
    reading,
  }));
  return { kind: 'mention', mention: { text: spelledText, candidates }, isPartial: false };
}

/** Returns a phrase for each run of tokens from `startIndex` that the coordinate grammar reads as a whole. */
export function listCoordinatePhrases(sentence: Sentence, startIndex: number): Phrase[] {
  if (!canStartCoordinate(sentence, startIndex)) return [];
  const phrases: Phrase[] = [];
  const lastEndIndex = Math.min(sentence.tokens.length, startIndex + MAX_COORDINATE_TOKEN_COUNT);
  for (let endIndex = startIndex + 1; endIndex <= lastEndIndex; endIndex++) {
    if (!canBeInCoordinate(sentence.tokens[endIndex - 1])) break;
    if (sentence.tokens.slice(startIndex, endIndex).filter(({ figure }) => figure).length > MAX_FIGURE_COUNT) break;
    const content = readCoordinate(sentence, startIndex, endIndex);
    if (content) phrases.push({ ...content, startIndex, endIndex });
  }
  return phrases;
}
