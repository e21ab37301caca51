import type { Datum, LocalGrid, Position } from '../../geodesy/types';
import type { DecodeRefusal, PositionFormat, PrecisionDigits } from '../types';

/** UTF-16 offsets into the input; `end` is exclusive. */
export type TextSpan = { start: number; end: number };

/** The choice that a reading made where the text allows several. */
export type Interpretation =
  'latitudeBand' | 'hemisphere' | 'longitudeFirst' | 'northingFirst' | 'fiveAsBandS' | 'degreesAndMinutes';

export type CoordinateReading = {
  format: PositionFormat;
  position: Position;
  /**
   * The reading in standard spelling. It parses to `position` on the input datum, without a reference position. For a
   * map link it is a `geo:` URI, which names the same position on every input datum.
   */
  text: string;
  /** The step of the last written digit, as the nearest grid precision. */
  precisionDigits: PrecisionDigits;
  /** The start of `text` that was not written and comes from a nearby position: "18S" or "18S UJ". */
  completedPrefix?: string;
  interpretation?: Interpretation;
  /** The grid of a reading in the `local` format. */
  localGrid?: LocalGrid;
};

/** The most likely reading of one coordinate in the text, with every other reading in `alternatives`. */
export type CoordinateMatch = CoordinateReading & { span: TextSpan; alternatives: CoordinateReading[] };

/** Why text names no position. The values fill the placeholders of the translated message. */
export type ParseError =
  | DecodeRefusal
  | { code: 'noCoordinates'; values: Record<string, never> }
  | { code: 'textTooLong'; values: { maximum: number } }
  | { code: 'otherFormat'; values: { format: PositionFormat } }
  | { code: 'missingDigits'; values: { square: string } }
  | { code: 'needsReferencePosition'; values: Record<string, never> }
  | { code: 'squareNotNearby'; values: { square: string } }
  | { code: 'missingHemisphere'; values: Record<string, never> }
  | { code: 'sameAxisTwice'; values: Record<string, never> }
  | { code: 'linkWithoutCoordinates'; values: Record<string, never> }
  | { code: 'unreadableCharacters'; values: Record<string, never> };

/** Text that has the shape of a coordinate but names no position. */
export type Rejection = { span: TextSpan; error: ParseError };

/** A datum as people name it, without the region that selects its transformation. */
export type DatumName = 'WGS 84' | 'ED50' | 'NAD27' | 'NAD83' | 'OSGB36' | 'Tokyo' | 'Pulkovo 1942';

export type ParseOptions = {
  /** Restricts the result to one notation. `dd`, `ddm` and `dms` accept one another. */
  format?: PositionFormat;
  /** The datum of the written coordinates. Defaults to WGS 84. */
  datum?: Datum;
  /** Completes partial grids and orders ambiguous readings. A distant coordinate is still read. */
  referencePosition?: Position;
  /** The grid of a bare easting and northing; required by the `local` format. */
  localGrid?: LocalGrid;
  /** The text is one part of a larger page, so a match that fills it is not more likely to be a coordinate. */
  isExcerpt?: boolean;
};

export type ParseResult = {
  matches: CoordinateMatch[];
  /** Invalid coordinates, also when the text has valid ones beside them. */
  rejections: Rejection[];
  /** Set when `matches` is empty and the text is not blank. */
  error?: ParseError;
  /** The first datum that the text names. It is only reported: `ParseOptions.datum` decides. */
  datumName?: DatumName;
};
