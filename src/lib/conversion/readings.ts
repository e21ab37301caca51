import {
  hasFixedDatum,
  type CoordinateReading,
  type DatumName,
  type ParseResult,
  type PositionFormat,
  type PrecisionDigits,
} from '../coordinates';
import type { Datum } from '../geodesy';

const SQUARE_FORMATS: readonly PositionFormat[] = ['mgrs', 'usng', 'bng', 'georef', 'maidenhead'];

export type ReadingSelection = {
  /** Every reading of every coordinate, in text order. */
  readings: CoordinateReading[];
  /** Undefined until the text has exactly one meaning or the user has chosen one. */
  reading: CoordinateReading | undefined;
  /** A datum that the text names and that is not the input datum. There is no `reading` while it is set. */
  conflictingDatumName: DatumName | undefined;
};

type SelectionOptions = {
  datum: Datum;
  /** The `text` of the reading that the user chose. */
  chosenText?: string;
  /** Starts on the first of several coordinates, unless that one is ambiguous. */
  selectsFirstCoordinate?: boolean;
};

export function selectReading({ matches, datumName }: ParseResult, options: SelectionOptions): ReadingSelection {
  const { datum, chosenText, selectsFirstCoordinate = false } = options;
  const readings = matches.flatMap((match): CoordinateReading[] => [match, ...match.alternatives]);

  const dependsOnDatum = readings.some(({ format }) => !hasFixedDatum(format));
  // A custom datum can be a transformation of any named datum, so only the built-in ones are compared.
  if (datumName && dependsOnDatum && datum.isBuiltIn && datumName !== datum.name) {
    return { readings, reading: undefined, conflictingDatumName: datumName };
  }

  const isFirstCertain = matches[0]?.alternatives.length === 0 && (matches.length === 1 || selectsFirstCoordinate);
  const reading = readings.find(({ text }) => text === chosenText) ?? (isFirstCertain ? readings[0] : undefined);
  return { readings, reading, conflictingDatumName: undefined };
}

/** The precision to keep with a position: that of a reference to a square, and 1 m for a point such as "51.5, -0.12". */
export function getStoredPrecision({
  format,
  precisionDigits,
}: Pick<CoordinateReading, 'format' | 'precisionDigits'>): PrecisionDigits {
  return SQUARE_FORMATS.includes(format) ? precisionDigits : 5;
}
