import type { DatumName } from './types';

/** The spellings of each datum in normalized text, including the map datum names of GPS receivers. */
const SPELLINGS: [DatumName, RegExp][] = [
  ['WGS 84', /(?:WGS|WORLD GEODETIC SYSTEM)[ _-]?(?:OF )?(?:19)?84/],
  ['NAD27', /(?:NAD|NORTH AMERICAN(?: DATUM)?)[ _-]?(?:OF )?(?:19)?27|1927 NORTH AMERICAN DATUM/],
  ['NAD83', /(?:NAD|NORTH AMERICAN(?: DATUM)?)[ _-]?(?:OF )?(?:19)?83|1983 NORTH AMERICAN DATUM/],
  // "ED 50 12", "34U ED 1950 3456" and "ED50XA" are grid references.
  [
    'ED50',
    /(?:(?<!(?:^|\s)\d\d?[A-Z] (?=ED ?(?:19)?50 ?\d))ED[ _-]?(?:19)?50(?! ?\d\d\b(?![.,°]))|EUROPEAN(?: DATUM)?(?: OF)? (?:19)?50)/,
  ],
  ['OSGB36', /OSGB[ _-]?(?:19)?36|ORD SRVY GB/],
  ['Tokyo', /TOKYO DATUM|DATUM:? TOKYO/],
  ['Pulkovo 1942', /PULKOVO(?:[ _-]?(?:19)?42)?|(?:SK|CK|СК)-42/],
];

const DATUM_NAME = new RegExp(
  `(?<![0-9A-Z])(?:${SPELLINGS.map(([, pattern]) => `(${pattern.source})`).join('|')})(?![0-9A-Z])`,
  'g',
);

/** Rules out most text faster than `DATUM_NAME` does. */
const DATUM_HINT = /WGS|WORLD|NAD|AMERICAN|ED[ _-]?[15]|EUROPEAN|OSGB|SRVY|TOKYO|PULKOVO|-42/;

/** Returns the first datum named in normalized `text`, and the text with every name blanked so that its year is not read as a number. */
export function extractDatumName(text: string): { text: string; datumName?: DatumName } {
  if (!DATUM_HINT.test(text)) return { text };
  let datumName: DatumName | undefined;
  const blankedText = text.replace(DATUM_NAME, (name: string, ...groups: unknown[]) => {
    datumName ??= SPELLINGS[groups.indexOf(name)][0];
    return '~'.repeat(name.length);
  });
  return { text: blankedText, datumName };
}
