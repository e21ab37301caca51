import type { DatumName } from '../coordinates/parse/types';
import { LOOK_ALIKES } from './lookAlikes';
import type { ExcerptParser } from './pageContext';

/** The abbreviations that are short enough for one look-alike to hide them from the grammar. */
const ABBREVIATIONS: DatumName[] = ['NAD27', 'NAD83', 'ED50', 'OSGB36', 'WGS 84'];

function createTolerantPattern(name: string): RegExp {
  const characterClasses = [...name.replace(/ /g, '')].map(
    (character) => `[${character}${(LOOK_ALIKES[character]?.close ?? '').replace(/[\]\\]/g, '\\$&')}]`,
  );
  const [letters, year] = [characterClasses.slice(0, -2), characterClasses.slice(-2)];
  return new RegExp(
    `(?<![0-9A-Z]|\\b\\d\\d?[A-Z] )${letters.join('')}[ -]?${year.join('')}(?![0-9A-Z]| \\d\\d\\b)`,
    'i',
  );
}

const TOLERANT_PATTERNS = ABBREVIATIONS.map((name) => ({ name, pattern: createTolerantPattern(name) }));

/** Returns the first datum that the page names exactly, or else one that it names with look-alikes. */
export function findPageDatum(rowTexts: string[], parse: ExcerptParser): DatumName | undefined {
  for (const text of rowTexts) {
    const { datumName } = parse(text);
    if (datumName) return datumName;
  }
  const pageText = rowTexts.join('\n');
  return TOLERANT_PATTERNS.find(({ pattern }) => pattern.test(pageText))?.name;
}
