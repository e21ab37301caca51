import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import { getFormatDatum, hasFixedDatum, type FormatOptions } from '../../lib/coordinates';
import { toFileName } from '../../lib/files/fileName';
import type { Position } from '../../lib/geodesy';
import { EXPORT_FORMATS, RECORD_KINDS, type ExportFormat, type ExportSelection } from '../../lib/interchange';
import { useStores } from '../../store/StoresContext';
import { Banner, Button, ChipRow, OptionChip, SegmentedControl, Sheet, Text } from '../../ui';
import { DatumChip, PrecisionChip, useFormatList, useFormatOptions } from '../coordinates';
import { DocumentCard } from './DocumentCard';
import { useTaskRunner } from './useTask';

type GridChipsProps = { options: FormatOptions; position: Position | null; onChange: (options: FormatOptions) => void };

function GridChips({ options, position, onChange }: GridChipsProps): ReactElement {
  return (
    <ChipRow>
      <OptionChip
        {...useFormatList(options, position)}
        onChange={({ format, localGrid }) => onChange({ ...options, format, localGrid })}
      />
      <PrecisionChip
        value={options.precisionDigits}
        onChange={(precisionDigits) => onChange({ ...options, precisionDigits })}
      />
      {!hasFixedDatum(options.format) && (
        <DatumChip
          value={getFormatDatum(options)}
          position={position}
          onChange={(datum) => onChange({ ...options, datum })}
        />
      )}
    </ChipRow>
  );
}

type ExportSheetProps = { selection: ExportSelection; title: string; onClose: () => void };

/** Mount it to show it. Closing it cancels a running export. `title` names the file. */
export function ExportSheet({ selection, title, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation('interchange');
  const { shareExport } = useStores().interchange.getState();
  const [format, setFormat] = useState<ExportFormat>('gpx');
  const [formatOptions, setFormatOptions] = useState(useFormatOptions());
  const [hasFailed, setHasFailed] = useState(false);
  const { fraction, runTask } = useTaskRunner();

  async function handleShare(): Promise<void> {
    setHasFailed(false);
    const isShared = await runTask(
      ({ signal }) => shareExport(selection, { format, title, formatOptions, signal }),
      () => setHasFailed(true),
    );
    if (isShared) onClose();
  }

  const counts = RECORD_KINDS.map((kind) => ({ kind, count: selection[kind]?.length ?? 0 }));
  const caption = joinCaption(...counts.map(({ kind, count }) => count > 0 && t(`counts.${kind}`, { count })));
  const footer = (
    <Button
      icon="share-variant-outline"
      label={t('export.share')}
      isLoading={fraction !== null}
      onPress={handleShare}
    />
  );
  return (
    <Sheet isVisible title={t('export.action')} footer={footer} onClose={onClose}>
      <DocumentCard icon="file-export-outline" name={toFileName(title, format)} caption={caption} />
      <SegmentedControl
        label={t('export.format')}
        options={EXPORT_FORMATS.map((value) => ({ value, label: value.toUpperCase() }))}
        value={format}
        onChange={setFormat}
      />
      <Text color="textSecondary">{t(`export.formats.${format}`)}</Text>
      {format === 'csv' && (
        <GridChips
          options={formatOptions}
          position={selection.waypoints?.[0]?.position ?? null}
          onChange={setFormatOptions}
        />
      )}
      {hasFailed && <Banner tone="error" message={t('export.failed')} />}
    </Sheet>
  );
}
