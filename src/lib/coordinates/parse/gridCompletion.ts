// Supplies the zone, or the zone and square, that a partial grid leaves out.
import { WGS84_DATUM } from '../../geodesy/builtInDatums';
import { convertToDatum } from '../../geodesy/datumShift';
import { getLatitudeBand, getUtmZone, UPS_ZONE, UTM_ZONE_COUNT } from '../../geodesy/gridZones';
import type { Datum, Position, UtmPoint, UtmZone } from '../../geodesy/types';
import { projectToUtm, unprojectFromUtm } from '../../geodesy/utm';
import { getLettering, getPolarBand, getSquareLetters, type MgrsFormat } from '../mgrsLettering';
import { computeCellCentreM, getCellSizeM, SQUARE_SIZE_M } from '../squareDigits';
import type { MgrsFields, SquareDigits } from '../types';
import { formatGridZone } from '../utm';
import { attemptMgrs } from './mgrsReader';
import { estimateDistanceM, removeDuplicatePositions, sortByDistance } from './proximity';
import type { CoordinateReading } from './types';

export type CompletionOptions = { origin: Position; format: MgrsFormat; datum?: Datum };

/** Under half of the distance at which the same letters recur, except close to the poles. */
const MAXIMUM_SQUARE_DISTANCE_M = 300_000;

/** Covers `MAXIMUM_SQUARE_DISTANCE_M`. */
const BAND_REACH_DEG = 3;

/** Two zones each way also reach across the zones that Svalbard omits. */
const ZONE_OFFSETS = [0, -1, 1, -2, 2];

/** A second square is an alternative when it is at most this much further away than the nearest. */
const TIE_DISTANCE_M = 15_000;

/** The nearest cell with given digits is at most 71 km away within a zone, and a little more across an edge. */
const DIGITS_REACH_M = 115_000;
const METRES_PER_DEGREE = 111_000;

type GridZone = Pick<MgrsFields, 'zone' | 'band'>;

function listNearbyGridZones({ latitude, longitude }: Position): GridZone[] {
  const bands = new Set([0, -BAND_REACH_DEG, BAND_REACH_DEG].map((offset) => getLatitudeBand(latitude + offset)));
  const ownZone = getUtmZone({ latitude: 0, longitude }).zone;
  const gridZones: GridZone[] = [];
  for (const offset of ZONE_OFFSETS) {
    const zone = ((ownZone + offset - 1 + UTM_ZONE_COUNT) % UTM_ZONE_COUNT) + 1;
    for (const band of bands) gridZones.push({ zone, band });
  }
  const polewardLatitude = latitude + Math.sign(latitude) * BAND_REACH_DEG;
  if (getUtmZone({ latitude: polewardLatitude, longitude }).zone === UPS_ZONE) {
    for (const band of latitude > 0 ? 'YZ' : 'AB') gridZones.push({ zone: null, band });
  }
  return gridZones;
}

function decodeCompleted(fields: MgrsFields, prefix: string, options: CompletionOptions): CoordinateReading[] {
  const { result, format, text, precisionDigits } = attemptMgrs(fields, options.format, options.datum);
  return result.position ? [{ format, position: result.position, text, precisionDigits, completedPrefix: prefix }] : [];
}

/** Returns the readings of "UJ 234 064" around the origin, nearest first. */
export function completeZone(square: string, digits: SquareDigits, options: CompletionOptions): CoordinateReading[] {
  const { easting, northing } = digits;
  const readings: CoordinateReading[] = [];
  for (const { zone, band } of listNearbyGridZones(options.origin)) {
    const fields = { zone, band, square, easting, northing };
    for (const reading of decodeCompleted(fields, formatGridZone(zone, band), options)) {
      if (estimateDistanceM(reading.position, options.origin) > MAXIMUM_SQUARE_DISTANCE_M) continue;
      // A square on the edge of a band decodes in both bands; the cell's own band goes first.
      if (getLatitudeBand(reading.position.latitude) === band) readings.unshift(reading);
      else readings.push(reading);
    }
  }
  return sortByDistance(removeDuplicatePositions(readings), options.origin);
}

