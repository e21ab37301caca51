import {
  getFormatDatum,
  hasFixedDatum,
  isLinkReading,
  type CoordinateReading,
  type DatumName,
  type ParseResult,
  type PositionFormat,
  type PrecisionDigits,
} from '../coordinates';
import { WGS84_DATUM, type Datum } from '../geodesy';

const SQUARE_FORMATS: readonly PositionFormat[] = ['mgrs', 'usng', 'bng', 'georef', 'maidenhead'];

export type ReadingSelection = {
  /** Every reading of every coordinate, in text order. */
  readings: CoordinateReading[];
  /** Undefined until the text has exactly one meaning or the user has chosen one. */
  reading: CoordinateReading | undefined;
  /** A datum that the text names and that is not the input datum. There is no `reading` while it is set. */
  conflictingDatumName: string | undefined;
};

type SelectionOptions = {
  datum: Datum;
  /** The datum that the text names with its region, or the custom datum that it names. */
  namedDatum?: Datum;
  /** The `text` of the reading that the user chose. */
  chosenText?: string;
  /** Starts on the first of several coordinates, unless that one is ambiguous. */
  selectsFirstCoordinate?: boolean;
};

/** Returns the datum that the text of `reading` is on, which for some formats and for map links is not the input datum. */
export function getReadingDatum(reading: CoordinateReading, inputDatum: Datum): Datum {
  return isLinkReading(reading) ? WGS84_DATUM : getFormatDatum({ ...reading, datum: inputDatum });
}

function getConflictingDatumName(
  datumName: DatumName | undefined,
  { datum, namedDatum }: SelectionOptions,
): string | undefined {
  if (namedDatum === datum) return undefined;
  if (namedDatum && (datum.isBuiltIn || !namedDatum.isBuiltIn)) return namedDatum.name;
  // A custom datum can be another transformation of any named datum except WGS 84.
  const isComparable = datum.isBuiltIn || datumName === WGS84_DATUM.name;
  return isComparable && datumName !== datum.name ? datumName : undefined;
}

export function selectReading({ matches, datumName }: ParseResult, options: SelectionOptions): ReadingSelection {
  const { chosenText, selectsFirstCoordinate = false } = options;
  const readings = matches.flatMap((match): CoordinateReading[] => [match, ...match.alternatives]);

  const dependsOnDatum = readings.some((reading) => !hasFixedDatum(reading.format) && !isLinkReading(reading));
  const conflictingDatumName = dependsOnDatum ? getConflictingDatumName(datumName, options) : undefined;
  if (conflictingDatumName) return { readings, reading: undefined, conflictingDatumName };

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
