import type { i18n } from 'i18next';

import {
  type BearingFrame,
  convertFromDegrees,
  type DisplayBearing,
  getNorthOffsets,
  type NorthOffsets,
  toDisplayBearing,
} from '../lib/bearing';
import { isolateLeftToRight } from '../lib/bidi';
import type { FormatOptions } from '../lib/coordinates';
import { computeLine, type Position } from '../lib/geodesy';
import { isRightToLeftLanguage, type NorthReference, type Settings } from '../lib/settings';
import {
  type DisplayByteSize,
  type DisplayLength,
  formatDecimal,
  formatHoursAndMinutes,
  getDecimalSeparator,
  LENGTH_UNITS,
  toDisplayAccuracy,
  toDisplayAltitude,
  toDisplayByteSize,
  toDisplayDistance,
  toDisplayDuration,
  toDisplayLength,
} from '../lib/units';

/** A figure with its unit. `value` and `unit` are for readouts that style them separately. */
export type Quantity = { text: string; value: string; unit: string };

export type RangeAndBearing = { text: string; distance: Quantity; bearing: Quantity };

export type Formatters = {
  formatNumber: (value: number, fractionDigits: number) => string;
  formatDistance: (distanceM: number) => Quantity;
  /** Metres or feet with one decimal, for errors and offsets of a few metres. */
  formatFineDistance: (distanceM: number) => Quantity;
  /** "±4 m". Rounded up, so that a fix never looks better than it is. */
  formatAccuracy: (accuracyM: number) => Quantity;
  formatAltitude: (altitudeM: number) => Quantity;
  formatDuration: (durationMs: number) => Quantity;
  formatByteSize: (sizeBytes: number) => Quantity;
  /** The size of a turn, without sign or north: "8°" or "151 mils". */
  formatAngle: (angleDeg: number) => Quantity;
  /** As `formatAngle`, with tenths of a degree. */
  formatFineAngle: (angleDeg: number) => Quantity;
  /** A declination or convergence: "2.3° W" or "41 mils W". */
  formatEastWestAngle: (angleDeg: number) => Quantity;
  /** The user's north and unit at `origin`, for `toDisplayBearing` and `toTrueBearingDeg`. */
  getBearingFrame: (origin: Position, north?: NorthReference) => BearingFrame;
  /** A true bearing measured at `origin`, in the user's north or in `north`: "104° G" or "1849 mils G". */
  formatBearing: (trueBearingDeg: number, origin: Position, north?: NorthReference) => Quantity;
  formatDisplayBearing: (bearing: DisplayBearing) => Quantity;
  formatRangeAndBearing: (origin: Position, target: Position) => RangeAndBearing;
};

export type FormatterOptions = {
  i18n: i18n;
  /** Defaults to the current language of `i18n`. */
  language?: string;
  settings: Pick<Settings, 'unitSystem' | 'northReference' | 'angleUnit'>;
  /** The user's coordinate format, which decides where grid north is. */
  formatOptions: FormatOptions;
  getNowMs: () => number;
};

const SIGN_PREFIX = /^[±−-]/;

