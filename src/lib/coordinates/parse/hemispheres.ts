// The words and letters for north, south, east and west. One letter can differ by language: O is "Ost" or "ouest".
import { joinWords } from './patterns';

export type Direction = 'N' | 'S' | 'E' | 'W';

const DIRECTIONS: Direction[] = ['N', 'S', 'E', 'W'];

/** Normalized spellings of north, south, east and west, separated by "|". The first language that fits is the default. */
const LANGUAGES: Record<string, [north: string, south: string, east: string, west: string]> = {
  english: ['N|NORTH|NORTH LATITUDE', 'S|SOUTH|SOUTH LATITUDE', 'E|EAST|EAST LONGITUDE', 'W|WEST|WEST LONGITUDE'],
  german: ['N|NORD|NÖRDLICH', 'S|SÜD|SUED|SÜDLICH', 'O|OST|ÖSTLICH', 'W|WEST|WESTLICH'],
  germanPhrases: [
    'N. BR.|NÖRDLICHER BREITE',
    'S. BR.|SÜDLICHER BREITE',
    'Ö. L.|ÖSTLICHER LÄNGE',
    'W. L.|WESTLICHER LÄNGE',
  ],
  frenchPhrases: ['DE LATITUDE NORD', 'DE LATITUDE SUD', 'DE LONGITUDE EST', 'DE LONGITUDE OUEST'],
  spanishPhrases: [
    'LATITUD NORTE|DE LATITUD NORTE',
    'LATITUD SUR|DE LATITUD SUR',
    'LONGITUD ESTE|DE LONGITUD ESTE',
    'LONGITUD OESTE|DE LONGITUD OESTE',
  ],
  dutch: ['N|NB|NOORD', 'Z|ZB|ZUID', 'O|OL|OOST', 'W|WL|WEST'],
  frenchItalian: ['N|NORD', 'S|SUD', 'E|EST', 'O|W|OUEST|OVEST'],
  spanishPortuguese: ['N|NORTE', 'S|SUR|SUL', 'E|L|ESTE|LESTE', 'O|W|OESTE'],
  scandinavian: ['N|NORD|NORR', 'S|SYD|SØR', 'E|O|Ø|Ö|ØST|ÖST', 'V|VEST|VÄST'],
  czech: ['S|S. Š.', 'J|J. Š.', 'V|V. D.', 'Z|Z. D.'],
  turkish: ['K|KUZEY', 'G|GÜNEY', 'D|DOĞU', 'B|BATI'],
  indonesian: ['LU', 'LS', 'BT', 'BB'],
  russian: ['С|С. Ш.|С. Ш|СЕВЕР', 'Ю|Ю. Ш.|Ю. Ш|ЮГ', 'В|В. Д.|В. Д|ВОСТОК', 'З|З. Д.|З. Д|ЗАПАД'],
  ukrainian: ['ПН|ПН. Ш.|ПН. Ш', 'ПД|ПД. Ш.|ПД. Ш', 'СХ|СХ. Д.|СХ. Д', 'ЗХ|ЗХ. Д.|ЗХ. Д'],
  greek: ['Β', 'Ν', 'Α', 'Δ'],
  arabic: ['شمال|شمالا|شمالاً|شمالی', 'جنوب|جنوبا|جنوباً|جنوبی', 'شرق|شرقا|شرقاً|شرقی', 'غرب|غربا|غرباً|غربی'],
  hindi: ['उत्तर', 'दक्षिण', 'पूर्व', 'पश्चिम'],
  chineseJapanese: ['北|北緯|北纬', '南|南緯|南纬', '東|东|東経|東經|东经', '西|西経|西經|西经'],
  korean: ['북위', '남위', '동경', '서경'],
};

const MINIMUM_WORD_LENGTH = 3;

function getWordKey(word: string): string {
  return word.replace(/[ .]/g, '');
}

const DICTIONARIES = Object.values(LANGUAGES).map(
  (spellings) =>
    new Map(spellings.flatMap((words, index) => words.split('|').map((word) => [getWordKey(word), DIRECTIONS[index]]))),
);

export const HEMISPHERE_WORDS = joinWords(
  Object.values(LANGUAGES).flatMap((spellings) => spellings.join('|').split('|')),
);

export function isLatitudeDirection(direction: Direction): boolean {
  return direction === 'N' || direction === 'S';
}

/** Returns the meaning of an English word or letter, or of another language's whole word for south or west. */
export function getCertainDirection(word: string): Direction | undefined {
  const key = getWordKey(word);
  const englishDirection = DICTIONARIES[0].get(key);
  if (englishDirection || key.length < MINIMUM_WORD_LENGTH) return englishDirection;
  // North and east are the default, and "EST" is also a time zone.
  return DICTIONARIES.map((dictionary) => dictionary.get(key)).find(
    (direction) => direction === 'S' || direction === 'W',
  );
}

/** Returns each distinct meaning of the two words in a language that has both, and in which they name both axes. */
export function listDirectionPairs(firstWord: string, secondWord: string): [Direction, Direction][] {
  const firstKey = getWordKey(firstWord);
  const secondKey = getWordKey(secondWord);
  const pairs: [Direction, Direction][] = [];
  for (const dictionary of DICTIONARIES) {
    const first = dictionary.get(firstKey);
    const second = dictionary.get(secondKey);
    if (!first || !second || isLatitudeDirection(first) === isLatitudeDirection(second)) continue;
    if (!pairs.some((pair) => pair[0] === first && pair[1] === second)) pairs.push([first, second]);
  }
  return pairs;
}
