import type { i18n } from 'i18next';

import { hasArabicLetters, isolateLeftToRight, joinRightToLeft } from '../lib/bidi';
import {
  formatPosition,
  getCellSizeM,
  getFormatDatum,
  resolveFormatOptions,
  usesOldLettering,
  type FormatOptions,
  type PrecisionDigits,
} from '../lib/coordinates';
import { WGS84_DATUM, type Datum, type Position } from '../lib/geodesy';
import { isRightToLeftLanguage } from '../lib/settings';
import { getDecimalSeparator } from '../lib/units';

type Format = Omit<FormatOptions, 'precisionDigits'>;

export type CoordinateNames = {
  /** "MGRS", or the name of the local grid. */
  getFormatName: (options: Format) => string;
  /** "10 m". Grids are metric in every unit system. */
  getPrecisionName: (precisionDigits: PrecisionDigits) => string;
  /** "NAD27 · Canada". */
  getDatumName: (datum: Datum) => string;
  /** "±20 m" or "Accuracy not stated"; undefined for WGS 84, which needs no transformation. */
  getDatumAccuracy: (datum: Datum) => string | undefined;
  /** The datum that the format is on: "NAD27 · Canada · ±20 m · Old MGRS letters (AL)", or "WGS 84". */
  describeDatum: (options: Format) => string;
  /** Text to copy, share or print. It names the local grid or any datum but WGS 84, and covers every position. */
  formatWithDatum: (position: Position, options: FormatOptions) => string;
};

/** Joins the items of a caption and omits the absent ones. */
export function joinCaption(...items: (string | false | null | undefined)[]): string {
  const texts = items.filter((item): item is string => Boolean(item));
  return texts.length > 1 && texts.some(hasArabicLetters) ? joinRightToLeft(texts, ' · ') : texts.join(' · ');
}

/** Creates the names for the current language. */
export function createCoordinateNames(i18n: i18n): CoordinateNames {
  const t = i18n.getFixedT(i18n.language, ['coordinates', 'units']);
  const decimalSeparator = getDecimalSeparator(i18n.language);

  function formatMetres(value: string): string {
    return t('units:quantity', { value, unit: t('units:unit.m') });
  }

  function getFormatName({ format, localGrid }: Format): string {
    return format === 'local' && localGrid ? localGrid.name : t(`format.${format}`);
  }

  function getPrecisionName(precisionDigits: PrecisionDigits): string {
    const sizeM = getCellSizeM(precisionDigits);
    if (sizeM < 1000) return formatMetres(String(sizeM));
    return t('units:quantity', { value: sizeM / 1000, unit: t('units:unit.km') });
  }

  function getDatumName({ name, region }: Datum): string {
    return joinCaption(name, region && t(`region.${region}`));
  }

  function getDatumAccuracy(datum: Datum): string | undefined {
    if (datum === WGS84_DATUM) return undefined;
    if (datum.accuracyM === null) return t('accuracyUnknown');
    const value = `±${String(datum.accuracyM).replace('.', decimalSeparator)}`;
    return formatMetres(isRightToLeftLanguage(i18n.language) ? isolateLeftToRight(value) : value);
  }

  function describeDatum(options: Format): string {
    const datum = getFormatDatum(options);
    return joinCaption(getDatumName(datum), getDatumAccuracy(datum), usesOldLettering(options) && t('oldLetters'));
  }

  function formatWithDatum(position: Position, requestedOptions: FormatOptions): string {
    const options = resolveFormatOptions(position, requestedOptions);
    const text = formatPosition(position, options);
    if (options.format === 'local') return `${text} (${getFormatName(options)})`;
    const datum = getFormatDatum(options);
    // A British grid reference is always on OSGB36.
    return datum === WGS84_DATUM || options.format === 'bng' ? text : `${text} (${getDatumName(datum)})`;
  }

  return { getFormatName, getPrecisionName, getDatumName, getDatumAccuracy, describeDatum, formatWithDatum };
}
