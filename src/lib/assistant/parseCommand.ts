import { listCoordinatePhrases } from './coordinatePhrases';
import { interpretPhrases } from './intents';
import { mergeNumbers } from './numbers';
import { selectPhrases, type Phrase, type Sentence } from './phrase';
import { listPlainPhrases } from './plainPhrases';
import { tokenize } from './tokens';
import type { Interpretation } from './types';
import { listWaypointPhrases } from './waypointPhrases';
import { normalizeCommand } from './words';

export type CommandContext = Omit<Sentence, 'text' | 'tokens'>;

export const MAX_COMMAND_LENGTH = 240;
const MAX_READING_COUNT = 2000;

/** Returns every way to cover the tokens with phrases, or none if there are more than `MAX_READING_COUNT`. */
function listReadings(sentence: Sentence): Phrase[][] {
  const tokenCount = sentence.tokens.length;
  const readingsByIndex: Phrase[][][] = [];
  readingsByIndex[tokenCount] = [[]];
  for (let index = tokenCount - 1; index >= 0; index--) {
    const phrases = [listPlainPhrases, listWaypointPhrases, listCoordinatePhrases].flatMap((listPhrases) =>
      listPhrases(sentence, index),
    );
    readingsByIndex[index] = phrases.flatMap((phrase) =>
      readingsByIndex[phrase.endIndex].map((rest) => [phrase, ...rest]),
    );
    if (readingsByIndex[index].length > MAX_READING_COUNT) return [];
  }
  return readingsByIndex[0];
}

/** Lower is better, compared in order: command words beat names, whole names beat parts, long names beat short ones. */
function getCommandRank(reading: Phrase[]): number[] {
  const mentions = selectPhrases(reading, 'mention');
  const tokenCount = mentions.reduce((sum, { startIndex, endIndex }) => sum + endIndex - startIndex, 0);
  return [mentions.length, mentions.filter(({ isPartial }) => isPartial).length, -tokenCount];
}

/** The refusal of the reading that leaves the least unexplained is the most helpful one. */
function getRefusalRank(reading: Phrase[]): number[] {
  const strayPhrases = selectPhrases(reading, 'unknown', 'number', 'distanceUnit', 'angleUnit', 'north');
  return [strayPhrases.length, ...getCommandRank(reading)];
}

function compareRanks(first: number[], second: number[]): number {
  return first.map((value, index) => value - second[index]).find((difference) => difference !== 0) ?? 0;
}

/** Returns a command only if some reading of `source` accounts for every word. */
export function parseCommand(source: string, context: CommandContext): Interpretation {
  if (source.length > MAX_COMMAND_LENGTH) return { problem: { code: 'tooLong' } };
  const { lexicon } = context;
  const text = normalizeCommand(source);
  const sentence = { ...context, text, tokens: mergeNumbers(tokenize(text, lexicon), lexicon.decimalSeparator) };

  const results = listReadings(sentence).map((reading) => {
    const interpretation = interpretPhrases(sentence, lexicon.isPostpositional ? [...reading].reverse() : reading);
    const rank = 'command' in interpretation ? [0, ...getCommandRank(reading)] : [1, ...getRefusalRank(reading)];
    return { interpretation, rank };
  });
  results.sort((first, second) => compareRanks(first.rank, second.rank));
  return results[0]?.interpretation ?? { problem: { code: 'unclear' } };
}
