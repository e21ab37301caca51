import type { ParseError, PrecisionDigits } from '../coordinates';
import type { Datum, Hemisphere, LocalGrid, Position } from '../geodesy';
import type { TrackPoint } from '../tracks/types';
import type { ColumnMapping } from './csv/columns';

/** A waypoint or a route point in a file. `name` is empty when the file gives none. */
export type FilePoint = {
  name: string;
  position: Position;
  altitudeM: number | null;
  precisionDigits: PrecisionDigits;
  symbolCode: string;
  note: string;
};

/** `shapeAfter` holds the positions that Garmin's route extension lists between this point and the next. */
export type FileRoutePoint = FilePoint & { shapeAfter?: Position[] };

export type FileRoute = { name: string; points: FileRoutePoint[] };

export type FileTrackPoint = Pick<TrackPoint, 'position' | 'timeMs' | 'altitudeM'>;

export type FileTrack = { name: string; segments: FileTrackPoint[][] };

export const RECORD_KINDS = ['waypoints', 'routes', 'tracks'] as const;

/** What the readers produce and the writers take. */
export type FileContent = { waypoints: FilePoint[]; routes: FileRoute[]; tracks: FileTrack[] };

export type SkipReason =
  | 'missingName'
  | 'missingCoordinates'
  | 'invalidCoordinates'
  | 'ambiguousCoordinates'
  | 'ambiguousHemisphere'
  | 'incompleteGrid'
  | 'otherDatum'
  | 'extraCells'
  | 'totalRow'
  | 'linkedContent';

/** `text` is the content that was refused; `parseError` refines `invalidCoordinates`. */
export type SkipCause = { reason: SkipReason; text?: string; parseError?: ParseError };

/** `rowNumber` counts from 1: the rows of a CSV file, the points of a GPX file or the placemarks of a KML file. */
export type SkippedRow = SkipCause & { rowNumber: number; name?: string };

export type CsvLayout = {
  /** The header cells, or empty strings when no header was recognized. */
  headers: string[];
  sampleRow: string[];
  mapping: ColumnMapping;
};

export type ImportFormat = 'gpx' | 'kml' | 'csv';

export type ImportResult = FileContent & { format: ImportFormat; skippedRows: SkippedRow[]; csvLayout?: CsvLayout };

export type CsvOptions = {
  /** Replaces the mapping that the header suggests. */
  mapping?: ColumnMapping;
  /** The datum of the coordinate columns. Defaults to WGS 84. */
  datum?: Datum;
  /** The grid of a bare easting and northing in the grid column. */
  localGrid?: LocalGrid;
  /** Decides UTM rows that are valid in both hemispheres, which are otherwise skipped. */
  hemisphere?: Hemisphere;
  /** A WHATWG encoding label that replaces the detected encoding. */
  encoding?: string;
};