/** Creates the formatters for the current language and settings. Create them again when either changes. */
export function createFormatters(options: FormatterOptions): Formatters {
  const { i18n, language = i18n.language, settings, formatOptions, getNowMs } = options;
  const { unitSystem, northReference, angleUnit } = settings;
  const t = i18n.getFixedT(language, 'units');
  const decimalSeparator = getDecimalSeparator(language);
  // A list measures all its rows from one origin, and the magnetic model is the costly part of a row.
  const offsetsByOrigin = new WeakMap<Position, NorthOffsets>();

  const formatNumber: Formatters['formatNumber'] = (value, fractionDigits) =>
    formatDecimal(value, fractionDigits, decimalSeparator);

  /** In right-to-left text a sign, a degree sign or a north letter would otherwise move to the other side of its figure. */
  const preserveOrder = (text: string): string => (isRightToLeftLanguage(language) ? isolateLeftToRight(text) : text);

  function createQuantity(figure: string, unit: string): Quantity {
    const value = SIGN_PREFIX.test(figure) ? preserveOrder(figure) : figure;
    return { text: t('quantity', { value, unit }), value, unit };
  }

  const formatMeasure = ({ value, unit, fractionDigits }: DisplayLength | DisplayByteSize): Quantity =>
    createQuantity(formatNumber(value, fractionDigits), t(`unit.${unit}`));

  /** The degree sign belongs to the figure; mils are a word after it. */
  function formatAngleFigure(figure: string, unit = angleUnit): Quantity {
    return unit === 'mil'
      ? createQuantity(figure, t('unit.mil'))
      : { text: preserveOrder(`${figure}°`), value: `${figure}°`, unit: '' };
  }

  function appendLetter(angle: Quantity, letter: string): Quantity {
    const quantity = createQuantity(angle.value, angle.unit === '' ? letter : `${angle.unit} ${letter}`);
    return { ...quantity, text: preserveOrder(quantity.text) };
  }

  function formatAccuracy(accuracyM: number): Quantity {
    const { value, unit } = formatMeasure(toDisplayAccuracy(accuracyM, unitSystem));
    return createQuantity(`±${value}`, unit);
  }

  function formatDuration(durationMs: number): Quantity {
    const duration = toDisplayDuration(durationMs);
    const value = duration.unit === 'h' ? formatHoursAndMinutes(duration.hours, duration.minutes) : duration.value;
    return createQuantity(String(value), t(`unit.${duration.unit}`));
  }

  function formatFineAngle(angleDeg: number): Quantity {
    return formatAngleFigure(
      formatNumber(Math.abs(convertFromDegrees(angleDeg, angleUnit)), angleUnit === 'deg' ? 1 : 0),
    );
  }

  function formatEastWestAngle(angleDeg: number): Quantity {
    const angle = formatFineAngle(angleDeg);
    const isZero = angle.value === formatFineAngle(0).value;
    return isZero ? angle : appendLetter(angle, t(angleDeg > 0 ? 'side.east' : 'side.west'));
  }

  function getBearingFrame(origin: Position, north = northReference): BearingFrame {
    const offsets = offsetsByOrigin.get(origin) ?? getNorthOffsets(origin, getNowMs(), formatOptions);
    offsetsByOrigin.set(origin, offsets);
    return { ...offsets, north, unit: angleUnit };
  }

  const formatDistance: Formatters['formatDistance'] = (distanceM) =>
    formatMeasure(toDisplayDistance(distanceM, unitSystem));

  const formatDisplayBearing: Formatters['formatDisplayBearing'] = ({ digits, unit, north }) =>
    appendLetter(formatAngleFigure(digits, unit), t(`northLetter.${north}`));

  const formatBearing: Formatters['formatBearing'] = (trueBearingDeg, origin, north) =>
    formatDisplayBearing(toDisplayBearing(trueBearingDeg, getBearingFrame(origin, north)));

  function formatRangeAndBearing(origin: Position, target: Position): RangeAndBearing {
    const { distanceM, bearingDeg } = computeLine(origin, target);
    const distance = formatDistance(distanceM);
    const bearing = formatBearing(bearingDeg, origin);
    return { text: t('rangeAndBearing', { distance: distance.text, bearing: bearing.text }), distance, bearing };
  }

  return {
    formatNumber,
    formatDistance,
    formatFineDistance: (distanceM) => formatMeasure(toDisplayLength(distanceM, LENGTH_UNITS[unitSystem].short, 1)),
    formatAccuracy,
    formatAltitude: (altitudeM) => formatMeasure(toDisplayAltitude(altitudeM, unitSystem)),
    formatDuration,
    formatByteSize: (sizeBytes) => formatMeasure(toDisplayByteSize(sizeBytes)),
    formatAngle: (angleDeg) => formatAngleFigure(String(Math.round(Math.abs(convertFromDegrees(angleDeg, angleUnit))))),
    formatFineAngle,
    formatEastWestAngle,
    getBearingFrame,
    formatBearing,
    formatDisplayBearing,
    formatRangeAndBearing,
  };
}
