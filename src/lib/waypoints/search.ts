const COMBINING_DIACRITICS = /[\u0300-\u036f\u064b-\u065f]/g;
const LETTERS_WITHOUT_DECOMPOSITION: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', ı: 'i' };

/** Lower-cases `text` and removes its diacritics. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_DIACRITICS, '')
    .toLowerCase()
    .replace(/[ßæœøłı]/g, (letter) => LETTERS_WITHOUT_DECOMPOSITION[letter]);
}

/**
 * Returns a function that finds the items whose text contains every word of a query, in their original order.
 * Case, diacritics and the spaces in the text are ignored, so "cp1" finds "CP 1".
 */
export function createSearch<Item>(items: readonly Item[], getText: (item: Item) => string): (query: string) => Item[] {
  const keys = items.map((item) => foldText(getText(item)).replace(/\s/g, ''));
  return (query) => {
    const words = foldText(query).split(/\s+/);
    return items.filter((_, index) => words.every((word) => keys[index].includes(word)));
  };
}
