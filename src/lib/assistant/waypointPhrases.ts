import type { Waypoint } from '../waypoints';
import { getSourceText, type Phrase, type Sentence } from './phrase';
import type { Token } from './tokens';
import { listWordKeys } from './words';

const MAX_NAME_TOKEN_COUNT = 24;

/** Returns the words of a name as written, with spoken numbers as digits, and with spoken letters too. */
function listSpellings(tokens: Token[], writtenWords: string[]): string[][] {
  if (!tokens.some((token) => token.isTerm && (token.figure ?? token.spelling))) return [writtenWords];
  const spellTokens = (spell: (token: Token) => string | undefined): string[] =>
    tokens.flatMap((token) => (spell(token) ?? token.key).split(' '));
  return [
    writtenWords,
    spellTokens((token) => token.figure?.digits),
    spellTokens((token) => token.figure?.digits ?? token.spelling),
  ];
}

/** Part of a name has to be more than command words, and a number after it would belong to another name. */
function canBePartialName(tokens: Token[], next: Token | undefined): boolean {
  const isDistinctive = tokens.some(({ isTerm, figure, spelling, concepts }) =>
    isTerm ? spelling !== undefined && !concepts?.length : !figure,
  );
  return isDistinctive && tokens[tokens.length - 1].end - tokens[0].start > 1 && (!next?.figure || next.isAfterPause);
}

/** In "100 m North Gate", "north" belongs to the name and gives no direction from "Gate". */
function isInsideWholeName(sentence: Sentence, startIndex: number, endIndex: number): boolean {
  const { tokens, nameIndex } = sentence;
  const isWholeName = (firstIndex: number, lastEndIndex: number): boolean =>
    nameIndex.findByName(listWordKeys(getSourceText(sentence, firstIndex, lastEndIndex))).length > 0;
  return (
    (tokens[startIndex - 1]?.compassPoint !== undefined && isWholeName(startIndex - 1, endIndex)) ||
    (tokens[endIndex]?.compassPoint !== undefined && isWholeName(startIndex, endIndex + 1))
  );
}

/** Returns a phrase for each run of tokens from `startIndex` that names waypoints. */
export function listWaypointPhrases(sentence: Sentence, startIndex: number): Phrase[] {
  const { tokens, nameIndex } = sentence;
  const phrases: Phrase[] = [];
  const lastEndIndex = Math.min(tokens.length, startIndex + MAX_NAME_TOKEN_COUNT);
  for (let endIndex = startIndex + 1; endIndex <= lastEndIndex; endIndex++) {
    const nameTokens = tokens.slice(startIndex, endIndex);
    const text = getSourceText(sentence, startIndex, endIndex);
    const spellings = listSpellings(nameTokens, listWordKeys(text));
    const findWaypoints = (find: (words: string[]) => Waypoint[]): Waypoint[] => [...new Set(spellings.flatMap(find))];

    let waypoints = findWaypoints(nameIndex.findByName);
    const isPartial = waypoints.length === 0;
    if (isPartial && canBePartialName(nameTokens, tokens[endIndex])) waypoints = findWaypoints(nameIndex.findByPart);
    if (waypoints.length === 0 || (isPartial && isInsideWholeName(sentence, startIndex, endIndex))) continue;
    const candidates = waypoints.map((waypoint) => {
      const { position, precisionDigits } = waypoint;
      return { position, precisionDigits, waypoint };
    });
    phrases.push({ kind: 'mention', mention: { text, candidates }, isPartial, startIndex, endIndex });
  }
  return phrases;
}
