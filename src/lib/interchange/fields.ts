// Readers of the fields that all formats share.
import { PRECISION_DIGITS, type PrecisionDigits } from '../coordinates/types';
import { isValidPosition, type Position } from '../geodesy';
import { parseDecimal } from '../units/parseDecimal';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, normalizeName } from '../waypoints';
import { findSymbolCode } from './symbolNames';
import type { FilePoint, SkipCause } from './types';

const PLAIN_NUMBER = /^-?\d+(?:\.\d+)?(?:[eE][+-]?\d{1,2})?$/;
const ISO_DATE = /^\d{4}-\d\d-\d\d/;
const TIME_WITHOUT_ZONE = /T[\d:.]+$/;

export function readNumber(text = ''): number | null {
  if (text === '') return null;
  const value = PLAIN_NUMBER.test(text) ? Number(text) : parseDecimal(text);
  return Number.isFinite(value) ? value : null;
}

/** Reads an ISO 8601 time. One without a zone is UTC, as GPX specifies. */
export function readTimeMs(text = ''): number | null {
  if (!ISO_DATE.test(text)) return null;
  const timeMs = Date.parse(TIME_WITHOUT_ZONE.test(text) ? `${text}Z` : text);
  return Number.isNaN(timeMs) ? null : timeMs;
}

export function readPosition(latitudeText?: string, longitudeText?: string): Position | null {
  const latitude = readNumber(latitudeText);
  const longitude = readNumber(longitudeText);
  if (latitude === null || longitude === null) return null;
  const position = { latitude, longitude };
  return isValidPosition(position) ? position : null;
}

/** Explains why `readPosition` returned null. */
export function getPositionSkipCause(latitudeText = '', longitudeText = ''): SkipCause {
  if (latitudeText === '' || longitudeText === '') return { reason: 'missingCoordinates' };
  return { reason: 'invalidCoordinates', text: `${latitudeText}, ${longitudeText}` };
}

export function readPrecisionDigits(text?: string): PrecisionDigits | undefined {
  return PRECISION_DIGITS.find((digits) => String(digits) === text);
}

/** Shortens `name` to `MAX_NAME_LENGTH` code points, ending in an ellipsis. */
export function shortenName(name: string): string {
  const normalizedName = normalizeName(name);
  const codePoints = Array.from(normalizedName.slice(0, 2 * MAX_NAME_LENGTH + 1));
  if (codePoints.length <= MAX_NAME_LENGTH) return normalizedName;
  return `${codePoints.slice(0, MAX_NAME_LENGTH - 1).join('')}…`;
}

type PointFields = Partial<Omit<FilePoint, 'symbolCode'>> & { symbol?: string };

/** A name that has to be shortened is kept whole at the start of the note. */
export function buildFilePoint(position: Position, fields: PointFields = {}): FilePoint {
  const fullName = normalizeName(fields.name ?? '');
  const name = shortenName(fullName);
  const note = [name === fullName ? '' : fullName, fields.note].filter(Boolean).join('\n');
  return {
    name,
    position,
    altitudeM: fields.altitudeM ?? null,
    precisionDigits: fields.precisionDigits ?? 5,
    symbolCode: findSymbolCode(fields.symbol ?? ''),
    note: note.length > MAX_NOTE_LENGTH ? `${note.slice(0, MAX_NOTE_LENGTH - 1)}…` : note,
  };
}
