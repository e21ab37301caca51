import { getStoredPrecision } from '../conversion';
import type { CoordinateReading } from '../coordinates/parse/types';
import type { PositionFormat, PrecisionDigits } from '../coordinates/types';
import type { Datum, Position } from '../geodesy/types';

/** A coordinate that the user confirmed. `text`, read on the datum `datumId`, gives `position`. */
export type ScannedCoordinate = {
  text: string;
  datumId: string;
  position: Position;
  format: PositionFormat;
  /** The precision to store with a waypoint. */
  precisionDigits: PrecisionDigits;
  /** The label beside the coordinate on the page, or empty. */
  name: string;
};

export function confirmReading(reading: CoordinateReading, datum: Datum, name = ''): ScannedCoordinate {
  const { text, position, format } = reading;
  return { text, datumId: datum.id, position, format, precisionDigits: getStoredPrecision(reading), name };
}
