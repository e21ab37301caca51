// The titles and options of the format, precision and datum pickers, for OptionChip, OptionRow and OptionSheet.
import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '../../lib/bidi';
import { joinCaption } from '../../i18n/coordinateNames';
import {
  canFormatPosition,
  formatPosition,
  POSITION_FORMATS,
  PRECISION_DIGITS,
  usesOldLettering,
  type FormatOptions,
  type PrecisionDigits,
} from '../../lib/coordinates';
import {
  BUILT_IN_DATUMS,
  isOutsideDatumArea,
  listDatumsAround,
  WGS84_DATUM,
  type Datum,
  type Position,
} from '../../lib/geodesy';
import { useAppStore } from '../../store/StoresContext';
import type { Option } from '../../ui';
import { useCoordinateNames } from './useCoordinateNames';

export type OptionList<Value> = { title: string; options: Option<Value>[] };

export type FormatChoice = Pick<FormatOptions, 'format' | 'localGrid'>;

const BUILT_IN_CHOICES: FormatChoice[] = POSITION_FORMATS.flatMap((format) => (format === 'local' ? [] : { format }));

/** Greenwich, which every built-in format covers. */
const EXAMPLE_POSITION: Position = { latitude: 51.4778, longitude: -0.0014 };

/** Lists the formats and local grids, flagging those that do not cover `position`. `value` is the entry for `options`. */
export function useFormatList(
  options: FormatOptions,
  position: Position | null,
): OptionList<FormatChoice> & { value: FormatChoice | undefined } {
  const { t } = useTranslation('coordinates');
  const names = useCoordinateNames();
  const localGrids = useAppStore('referenceSystems', (state) => state.localGrids);
  const choices = [
    ...BUILT_IN_CHOICES,
    ...localGrids.map((localGrid): FormatChoice => ({ format: 'local', localGrid })),
  ];

  function describeChoice(choice: FormatChoice): string {
    const choiceOptions = { ...choice, precisionDigits: options.precisionDigits };
    if (position && !canFormatPosition(position, choiceOptions)) return t('outsideGrid');
    if (choice.localGrid) return names.describeDatum(choice);
    // U+2066 and U+2069 keep the groups in order within right-to-left text.
    return t('example', { text: isolateLeftToRight(formatPosition(EXAMPLE_POSITION, choiceOptions)) });
  }

  return {
    title: t('formatTitle'),
    value: choices.find(({ format, localGrid }) => format === options.format && localGrid === options.localGrid),
    options: choices.map((choice) => ({
      value: choice,
      label: names.getFormatName(choice),
      description: describeChoice(choice),
      section: choice.localGrid && t('localGrids'),
    })),
  };
}

export function usePrecisionList(): OptionList<PrecisionDigits> {
  const { t } = useTranslation('coordinates');
  const names = useCoordinateNames();
  return {
    title: t('precisionTitle'),
    options: [...PRECISION_DIGITS].reverse().map((digits) => ({
      value: digits,
      label: names.getPrecisionName(digits),
      description: t('figureCount', { figures: 2 * digits }),
    })),
  };
}

/** Lists WGS 84, the regions around `position`, the custom datums and then all other regions by datum. */
export function useDatumList(position: Position | null): OptionList<Datum> {
  const { t } = useTranslation('coordinates');
  const names = useCoordinateNames();
  const customDatums = useAppStore('referenceSystems', (state) => state.customDatums);
  const nearbyDatums = position ? listDatumsAround(position) : [];
  const otherDatums = BUILT_IN_DATUMS.filter((datum) => datum !== WGS84_DATUM && !nearbyDatums.includes(datum));

  function createOption(datum: Datum, section: string): Option<Datum> {
    const description = joinCaption(
      names.getDatumAccuracy(datum),
      usesOldLettering({ format: 'mgrs', datum }) && t('oldLetters'),
      position && isOutsideDatumArea(position, datum) && t('outsideArea'),
    );
    return { value: datum, label: names.getDatumName(datum), description, section };
  }

  return {
    title: t('datumTitle'),
    options: [
      { value: WGS84_DATUM, label: WGS84_DATUM.name, description: t('gpsDatum') },
      ...nearbyDatums.map((datum) => createOption(datum, t('aroundPosition'))),
      ...customDatums.map((datum) => createOption(datum, t('customDatums'))),
      ...otherDatums.map((datum) => createOption(datum, datum.name)),
    ],
  };
}
