import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStoredPrecision } from '../../lib/conversion';
import { resolveFormatOptions, type FormatOptions } from '../../lib/coordinates';
import { useOpenTab } from '../../navigation/useOpenTab';
import { SegmentedControl } from '../../ui';
import type { CoordinateInputState } from '../coordinateInput';
import { FormatNotice, useCoordinateNames } from '../coordinates';
import { useTextActions } from '../textActions/useTextActions';
import { useNewWaypointSheet } from '../waypoints/useNewWaypointSheet';
import { DatumResults, type DatumChoices } from './DatumResults';
import { FormatResults } from './FormatResults';
import { LocalGridResults } from './LocalGridResults';
import { MainResultCard } from './MainResultCard';
import { useRecordConversion } from './useRecordConversion';

const SECTIONS = ['formats', 'datums', 'localGrids'] as const;

type ConversionResultsProps = { input: CoordinateInputState; options: FormatOptions };

/** The results for the input's reading. It stays mounted without one, so the chosen section survives typing. */
export function ConversionResults({ input, options }: ConversionResultsProps): ReactElement | null {
  const { t } = useTranslation('convert');
  const names = useCoordinateNames();
  const openTab = useOpenTab();
  const { copyText, shareText } = useTextActions();
  const { openNewWaypoint, newWaypointSheet } = useNewWaypointSheet();
  const recordConversion = useRecordConversion(input);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('formats');
  const [datumChoices, setDatumChoices] = useState<DatumChoices>({});

  const { reading } = input;
  if (!reading) return null;
  const { position } = reading;
  const mainOptions = resolveFormatOptions(position, options);

  function withRecording<Arguments extends unknown[]>(
    action: (...values: Arguments) => unknown,
  ): (...values: Arguments) => void {
    return (...values) => {
      recordConversion();
      action(...values);
    };
  }

  const actions = {
    onCopy: withRecording((rowOptions: FormatOptions) => copyText(names.formatWithDatum(position, rowOptions))),
    onShare: withRecording((rowOptions: FormatOptions) => shareText(names.formatWithDatum(position, rowOptions))),
  };
  const resultsProps = { position, mainOptions, ...actions };

  return (
    <>
      <MainResultCard
        reading={reading}
        options={mainOptions}
        onShowOnMap={withRecording(() => openTab('Map', { position }))}
        onSave={withRecording(() => openNewWaypoint({ position, precisionDigits: getStoredPrecision(reading) }))}
        {...actions}
      />
      <FormatNotice position={position} options={options} />
      <SegmentedControl
        label={t('results')}
        options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'formats' && <FormatResults {...resultsProps} />}
      {section === 'datums' && (
        <DatumResults
          {...resultsProps}
          inputDatum={input.datum}
          choices={datumChoices}
          onChangeChoices={setDatumChoices}
        />
      )}
      {section === 'localGrids' && <LocalGridResults {...resultsProps} />}
      {newWaypointSheet}
    </>
  );
}
