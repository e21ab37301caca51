import type { AngleUnit, Language, NorthReference } from '../settings';
import { getDecimalSeparator } from '../units';
import type { DistanceUnit } from './types';
import { loadVocabulary } from './vocabulary';
import type { Concept, Terms } from './vocabulary/types';
import { listWordKeys } from './words';

/** Everything that one term can mean. */
export type Meanings = {
  concepts?: Concept[];
  distanceUnit?: DistanceUnit;
  angleUnit?: AngleUnit;
  north?: NorthReference;
  compassPoint?: string;
  numeral?: number;
  multiplier?: number;
  repeatCount?: number;
  /** The letter or abbreviation that the term spells. */
  spelling?: string;
};

/** A vocabulary prepared for look-up. Terms are folded words joined by spaces; affixes are sorted longest first. */
export type Lexicon = {
  terms: Map<string, Meanings>;
  maxTermWordCount: number;
  isPostpositional: boolean;
  decimalSeparator: string;
  prefixes: string[];
  suffixes: string[];
  namePrefixes: string[];
  nameEndings: string[];
};

const NATO_ALPHABET = `alpha|alfa, bravo, charlie, delta, echo, foxtrot, golf, hotel, india, juliet(|t|te), kilo, lima,
  mike, november, oscar, papa, quebec, romeo, sierra, tango, uniform, victor, whisk(e|)y, x ray|xray, yankee, zulu`;
const UNIT_SYMBOLS = { m: 'm', km: 'km', ft: 'ft', yd: 'yd', mi: 'mi', nmi: 'nm, nmi' };
const INNERMOST_GROUP = /\(([^()]*)\)/;

function expandPattern(pattern: string): string[] {
  const group = INNERMOST_GROUP.exec(pattern);
  if (!group) return pattern.split('|');
  return group[1].split('|').flatMap((choice) => expandPattern(pattern.replace(group[0], choice)));
}

function listTerms(terms: Terms = ''): string[] {
  const keys = terms
    .split(',')
    .flatMap(expandPattern)
    .map((term) => listWordKeys(term).join(' '));
  return [...new Set(keys)].filter((key) => key !== '');
}

function listAffixes(terms?: Terms): string[] {
  return listTerms(terms).sort((first, second) => second.length - first.length);
}

export function createLexicon(language: Language): Lexicon {
  const vocabulary = loadVocabulary(language);
  const terms = new Map<string, Meanings>();

  function addTerms(list: Terms | undefined, { concepts = [], ...meanings }: Meanings): void {
    for (const term of listTerms(list)) {
      const known = terms.get(term);
      terms.set(term, { ...known, ...meanings, concepts: [...(known?.concepts ?? []), ...concepts] });
    }
  }

  function addTable<Key extends string>(
    table: Partial<Record<Key, Terms>> | undefined,
    getMeanings: (key: Key) => Meanings,
  ): void {
    for (const key of Object.keys(table ?? {}) as Key[]) addTerms(table?.[key], getMeanings(key));
  }

  function addSequence(list: Terms | undefined, getMeanings: (index: number) => Meanings): void {
    list?.split(',').forEach((entry, index) => addTerms(entry, getMeanings(index)));
  }

  const spellLetter = (index: number): Meanings => ({ spelling: String.fromCharCode('a'.charCodeAt(0) + index) });
  addSequence(NATO_ALPHABET, spellLetter);
  addSequence(vocabulary.alphabet, spellLetter);
  addTable(vocabulary.abbreviations, (spelling) => ({ spelling }));
  addTable(vocabulary.concepts, (concept) => ({ concepts: [concept] }));
  addTable(UNIT_SYMBOLS, (distanceUnit) => ({ distanceUnit }));
  addTable(vocabulary.distanceUnits, (distanceUnit) => ({ distanceUnit }));
  addTerms('°', { angleUnit: 'deg' });
  addTable(vocabulary.angleUnits, (angleUnit) => ({ angleUnit }));
  addTable(vocabulary.norths, (north) => ({ north }));
  addTable(vocabulary.compassPoints, (compassPoint) => ({ compassPoint }));
  addSequence(vocabulary.smallNumbers, (index) => ({ numeral: index }));
  addSequence(vocabulary.tens, (index) => ({ numeral: (index + 2) * 10 }));
  addSequence(vocabulary.hundreds, (index) => ({ numeral: (index + 1) * 100 }));
  addTable<string>(vocabulary.otherNumbers, (value) => ({ numeral: Number(value) }));
  addTable<string>(vocabulary.multipliers, (value) => ({ multiplier: Number(value) }));
  addTable<string>(vocabulary.repeaters, (count) => ({ repeatCount: Number(count) }));

  return {
    terms,
    maxTermWordCount: Math.max(...[...terms.keys()].map((term) => term.split(' ').length)),
    isPostpositional: vocabulary.isPostpositional ?? false,
    decimalSeparator: getDecimalSeparator(language),
    prefixes: listAffixes(vocabulary.prefixes),
    suffixes: listAffixes(vocabulary.suffixes),
    namePrefixes: listAffixes(vocabulary.namePrefixes),
    nameEndings: listAffixes(vocabulary.nameEndings),
  };
}
