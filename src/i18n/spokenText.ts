import type { i18n } from 'i18next';

import type { DisplayBearing } from '../lib/bearing';
import type { UnitSystem } from '../lib/settings';
import { formatDecimal, getDecimalSeparator, toDisplayDistance } from '../lib/units';

export type SpokenText = {
  /** A formatted coordinate, digit by digit. Grid letters are in the NATO alphabet, hemispheres in words. */
  speakGrid: (text: string) => string;
  speakRangeAndBearing: (rangeM: number, bearing: DisplayBearing) => string;
};

const MARK_KEYS = { '.': 'point', '-': 'minus', '−': 'minus', '°': 'degrees', '′': 'minutes', '″': 'seconds' } as const;
const HEMISPHERES = ['N', 'S', 'E', 'W'] as const;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const LIST_SEPARATOR_PATTERN = /\s*[,،、]\s*/;

/** Words replace the digits, because speech engines join neighbouring digits into one number. */
export function createSpokenText(i18n: i18n, unitSystem: UnitSystem): SpokenText {
  const t = i18n.getFixedT(i18n.language, 'guidance');
  const digitWords = t('speech.digits').split(LIST_SEPARATOR_PATTERN);
  const letterWords = t('speech.alphabet').split(LIST_SEPARATOR_PATTERN);

  function speakCharacter(character: string, isAngle: boolean): string {
    if (/\d/.test(character)) return digitWords[Number(character)];
    if (character in MARK_KEYS) return t(`speech.mark.${MARK_KEYS[character as keyof typeof MARK_KEYS]}`);
    const hemisphere = isAngle ? HEMISPHERES.find((letter) => letter === character) : undefined;
    if (hemisphere) return t(`speech.hemisphere.${hemisphere}`);
    return letterWords[LETTERS.indexOf(character.toUpperCase())] ?? character;
  }

  function speakGrid(text: string): string {
    const isAngle = text.includes('°');
    const groups = text.split(' ').map((group) => [...group].map((character) => speakCharacter(character, isAngle)));
    return groups.map((words) => words.join(' ')).join(', ');
  }

  function speakRange(rangeM: number): string {
    const { value, unit } = toDisplayDistance(rangeM, unitSystem);
    const fractionDigits = String(value).split('.')[1]?.length ?? 0;
    const figure = formatDecimal(value, fractionDigits, getDecimalSeparator(i18n.language));
    return t(`speech.length.${unit}`, { count: value, value: figure });
  }

  return {
    speakGrid,
    speakRangeAndBearing: (rangeM, { digits, unit, north }) =>
      t('speech.rangeAndBearing', {
        range: speakRange(rangeM),
        digits: speakGrid(digits),
        unit: t(`speech.angleUnit.${unit}`),
        north: t(`speech.north.${north}`),
      }),
  };
}
