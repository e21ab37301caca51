import { WGS84_DATUM } from '../geodesy/builtInDatums';
import type { GridSystem } from '../geodesy/convergence';
import { BRITISH_NATIONAL_GRID } from '../geodesy/localGridPresets';
import type { Datum, Position } from '../geodesy/types';
import { canFormatPosition } from './formatPosition';
import { getLettering } from './mgrsLettering';
import type { FormatOptions, PositionFormat } from './types';

const FIXED_DATUM_FORMATS: readonly PositionFormat[] = ['georef', 'maidenhead', 'bng', 'local'];

/** Whether the format defines its own datum and ignores `FormatOptions.datum`. */
export function hasFixedDatum(format: PositionFormat): boolean {
  return FIXED_DATUM_FORMATS.includes(format);
}

/** Returns the datum that text in this format is on. */
export function getFormatDatum({ format, datum, localGrid }: Omit<FormatOptions, 'precisionDigits'>): Datum {
  if (format === 'bng') return BRITISH_NATIONAL_GRID.datum;
  if (format === 'local' && localGrid) return localGrid.datum;
  return hasFixedDatum(format) ? WGS84_DATUM : (datum ?? WGS84_DATUM);
}

/** Whether the text uses the AL row letters, which the user must be told. */
export function usesOldLettering({ format, datum = WGS84_DATUM }: Omit<FormatOptions, 'precisionDigits'>): boolean {
  return format === 'mgrs' && getLettering(format, datum) === 'AL';
}

/** Returns `options` itself where its format covers `position`, and otherwise MGRS on WGS 84. */
export function resolveFormatOptions(position: Position, options: FormatOptions): FormatOptions {
  if (canFormatPosition(position, options)) return options;
  return { format: 'mgrs', precisionDigits: options.precisionDigits, datum: WGS84_DATUM };
}

/** Returns the grid that defines grid north at `position`, for `computeConvergenceDeg`. */
export function getGridSystem(position: Position, options: FormatOptions): GridSystem {
  const resolvedOptions = resolveFormatOptions(position, options);
  if (resolvedOptions.format === 'bng') return { localGrid: BRITISH_NATIONAL_GRID };
  if (resolvedOptions.format === 'local') return { localGrid: resolvedOptions.localGrid };
  return { datum: getFormatDatum(resolvedOptions) };
}
