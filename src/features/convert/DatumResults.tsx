import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import { buildDatumRows, DATUM_FORMATS } from '../../lib/conversion';
import { getFormatDatum, hasFixedDatum, usesOldLettering, type PositionFormat } from '../../lib/coordinates';
import type { Datum } from '../../lib/geodesy';
import { findDatum } from '../../lib/referenceSystems';
import { useAppStore } from '../../store/StoresContext';
import { ChipRow, OptionChip, RowGroup } from '../../ui';
import { useCoordinateNames, useDatumList } from '../coordinates';
import { ConversionRowView } from './ConversionRowView';
import type { ResultsProps } from './FormatResults';

/** What the user chose in this section. The screen holds it, so it outlasts a half-typed coordinate. */
export type DatumChoices = { format?: PositionFormat; extraDatumId?: string };

type DatumResultsProps = ResultsProps & {
  inputDatum: Datum;
  choices: DatumChoices;
  onChangeChoices: (choices: DatumChoices) => void;
};

export function DatumResults({
  position,
  mainOptions,
  inputDatum,
  choices,
  onChangeChoices,
  ...actions
}: DatumResultsProps): ReactElement {
  const { t } = useTranslation(['convert', 'coordinates']);
  const names = useCoordinateNames();
  const customDatums = useAppStore('referenceSystems', (state) => state.customDatums);
  const datumList = useDatumList(position);

  const format = choices.format ?? (hasFixedDatum(mainOptions.format) ? 'mgrs' : mainOptions.format);
  const extraDatum = choices.extraDatumId === undefined ? undefined : findDatum(choices.extraDatumId, customDatums);
  const chosenDatums = [extraDatum, mainOptions.datum, inputDatum, ...customDatums].filter(
    (datum) => datum !== undefined,
  );
  const rows = buildDatumRows(position, { format, precisionDigits: mainOptions.precisionDigits }, chosenDatums);

  return (
    <>
      <ChipRow>
        <OptionChip
          title={t('coordinates:formatTitle')}
          options={DATUM_FORMATS.map((value) => ({ value, label: names.getFormatName({ format: value }) }))}
          value={format}
          onChange={(nextFormat) => onChangeChoices({ ...choices, format: nextFormat })}
        />
        <OptionChip
          title={t('otherDatum')}
          options={datumList.options}
          value={extraDatum}
          onChange={(datum) => onChangeChoices({ ...choices, extraDatumId: datum.id })}
        />
      </ChipRow>
      <RowGroup>
        {rows.map((row) => {
          const datum = getFormatDatum(row.options);
          const caption = joinCaption(
            names.getDatumAccuracy(datum),
            usesOldLettering(row.options) && t('coordinates:oldLetters'),
          );
          return (
            <ConversionRowView
              key={row.id}
              row={row}
              label={names.getDatumName(datum)}
              caption={caption}
              {...actions}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
