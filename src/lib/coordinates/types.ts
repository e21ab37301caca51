import type { Datum, Hemisphere, LocalGrid, Position } from '../geodesy/types';

export const POSITION_FORMATS = [
  'mgrs',
  'usng',
  'utm',
  'dd',
  'ddm',
  'dms',
  'georef',
  'maidenhead',
  'bng',
  'local',
] as const;

/** `utm` includes UPS, `bng` is the British National Grid and `local` is a Transverse Mercator `LocalGrid`. */
export type PositionFormat = (typeof POSITION_FORMATS)[number];

export const PRECISION_DIGITS = [1, 2, 3, 4, 5] as const;

/** Digits per axis of a grid reference: 1 is 10 km and 5 is 1 m. Other formats use their nearest step. */
export type PrecisionDigits = (typeof PRECISION_DIGITS)[number];

export type FormatOptions = {
  format: PositionFormat;
  precisionDigits: PrecisionDigits;
  /** Defaults to WGS 84. GEOREF, Maidenhead, `bng` and `local` define their own datum and ignore it. */
  datum?: Datum;
  /** Required by the `local` format. */
  localGrid?: LocalGrid;
};

/** A formatted position split for display. `easting` and `northing` hold the two axes in written order. */
export type PositionParts = {
  /** Zone and square ("18S UJ"); empty for angles, Maidenhead and local grids. */
  prefix: string;
  /** The first axis as written: the latitude for angles, the whole locator for Maidenhead. */
  easting: string;
  /** The second axis as written: the longitude for angles, empty for Maidenhead. */
  northing: string;
};

/** The digits of a square reference as typed, with leading zeros. Both are empty for the whole square. */
export type SquareDigits = { easting: string; northing: string };

/** Letters are upper case. `zone` is null for the polar bands A, B, Y and Z. */
export type MgrsFields = SquareDigits & { zone: number | null; band: string; square: string };

/** `zone` is null for UPS. A latitude `band` is checked against the northing; a `hemisphere` is not. */
export type UtmFields = { zone: number | null; eastingM: number; northingM: number } & (
  { band: string } | { hemisphere: Hemisphere }
);

/** Unsigned components of one angle; `isNegative` is south or west. */
export type AngleFields = { isNegative: boolean; degrees: number; minutes?: number; seconds?: number };

export type LatitudeLongitudeFields = { latitude: AngleFields; longitude: AngleFields };

/** `letters` has 2 or 4 upper-case letters; `easting` and `northing` are minutes and their decimals. */
export type GeorefFields = SquareDigits & { letters: string };

export type BritishGridFields = SquareDigits & { square: string };

/** Why fields name no position. The values fill the placeholders of the translated message. */
export type DecodeRefusal =
  | { code: 'zoneOutOfRange'; values: { zone: number } }
  | { code: 'invalidBand'; values: { band: string } }
  | { code: 'zoneDoesNotExist'; values: { gridZone: string } }
  | { code: 'squareNotInZone'; values: { square: string; gridZone: string } }
  | { code: 'unequalDigits'; values: { digitCount: number } }
  | { code: 'tooManyDigits'; values: { maximum: number } }
  | { code: 'eastingOutOfRange'; values: { easting: number } }
  | { code: 'northingOutOfRange'; values: { northing: number } }
  | { code: 'northingNotInBand'; values: { northing: number; band: string } }
  | { code: 'latitudeOutOfRange'; values: { latitude: number } }
  | { code: 'longitudeOutOfRange'; values: { longitude: number } }
  | { code: 'minutesOutOfRange'; values: { minutes: number } }
  | { code: 'secondsOutOfRange'; values: { seconds: number } }
  | { code: 'invalidGeoref'; values: { text: string } }
  | { code: 'invalidLocator'; values: { text: string } }
  | { code: 'invalidBritishSquare'; values: { square: string } }
  | { code: 'outsideLocalGrid'; values: { name: string } };

/** `position` is on WGS 84; a reference to a square gives the square's centre. */
export type DecodeResult =
  { position: Position; refusal?: undefined } | { position?: undefined; refusal: DecodeRefusal };
