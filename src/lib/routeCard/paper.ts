/** In PostScript points. */
export type PaperSize = { width: number; height: number };

export const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } } as const;

/** The regions that use Letter, from the Unicode CLDR. */
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

/** `languageTag` is a BCP 47 tag, such as "en-US". */
export function getPaperSize(languageTag = ''): PaperSize {
  const usesLetter = languageTag.split('-').some((subtag) => LETTER_REGIONS.includes(subtag));
  return usesLetter ? PAPER_SIZES.letter : PAPER_SIZES.a4;
}
