import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getReadingDatum } from '../../lib/conversion';
import { hasFixedDatum } from '../../lib/coordinates';
import { ChipRow, OptionChip, type Option } from '../../ui';
import { useCoordinateNames, useDatumList, useFormatList, type FormatChoice } from '../coordinates';
import type { CoordinateInputState } from './useCoordinateInput';

type InputChipsProps = { input: CoordinateInputState; hasDatumChip: boolean; children?: ReactNode };

/** The detected or forced format, and the datum that the text is read on. */
export function InputChips({ input, hasDatumChip, children }: InputChipsProps): ReactElement {
  const { t } = useTranslation('coordinateInput');
  const names = useCoordinateNames();
  const { reading, formatChoice } = input;
  const formatList = useFormatList({ format: 'mgrs', precisionDigits: 4, ...formatChoice }, null);
  const datumList = useDatumList(input.readings[0]?.position ?? input.referencePosition);

  const shownFormat = formatChoice ?? reading;
  const formatOptions: Option<FormatChoice | undefined>[] = [
    { value: undefined, label: t('detectFormat'), description: t('detectFormatHint') },
    ...formatList.options,
  ];
  const shownDatum = reading ? getReadingDatum(reading, input.datum) : input.datum;
  const isDatumFixed = shownDatum !== input.datum || (shownFormat !== undefined && hasFixedDatum(shownFormat.format));

  return (
    <ChipRow>
      <OptionChip
        title={t('inputFormat')}
        label={shownFormat && names.getFormatName(shownFormat)}
        icon={formatChoice ? 'lock-outline' : reading && 'check'}
        isSelected={shownFormat !== undefined}
        options={formatOptions}
        value={formatChoice && formatList.value}
        onChange={input.setFormatChoice}
      />
      {hasDatumChip && (
        <OptionChip
          title={t('inputDatum')}
          options={datumList.options}
          value={shownDatum}
          isDisabled={isDatumFixed}
          onChange={input.setDatum}
        />
      )}
      {children}
    </ChipRow>
  );
}
