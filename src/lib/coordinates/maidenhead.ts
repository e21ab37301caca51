// The Maidenhead locator (IARU), on WGS 84. Each pair of characters divides a cell in longitude, then in latitude.
import type { Position } from '../geodesy/types';
import { computeGraticuleCellCentre, getGraticuleCell, type Graticule } from './graticuleCell';
import type { DecodeResult } from './types';

const FIELDS = 'ABCDEFGHIJKLMNOPQR';
const SQUARES = '0123456789';
const SUBSQUARES = 'abcdefghijklmnopqrstuvwx';
const PAIR_ALPHABETS = [FIELDS, SQUARES, SUBSQUARES, SQUARES, SUBSQUARES];
const LOCATOR_PATTERN = /^[A-R]{2}(\d\d([A-X]{2}(\d\d([A-X]{2})?)?)?)?$/i;

function getGraticule(alphabets: string[]): Graticule {
  const cellCount = alphabets.reduce((count, alphabet) => count * alphabet.length, 1);
  return { columnCount: cellCount, rowCount: cellCount };
}

/** `pairCount` is from 1 to 5. */
export function encodeMaidenhead(position: Position, pairCount: number): string {
  const alphabets = PAIR_ALPHABETS.slice(0, pairCount);
  let { column, row } = getGraticuleCell(position, getGraticule(alphabets));
  let locator = '';
  for (const alphabet of alphabets.reverse()) {
    locator = alphabet[column % alphabet.length] + alphabet[row % alphabet.length] + locator;
    column = Math.floor(column / alphabet.length);
    row = Math.floor(row / alphabet.length);
  }
  return locator;
}

/** `locator` has no spaces and may be in any case. */
export function decodeMaidenhead(locator: string): DecodeResult {
  if (!LOCATOR_PATTERN.test(locator)) return { refusal: { code: 'invalidLocator', values: { text: locator } } };

  const characters = locator.slice(0, 2).toUpperCase() + locator.slice(2).toLowerCase();
  const alphabets = PAIR_ALPHABETS.slice(0, locator.length / 2);
  const cell = alphabets.reduce(
    ({ column, row }, alphabet, pairIndex) => ({
      column: column * alphabet.length + alphabet.indexOf(characters[2 * pairIndex]),
      row: row * alphabet.length + alphabet.indexOf(characters[2 * pairIndex + 1]),
    }),
    { column: 0, row: 0 },
  );
  return { position: computeGraticuleCellCentre(cell, getGraticule(alphabets)) };
}
