import {
  getFormatDatum,
  hasFixedDatum,
  parseCoordinates,
  type CoordinateReading,
  type DatumName,
  type ParseResult,
  type PositionFormat,
  type PrecisionDigits,
} from '../coordinates';
import { computeDistanceM, WGS84_DATUM, type Datum } from '../geodesy';

const SQUARE_FORMATS: readonly PositionFormat[] = ['mgrs', 'usng', 'bng', 'georef', 'maidenhead'];

const SAME_POSITION_TOLERANCE_M = 0.5;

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

/** Returns the datum that the text of `reading` is on, which for some formats and for map links is not the input datum. */
export function getReadingDatum(reading: CoordinateReading, inputDatum: Datum): Datum {
  const { format, text, position } = reading;
  if (hasFixedDatum(format) || inputDatum === WGS84_DATUM) return getFormatDatum(reading);
  // A map link is read on WGS 84, so its text names another position on the input datum.
  const reparsed = parseCoordinates(text, { format, datum: inputDatum }).matches.at(0);
  return reparsed && computeDistanceM(reparsed.position, position) < SAME_POSITION_TOLERANCE_M
    ? inputDatum
    : WGS84_DATUM;
}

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
