/** `sourceIndices[i]` is the input index of `text[i]`; it is absent when every index is unchanged. */
export type NormalizedText = { text: string; sourceIndices?: number[] };

/** The code of the digit zero in Arabic-Indic, Persian, Devanagari, Bengali and Thai. */
const ZERO_CODES = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

const FULL_WIDTH_FIRST_CODE = 0xff01;
const FULL_WIDTH_LAST_CODE = 0xff5e;
const FULL_WIDTH_OFFSET = 0xfee0;

const VARIANTS: Record<string, string> = {
  '°': 'º˚⁰∘◦ᵒ度도',
  "'": '′’‘‛´`ʹʼ分분',
  '"': '″”“‟„ʺ˝〃秒초',
  '-': '−–—‒‐‑﹣',
  '.': '٫。',
  ',': '،٬、',
  ';': '؛',
  '\n': '\r\v\f\u2028\u2029',
};

const REPLACEMENTS = new Map(
  Object.entries(VARIANTS).flatMap(([standard, variants]) => [...variants].map((variant) => [variant, standard])),
);

/** Direction marks, zero-width characters and the soft hyphen. */
const INVISIBLE = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/;

/** Anything that upper-casing alone does not normalize. */
const IRREGULAR_CHARACTER = /[^ -_a-~°\n]/g;
const MERGEABLE_PAIR = /\s\s|''|["\\]"|Â°/;

/** Two apostrophes, a quotation mark escaped for CSV or JSON, and a degree sign in UTF-8 read as Latin-1. */
const MERGED_MARKS: Record<string, string | undefined> = { "''": '"', '""': '"', '\\"': '"', 'Â°': '°' };

/** Returns the standard form of one UTF-16 unit, or an empty string for an invisible one. */
export function normalizeCharacter(character: string): string {
  const replacement = REPLACEMENTS.get(character);
  if (replacement !== undefined) return replacement;
  const code = character.charCodeAt(0);
  if (code < 0x80) return character === '\t' ? ' ' : character.toUpperCase();
  if (INVISIBLE.test(character)) return '';
  if (/\s/.test(character)) return ' ';
  if (code >= FULL_WIDTH_FIRST_CODE && code <= FULL_WIDTH_LAST_CODE) {
    return normalizeCharacter(String.fromCharCode(code - FULL_WIDTH_OFFSET));
  }
  const zeroCode = ZERO_CODES.find((zero) => code >= zero && code <= zero + 9);
  return zeroCode === undefined ? character.toUpperCase()[0] : String(code - zeroCode);
}

/** Returns the one character that stands for two adjacent ones, if there is one. */
function mergeCharacters(first: string, second: string): string | undefined {
  const mark = MERGED_MARKS[first + second];
  if (mark) return mark;
  if ((first !== ' ' && first !== '\n') || (second !== ' ' && second !== '\n')) return undefined;
  return first === '\n' ? first : second;
}

/** Reduces case, digits, marks and white space to the forms that the readers expect. */
export function normalizeText(source: string): NormalizedText {
  const text = source.replace(IRREGULAR_CHARACTER, normalizeCharacter).toUpperCase();
  if (text.length === source.length && !MERGEABLE_PAIR.test(text)) return { text };

  const characters: string[] = [];
  const sourceIndices: number[] = [];
  for (let index = 0; index < source.length; index++) {
    const character = normalizeCharacter(source[index]);
    const merged = mergeCharacters(characters[characters.length - 1] ?? '', character);
    if (merged !== undefined) {
      characters[characters.length - 1] = merged;
    } else if (character !== '') {
      characters.push(character);
      sourceIndices.push(index);
    }
  }
  sourceIndices.push(source.length);
  return { text: characters.join(''), sourceIndices };
}
