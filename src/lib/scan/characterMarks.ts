import { normalizeCharacter } from '../coordinates/parse/normalizeText';
import { alignCharacters } from './alignment';
import type { CharacterMark } from './types';

/** The characters that the value depends on. */
const SIGNIFICANT = /[0-9A-Za-z.-]/;

function normalizeEach(text: string): string {
  return text.replace(/[^ -`°]/g, (character) => normalizeCharacter(character) || ' ');
}

/** Returns the recognized character behind each character of `text`, ignoring spaces and the comma between angles. */
function alignWithRecognized(text: string, recognizedText: string): string[] {
  const compactRecognized = recognizedText.replace(/,(?=\s)|\s/g, '');
  const compactText = normalizeEach(text.replace(/[, ]/g, ''));
  const { others } = alignCharacters(compactText, compactRecognized, normalizeEach(compactRecognized));
  let compactIndex = 0;
  return text.split('').map((character) => (/[, ]/.test(character) ? character : others[compactIndex++]));
}

/** Marks where `text` differs from what was recognized, from `firstIndex` on. A mark that was only missing is not a repair. */
export function listRepairMarks(text: string, recognizedText: string, firstIndex: number): CharacterMark[] {
  const writtenText = text.slice(firstIndex);
  return alignWithRecognized(writtenText, recognizedText).flatMap((original, offset) => {
    const character = writtenText[offset];
    const isRepaired =
      original === '' ? SIGNIFICANT.test(character) : normalizeEach(original) !== normalizeEach(character);
    return isRepaired ? [{ index: firstIndex + offset, kind: 'repaired' as const, original }] : [];
  });
}

export function listDisputeMarks(text: string, otherTexts: string[]): CharacterMark[] {
  const alignments = otherTexts.map((otherText) => alignCharacters(text, otherText).others);
  const marks: CharacterMark[] = [];
  for (let index = 0; index < text.length && alignments.length > 0; index++) {
    const others = [...new Set(alignments.map((alignment) => alignment[index]))].filter(
      (other) => other !== text[index],
    );
    if (others.length > 0 && SIGNIFICANT.test(text[index])) marks.push({ index, kind: 'disputed', others });
  }
  return marks;
}

export function listCompletionMarks(completedPrefix: string): CharacterMark[] {
  return completedPrefix
    .split('')
    .flatMap((character, index) => (character === ' ' ? [] : [{ index, kind: 'completed' as const }]));
}

/** Keeps the first mark of each index, and orders them. */
export function mergeMarks(marks: CharacterMark[]): CharacterMark[] {
  return marks
    .filter((mark, position) => marks.findIndex(({ index }) => index === mark.index) === position)
    .sort((first, second) => first.index - second.index);
}
