import { parseCoordinates, type ParseError } from '../coordinates';
import type { Position } from '../geodesy';
import { parseTeamDocument } from '../team/documents';
import type { Invitation } from '../team/types';
import { parseJson } from '../text/json';
import { nameSchema } from '../waypoints';
import { parseQrPayload, type QrPayloadError, type QrWaypoint } from './waypointPayload';

export type ScannedCode =
  | { kind: 'waypoints'; waypoints: QrWaypoint[] }
  | { kind: 'invitation'; invitation: Invitation }
  | { kind: 'coordinate'; text: string; name?: string }
  | { kind: 'invalidCoordinate'; error: ParseError }
  | { kind: 'refused'; error: QrPayloadError | 'noPosition' };

/** Android's form of a labelled position: `geo:0,0?q=51.88,-3.43(Label)`. */
const GEO_LINK_LABEL = /^geo:[^(]*\((.+)\)/i;

const NO_COORDINATE_ERRORS: ParseError['code'][] = ['noCoordinates', 'linkWithoutCoordinates'];

function findGeoLinkLabel(text: string): string | undefined {
  try {
    return nameSchema.safeParse(GEO_LINK_LABEL.exec(decodeURIComponent(text.replaceAll('+', ' ')))?.[1]).data;
  } catch {
    // A malformed percent escape invalidates only the label.
    return undefined;
  }
}

/** JSON never reaches the coordinate grammar, which could read a wrong position from a damaged payload. */
function readJsonCode(text: string): ScannedCode {
  if (text.includes('"romer"')) {
    const payload = parseQrPayload(parseJson(text));
    return 'error' in payload ? { kind: 'refused', ...payload } : { kind: 'waypoints', ...payload };
  }
  const document = parseTeamDocument(text);
  if (document.kind === 'invitation') return document;
  if (document.kind === 'refused' && document.error === 'newerVersion')
    return { kind: 'refused', error: 'newerVersion' };
  return { kind: 'refused', error: 'noPosition' };
}

export function readScannedCode(rawText: string, referencePosition?: Position): ScannedCode {
  const text = rawText.trim();
  if (/^[[{]/.test(text)) return readJsonCode(text);
  const { matches, error } = parseCoordinates(text, { referencePosition });
  if (matches.length > 0) return { kind: 'coordinate', text, name: findGeoLinkLabel(text) };
  if (error && !NO_COORDINATE_ERRORS.includes(error.code)) return { kind: 'invalidCoordinate', error };
  return { kind: 'refused', error: 'noPosition' };
}
