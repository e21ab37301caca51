import type { i18n } from 'i18next';

import { toDisplayBearing } from '../lib/bearing';
import { type FormatOptions, formatPosition, resolveFormatOptions } from '../lib/coordinates';
import { type Capture, getStampedFix, getTrueHeadingDeg, isInBlackoutZone } from '../lib/gridCamera/capture';
import type { StampLine, StampRole } from '../lib/gridCamera/stampLayout';
import { getFixAgeMs, limitFixPrecision } from '../lib/location/locationStatus';
import type { AngleUnit } from '../lib/settings';
import { formatDateTimeGroup } from '../lib/time/dateTimeGroup';
import { createCoordinateNames, joinCaption } from './coordinateNames';
import type { Formatters } from './formatters';

export type StampContext = { i18n: i18n; formatters: Formatters; formatOptions: FormatOptions; angleUnit: AngleUnit };

function hasHeading(capture: Capture): capture is Capture & { magneticHeadingDeg: number } {
  return capture.magneticHeadingDeg !== null && !isInBlackoutZone(capture);
}

function describeHeading(capture: Capture, { i18n, formatters, angleUnit }: StampContext): string {
  if (!hasHeading(capture)) return i18n.t('gridCamera:stamp.noHeading');
  const fix = getStampedFix(capture);
  const trueHeadingDeg = getTrueHeadingDeg(capture);
  if (fix && trueHeadingDeg !== null) return formatters.formatBearing(trueHeadingDeg, fix.position).text;
  // Without a position, magnetic north is the only one known.
  const frame = { north: 'magnetic', unit: angleUnit, declinationDeg: 0, convergenceDeg: 0 } as const;
  return formatters.formatDisplayBearing(toDisplayBearing(capture.magneticHeadingDeg, frame)).text;
}

function listPositionLines(capture: Capture, { i18n, formatters, formatOptions }: StampContext): StampLine[] {
  const t = i18n.getFixedT(null, 'gridCamera');
  const createLine = (role: StampRole, text: string): StampLine => ({ role, text });
  const fix = getStampedFix(capture);
  if (fix === null) return [createLine('warning', t('stamp.noFix'))];

  const { locationStatus, takenAt } = capture;
  const names = createCoordinateNames(i18n);
  const precisionDigits = limitFixPrecision(formatOptions.precisionDigits, locationStatus);
  const options = resolveFormatOptions(fix.position, { ...formatOptions, precisionDigits });
  const age = formatters.formatDuration(getFixAgeMs(fix, takenAt)).text;
  const accuracy = t('stamp.accuracy', { accuracy: formatters.formatAccuracy(fix.accuracyM).text });
  return [
    ...(locationStatus === 'stale' ? [createLine('warning', t('stamp.stale', { age }))] : []),
    ...(locationStatus === 'approximate' ? [createLine('warning', t('stamp.approximate'))] : []),
    createLine('grid', formatPosition(fix.position, options)),
    createLine('detail', joinCaption(names.getFormatName(options), names.describeDatum(options), accuracy)),
  ];
}

/** The text that is drawn on a photo, from top to bottom. */
export function createStampLines(capture: Capture, context: StampContext): StampLine[] {
  const lines = listPositionLines(capture, context);
  lines.push({
    role: 'detail',
    text: joinCaption(formatDateTimeGroup(capture.takenAt), describeHeading(capture, context)),
  });
  if (hasHeading(capture) && !capture.isCompassCalibrated) {
    lines.push({ role: 'warning', text: context.i18n.t('gridCamera:stamp.uncalibrated') });
  }
  return lines;
}
