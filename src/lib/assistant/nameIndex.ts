import type { Waypoint } from '../waypoints';
import type { Lexicon } from './lexicon';
import { listWordKeys } from './words';

export type NameIndex = {
  /** Waypoints with this name, apart from case, diacritics, spacing, leading zeros and inflection. */
  findByName: (words: string[]) => Waypoint[];
  /** Waypoints whose names contain these words in a row. */
  findByPart: (words: string[]) => Waypoint[];
};

type Entry = { waypoint: Waypoint; paddedName: string };

const MIN_STEM_LENGTH = 3;

function getStem(word: string, { namePrefixes, nameEndings }: Lexicon): string {
  if (/^\d+$/.test(word)) return word.replace(/^0+(?=\d)/, '');
  const prefix = namePrefixes.find((affix) => word.startsWith(affix) && word.length - affix.length >= MIN_STEM_LENGTH);
  const rest = word.slice(prefix?.length);
  const ending = nameEndings.find((affix) => rest.endsWith(affix) && rest.length - affix.length >= MIN_STEM_LENGTH);
  return rest.slice(0, rest.length - (ending?.length ?? 0));
}

/** Spaces count only between digits: "CP1" is "CP 1", but "1 2" is not "12". */
function getNameKey(stems: string[]): string {
  return stems.join(' ').replace(/(?<!\d) | (?!\d)/g, '');
}

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

export function createNameIndex(waypoints: readonly Waypoint[], lexicon: Lexicon): NameIndex {
  const getStems = (words: string[]): string[] => words.map((word) => getStem(word, lexicon));
  const waypointsByName = new Map<string, Waypoint[]>();
  const entriesByStem = new Map<string, Entry[]>();
  for (const waypoint of waypoints) {
    const stems = getStems(listWordKeys(waypoint.name));
    appendValue(waypointsByName, getNameKey(stems), waypoint);
    const entry = { waypoint, paddedName: ` ${stems.join(' ')} ` };
    for (const stem of new Set(stems)) appendValue(entriesByStem, stem, entry);
  }

  return {
    findByName: (words) => waypointsByName.get(getNameKey(getStems(words))) ?? [],
    findByPart: (words) => {
      const stems = getStems(words);
      const part = ` ${stems.join(' ')} `;
      const entries = entriesByStem.get(stems[0]) ?? [];
      return entries.filter(({ paddedName }) => paddedName.includes(part)).map(({ waypoint }) => waypoint);
    },
  };
}