/** Returns the origin's own zone and those within `DIGITS_REACH_M`. */
export function listNearbyZones({ latitude, longitude }: Position): UtmZone[] {
  const latitudeReachDeg = DIGITS_REACH_M / METRES_PER_DEGREE;
  const longitudeReachDeg = Math.min(6, latitudeReachDeg / Math.cos((latitude * Math.PI) / 180));
  const zones = new Map<string, UtmZone>();
  for (const north of [0, -latitudeReachDeg, latitudeReachDeg]) {
    for (const east of [0, -longitudeReachDeg, longitudeReachDeg]) {
      const utmZone = getUtmZone({ latitude: latitude + north, longitude: longitude + east });
      zones.set(utmZone.zone + utmZone.hemisphere, utmZone);
    }
  }
  return [...zones.values()];
}

/** Returns the values on both sides of `originM` that have `offsetM` within their square. */
function listAdjacentValuesM(originM: number, offsetM: number): number[] {
  const lowerM = Math.floor((originM - offsetM) / SQUARE_SIZE_M) * SQUARE_SIZE_M + offsetM;
  return [lowerM, lowerM + SQUARE_SIZE_M];
}

/** Returns the four cells with these digits that surround the origin in each nearby zone, nearest first. */
function listSurroundingCells(digits: SquareDigits, origin: Position, datum: Datum): [UtmPoint, number][] {
  const datumOrigin = convertToDatum(origin, datum);
  const cells: [UtmPoint, number][] = [];
  for (const utmZone of listNearbyZones(datumOrigin)) {
    const point = projectToUtm(datumOrigin, datum.ellipsoid, utmZone);
    for (const eastingM of listAdjacentValuesM(point.eastingM, computeCellCentreM(digits.easting))) {
      for (const northingM of listAdjacentValuesM(point.northingM, computeCellCentreM(digits.northing))) {
        const distanceM = Math.hypot(eastingM - point.eastingM, northingM - point.northingM);
        cells.push([{ ...utmZone, eastingM, northingM }, distanceM]);
      }
    }
  }
  return cells.sort((first, second) => first[1] - second[1]);
}

/** Returns the band of the cell, or undefined when neither its western nor its eastern edge is in its zone. */
function findCellBand(cell: UtmPoint, cellSizeM: number, datum: Datum): string | undefined {
  for (const offsetM of [-cellSizeM / 2, cellSizeM / 2]) {
    const position = unprojectFromUtm({ ...cell, eastingM: cell.eastingM + offsetM }, datum.ellipsoid);
    const { zone, hemisphere } = getUtmZone(position);
    if (zone === cell.zone && hemisphere === cell.hemisphere) {
      return zone === UPS_ZONE ? getPolarBand(cell) : getLatitudeBand(position.latitude);
    }
  }
  return undefined;
}

/** Returns the reading of "234 064" that is nearest to the origin, followed by any that are about as near. */
export function completeSquare(digits: SquareDigits, options: CompletionOptions): CoordinateReading[] {
  const { easting, northing } = digits;
  const datum = options.datum ?? WGS84_DATUM;
  const readings: CoordinateReading[] = [];
  let maximumDistanceM = Infinity;
  for (const [cell, distanceM] of listSurroundingCells(digits, options.origin, datum)) {
    if (distanceM > maximumDistanceM) break;
    const band = findCellBand(cell, getCellSizeM(easting.length), datum);
    if (band === undefined) continue;
    const zone = cell.zone === UPS_ZONE ? null : cell.zone;
    const square = getSquareLetters(cell, getLettering(options.format, datum));
    const prefix = `${formatGridZone(zone, band)} ${square}`;
    readings.push(...decodeCompleted({ zone, band, square, easting, northing }, prefix, options));
    if (readings.length > 0) maximumDistanceM = Math.min(maximumDistanceM, distanceM + TIE_DISTANCE_M);
  }
  return readings;
}
