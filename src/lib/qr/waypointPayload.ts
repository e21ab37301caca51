import { z } from 'zod';

import { GENERIC_SYMBOL_CODE, getSymbol } from '../symbols/catalog';
import { nameSchema, positionSchema, waypointSchema, type Waypoint } from '../waypoints';

export const MAX_QR_WAYPOINT_COUNT = 20;
const QR_PAYLOAD_VERSION = 1;

export type QrWaypoint = Pick<Waypoint, 'name' | 'position' | 'precisionDigits' | 'symbolCode' | 'altitudeM' | 'note'>;

export type QrPayloadError = 'damaged' | 'newerVersion' | 'tooManyWaypoints';

const rowSchema = z.tuple([
  nameSchema,
  positionSchema.shape.latitude,
  positionSchema.shape.longitude,
  waypointSchema.shape.precisionDigits,
  z.int().nonnegative().nullish(),
  waypointSchema.shape.altitudeM.optional(),
  waypointSchema.shape.note.nullish(),
]);

const payloadSchema = z
  .object({ romer: z.literal(QR_PAYLOAD_VERSION), s: z.array(z.string()).default([]), w: z.array(rowSchema).min(1) })
  .refine(({ s, w }) => w.every(([, , , , symbolIndex]) => (symbolIndex ?? -1) < s.length));

function dropTrailingNulls<Value>(values: readonly Value[]): Value[] {
  return values.slice(0, values.findLastIndex((value) => value !== null) + 1);
}

/** Latitudes and longitudes are not rounded: any rounding can move a position across a grid line. */
export function serializeQrPayload(waypoints: readonly QrWaypoint[]): string {
  const symbolCodes = [...new Set(waypoints.map(({ symbolCode }) => symbolCode))].filter(
    (symbolCode) => symbolCode !== GENERIC_SYMBOL_CODE,
  );
  const rows = waypoints.map(({ name, position, precisionDigits, symbolCode, altitudeM, note }) =>
    dropTrailingNulls([
      name,
      position.latitude,
      position.longitude,
      precisionDigits,
      symbolCode === GENERIC_SYMBOL_CODE ? null : symbolCodes.indexOf(symbolCode),
      altitudeM === null ? null : Math.round(altitudeM * 10) / 10,
      note === '' ? null : note,
    ]),
  );
  return JSON.stringify({ romer: QR_PAYLOAD_VERSION, s: symbolCodes.length > 0 ? symbolCodes : undefined, w: rows });
}

/** `json` is the parsed text of a code. One invalid row refuses the whole payload. */
export function parseQrPayload(json: unknown): { waypoints: QrWaypoint[] } | { error: QrPayloadError } {
  if (z.object({ romer: z.int().gt(QR_PAYLOAD_VERSION) }).safeParse(json).success) return { error: 'newerVersion' };
  const { data: payload } = payloadSchema.safeParse(json);
  if (!payload) return { error: 'damaged' };
  if (payload.w.length > MAX_QR_WAYPOINT_COUNT) return { error: 'tooManyWaypoints' };

  const waypoints = payload.w.map(([name, latitude, longitude, precisionDigits, symbolIndex, altitudeM, note]) => ({
    name,
    position: { latitude, longitude },
    precisionDigits,
    symbolCode: typeof symbolIndex === 'number' ? getSymbol(payload.s[symbolIndex]).code : GENERIC_SYMBOL_CODE,
    altitudeM: altitudeM ?? null,
    note: note ?? '',
  }));
  return { waypoints };
}
