import { readNumber } from '../fields';
import type { GetCell } from './readRowPosition';

const TOTAL_WORD = /tota|sum|gesamt|razem|toplam|итог|всего|разом|всього|مجموع|合計|合计|総計|합계/i;
/** A spreadsheet saves a sum as it displays it, which may be rounded. */
const TOLERANCE_DEG = 0.01;

/**
 * Returns a function to call for each row in order. It tells whether the row is labelled as a total and its latitude is
 * the sum of those above. Near the equator such a sum is a valid position, and "Total" alone may be a fuel station.
 */
export function createTotalRowDetector(): (getCell: GetCell, firstCell: string) => boolean {
  let latitudeSum = 0;
  let latitudeCount = 0;
  return (getCell, firstCell) => {
    const latitude = readNumber(getCell('latitude'));
    if (latitude === null) return false;
    const isSum = latitudeCount > 1 && Math.abs(latitude - latitudeSum) < TOLERANCE_DEG;
    if (isSum && TOTAL_WORD.test(`${firstCell} ${getCell('name')}`)) return true;
    latitudeSum += latitude;
    latitudeCount++;
    return false;
  };
}
