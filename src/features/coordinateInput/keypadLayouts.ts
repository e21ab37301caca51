export const SPACE_KEY = ' ';
export const DELETE_KEY = 'delete';

/** Rows of keys. A key inserts its own text, except DELETE_KEY. */
export type KeypadLayout = readonly (readonly string[])[];

// Six columns is the most that keeps a key 48 points wide on a 320-point screen.
export const COORDINATE_DIGIT_LAYOUT: KeypadLayout = [
  [...'123°NS'],
  [...'456′EW'],
  [...'789″,-'],
  [...'.0', SPACE_KEY, DELETE_KEY],
];

export const COORDINATE_LETTER_LAYOUT: KeypadLayout = [
  [...'ABCDEF'],
  [...'GHIJKL'],
  [...'MNOPQR'],
  [...'STUVWX'],
  [...'YZ', SPACE_KEY, DELETE_KEY],
];

export function createNumberLayout(allowsDecimal: boolean, allowsNegative: boolean): KeypadLayout {
  const marks = [...(allowsNegative ? '-' : ''), ...(allowsDecimal ? '.' : '')];
  return [[...'123'], [...'456'], [...'789'], [...marks, '0', DELETE_KEY]];
}
