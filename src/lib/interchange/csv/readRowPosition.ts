import { getStoredPrecision } from '../../conversion/readings';
import {
  parseCoordinates,
  type CoordinateReading,
  type ParseError,
  type PositionFormat,
  type PrecisionDigits,
} from '../../coordinates';
import { decodeUtm } from '../../coordinates/utm';
import { convertFromDatum, WGS84_DATUM, type Datum, type Hemisphere, type Position } from '../../geodesy';
import { hasAmbiguousSeparator } from '../../units/parseDecimal';
import { readNumber, readPosition } from '../fields';
import type { CsvOptions, SkipCause } from '../types';
import type { CsvField, PositionSource } from './columns';

export type RowPosition = { position: Position; precisionDigits: PrecisionDigits };

/** Returns the trimmed cell, or an empty string when the field has no column. */
export type GetCell = (field: CsvField) => string;

type RowReader = (getCell: GetCell, options: CsvOptions, getHeader: GetCell) => RowPosition | SkipCause;

/** An unread sign, direction or digit after a coordinate, as in "5.0036-", would change the position. */
const MEANINGFUL_SUFFIX = /[\p{L}\p{N}\p{Pd}\u2212]/u;

/** The 100 km square of the British grid or of MGRS: "SO" or "30U VC". */
const GRID_SQUARE = /^(?:\d\d? ?[a-z] ?)?[a-z]{2}$/i;
const METRE_DIGIT_COUNT = 5;
/** Well-known text, as Google My Maps and GIS programs write it, with the longitude first. */
const WKT_GEOMETRY = /^(?:MULTI)?(?:POINT|LINESTRING|POLYGON) ?[ZM]* ?\(/i;
const WKT_POINT = /^POINT ?Z? ?\((\S+) (\S+)(?: \S+)?\)$/i;

/** A custom datum can be a transformation of any named datum, so only a built-in one can conflict. */
export function conflictsWithDatum(datumName: string | undefined, datum: Datum = WGS84_DATUM): boolean {
  return datumName !== undefined && datum.isBuiltIn && datumName !== datum.name;
}

function toSkipCause(parseError: ParseError | undefined, text: string): SkipCause {
  if (parseError?.code === 'needsReferencePosition') return { reason: 'incompleteGrid', text };
  return {
    reason: 'invalidCoordinates',
    text,
    parseError: parseError?.code === 'noCoordinates' ? undefined : parseError,
  };
}

/** Reads exactly one coordinate with the app's grammar. It never picks between two readings by itself. */
function parseCells(text: string, options: CsvOptions, format?: PositionFormat): RowPosition | SkipCause {
  const { datum, localGrid, hemisphere } = options;
  const { matches, rejections, error, datumName } = parseCoordinates(text, { format, datum, localGrid });
  if (matches.length === 0 || rejections.length > 0) return toSkipCause(error ?? rejections[0]?.error, text);
  if (conflictsWithDatum(datumName, datum)) return { reason: 'otherDatum', text: datumName };

  const [match] = matches;
  const hasUnreadText =
    /\d/.test(text.slice(0, match.span.start)) || MEANINGFUL_SUFFIX.test(text.slice(match.span.end));
  if (matches.length > 1 || (hasUnreadText && !datumName)) return { reason: 'ambiguousCoordinates', text };

  let readings: CoordinateReading[] = [match, ...match.alternatives];
  if (readings.length === 2 && readings.every((reading) => reading.format === 'utm')) {
    if (!hemisphere) return { reason: 'ambiguousHemisphere', text };
    readings = readings.filter(({ position }) => position.latitude >= 0 === (hemisphere === 'N'));
  }
  if (readings.length !== 1) return { reason: 'ambiguousCoordinates', text };
  return { position: readings[0].position, precisionDigits: getStoredPrecision(readings[0]) };
}

function readDecimalDegrees(latitude: string, longitude: string, { datum }: CsvOptions): RowPosition | null {
  const position = readPosition(latitude, longitude);
  return position && { position: convertFromDatum(position, datum ?? WGS84_DATUM), precisionDigits: 5 };
}

const readLatitudeLongitude: RowReader = (getCell, options) => {
  const [latitude, longitude] = [getCell('latitude'), getCell('longitude')];
  if (latitude === '' || longitude === '') return { reason: 'missingCoordinates' };
  const rowPosition = readDecimalDegrees(latitude, longitude, options);
  if (rowPosition) return rowPosition;
  // The grammar would take the sign of "33.8-" for the separator between the axes.
  if (/[\p{Pd}\u2212]$/u.test(latitude)) return { reason: 'ambiguousCoordinates', text: `${latitude}, ${longitude}` };
  // The labels stop the grammar from swapping the axes.
  const result = parseCells(`Lat ${latitude} Lon ${longitude}`, options, 'dd');
  return 'reason' in result && result.reason !== 'otherDatum'
    ? { ...result, text: `${latitude}, ${longitude}` }
    : result;
};

const readGrid: RowReader = (getCell, options) => {
  const text = getCell('grid');
  if (text === '') return { reason: 'missingCoordinates' };
  if (!WKT_GEOMETRY.test(text)) return parseCells(text, options);
  const [, longitude, latitude] = WKT_POINT.exec(text) ?? [];
  return readDecimalDegrees(latitude, longitude, options) ?? { reason: 'invalidCoordinates', text };
};

/** No easting is under 1,000 m, so the separator of "413,954" groups thousands. */
function readMetres(text: string): number | null {
  return readNumber(hasAmbiguousSeparator(text) ? text.replace(/[.,]/, '') : text);
}

/**
 * Reads an easting and a northing within a lettered square. Spreadsheets drop leading zeros, so "712" is 712 m or
 * 71,200 m unless the other cell has all five digits.
 */
function readSquareOffsets([square, ...offsets]: string[], options: CsvOptions): RowPosition | SkipCause {
  if (!offsets.some((offset) => offset.length === METRE_DIGIT_COUNT)) {
    return { reason: 'ambiguousCoordinates', text: [square, ...offsets].join(' ') };
  }
  return parseCells([square, ...offsets.map((offset) => offset.padStart(METRE_DIGIT_COUNT, '0'))].join(' '), options);
}

const readUtm: RowReader = (getCell, options, getHeader) => {
  const cells = [getCell('zone') + getCell('band'), getCell('easting'), getCell('northing')];
  if (cells.includes('')) return { reason: 'missingCoordinates' };
  if (GRID_SQUARE.test(cells[0])) return readSquareOffsets(cells, options);
  const text = cells.join(' ');
  const [zone, eastingM, northingM] = [readNumber(getCell('zone')), readMetres(cells[1]), readMetres(cells[2])];
  const letter = getCell('band').toUpperCase();
  if (zone === null || eastingM === null || northingM === null || letter.length !== 1)
    return parseCells(text, options, 'utm');

  // The header tells band S, which is north of the equator, from the southern hemisphere.
  const isHemisphere = (letter === 'N' || letter === 'S') && /hemi/i.test(getHeader('band'));
  if (!isHemisphere && letter === 'S' && !/band|ch|letter/i.test(getHeader('band')))
    return parseCells(text, options, 'utm');
  const zoneLetter = isHemisphere ? { hemisphere: letter as Hemisphere } : { band: letter };
  const { position, refusal } = decodeUtm({ zone, eastingM, northingM, ...zoneLetter }, options.datum);
  return position ? { position, precisionDigits: 5 } : toSkipCause(refusal, text);
};

export const ROW_READERS: Record<PositionSource, RowReader> = {
  latitudeLongitude: readLatitudeLongitude,
  grid: readGrid,
  utm: readUtm,
};
