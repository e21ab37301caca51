import { GENERIC_SYMBOL_CODE } from '../symbols/catalog';
import { countUtf8Bytes } from '../text/json';
import { MAX_QR_WAYPOINT_COUNT, serializeQrPayload, type QrWaypoint } from './waypointPayload';

/** The capacity of a version 27 symbol (125 × 125 modules) at error correction level L (ISO/IEC 18004). */
export const MAX_QR_PAYLOAD_BYTES = 1465;

export type QrOmission = 'notes' | 'altitudes' | 'symbols' | 'names';

export type FittedPayload = {
  text: string;
  /** The waypoints as the receiver gets them. */
  waypoints: QrWaypoint[];
  omissions: QrOmission[];
};

type Reduction = { changes: Partial<QrWaypoint>; maxNameBytes: number };

const ELLIPSIS = '…';
const WITHOUT_ALTITUDES = { note: '', altitudeM: null };
const WITHOUT_SYMBOLS = { ...WITHOUT_ALTITUDES, symbolCode: GENERIC_SYMBOL_CODE };

/** From the least loss to the most. The last one fits any 20 waypoints. */
const REDUCTIONS: Reduction[] = [
  { changes: {}, maxNameBytes: Infinity },
  { changes: { note: '' }, maxNameBytes: Infinity },
  ...[Infinity, 128, 96, 64, 48, 40, 32, 28, 24, 21].map((maxNameBytes) => ({
    changes: WITHOUT_ALTITUDES,
    maxNameBytes,
  })),
  ...[Infinity, 32, 28, 24, 21, 18, 15, 12].map((maxNameBytes) => ({ changes: WITHOUT_SYMBOLS, maxNameBytes })),
];

const OMITTED_FIELDS = { notes: 'note', altitudes: 'altitudeM', symbols: 'symbolCode', names: 'name' } as const;

function countJsonBytes(text: string): number {
  return countUtf8Bytes(JSON.stringify(text)) - '""'.length;
}

/** Returns the longest prefix of `characters` that has at most `maxBytes`. */
function takeCharacters(characters: readonly string[], maxBytes: number): string[] {
  let byteCount = 0;
  const endIndex = characters.findIndex((character) => (byteCount += countJsonBytes(character)) > maxBytes);
  return characters.slice(0, endIndex === -1 ? undefined : endIndex);
}

/** Removes the middle of `name`, because the names of a series differ at their start or at their end. */
function shortenName(name: string, maxBytes: number): string {
  if (countJsonBytes(name) <= maxBytes) return name;
  const availableBytes = maxBytes - countUtf8Bytes(ELLIPSIS);
  const end = takeCharacters(Array.from(name).reverse(), Math.ceil(availableBytes / 3))
    .reverse()
    .join('');
  const start = takeCharacters(Array.from(name), availableBytes - countJsonBytes(end)).join('');
  return start.trimEnd() + ELLIPSIS + end.trimStart();
}

function listOmissions(originals: readonly QrWaypoint[], reduced: readonly QrWaypoint[]): QrOmission[] {
  return (Object.keys(OMITTED_FIELDS) as QrOmission[]).filter((omission) => {
    const field = OMITTED_FIELDS[omission];
    return originals.some((original, index) => original[field] !== reduced[index][field]);
  });
}

/** Builds the fullest payload within `MAX_QR_PAYLOAD_BYTES`. Positions and their precision are never reduced. */
export function fitQrPayload(originals: readonly QrWaypoint[]): FittedPayload {
  if (originals.length < 1 || originals.length > MAX_QR_WAYPOINT_COUNT) {
    throw new RangeError(`A QR payload holds 1 to ${MAX_QR_WAYPOINT_COUNT} waypoints; received ${originals.length}.`);
  }
  for (const { changes, maxNameBytes } of REDUCTIONS) {
    const waypoints = originals.map((original) => ({
      ...original,
      ...changes,
      name: shortenName(original.name, maxNameBytes),
    }));
    const text = serializeQrPayload(waypoints);
    if (countUtf8Bytes(text) <= MAX_QR_PAYLOAD_BYTES) {
      return { text, waypoints, omissions: listOmissions(originals, waypoints) };
    }
  }
  throw new RangeError(`No reduction fits ${originals.length} waypoints into ${MAX_QR_PAYLOAD_BYTES} bytes.`);
}
