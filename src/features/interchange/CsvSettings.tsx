import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import { isOutsideDatumArea, WGS84_DATUM } from '../../lib/geodesy';
import { REQUIRED_FIELDS, type CsvLayout, type CsvOptions, type ImportResult } from '../../lib/interchange';
import { Banner, ListRow, OptionRow, RowGroup, Sheet } from '../../ui';
import { useDatumList } from '../coordinates';
import { ColumnMappingEditor } from './ColumnMappingEditor';

const HEMISPHERES = ['N', 'S'] as const;
const AUTOMATIC_ENCODING = '';
const ENCODINGS = [
  'UTF-8',
  'Windows-1250',
  'Windows-1251',
  'Windows-1252',
  'Windows-1253',
  'Windows-1254',
  'Windows-1255',
  'Windows-1256',
  'Windows-1257',
  'Shift_JIS',
  'GB18030',
  'Big5',
  'EUC-KR',
];

type CsvSettingsProps = {
  layout: CsvLayout;
  /** Undefined while the mapping is incomplete. */
  result: ImportResult | undefined;
  options: CsvOptions;
  onChange: (changes: CsvOptions) => void;
};

export function CsvSettings({ layout, result, options, onChange }: CsvSettingsProps): ReactElement {
  const { t } = useTranslation(['interchange', 'common']);
  const [isMappingOpen, setIsMappingOpen] = useState(false);
  const { datum = WGS84_DATUM, mapping = layout.mapping, hemisphere, encoding = AUTOMATIC_ENCODING } = options;
  const datumList = useDatumList(result?.waypoints[0]?.position ?? null);
  const hasPointOutsideDatum = useMemo(
    () => result?.waypoints.some(({ position }) => isOutsideDatumArea(position, datum)),
    [result, datum],
  );
  const needsHemisphere =
    hemisphere !== undefined || result?.skippedRows.some(({ reason }) => reason === 'ambiguousHemisphere');
  const mappedHeaders = REQUIRED_FIELDS[mapping.source].map((field) => {
    const index = mapping.columns[field];
    return index !== undefined && (layout.headers[index] || t('csv.column', { number: index + 1 }));
  });

  return (
    <>
      <RowGroup>
        <ListRow
          hasChevron
          icon="table-column"
          title={t('csv.columns')}
          subtitle={joinCaption(...mappedHeaders) || t('common:none')}
          onPress={() => setIsMappingOpen(true)}
        />
        <OptionRow {...datumList} icon="earth" value={datum} onChange={(value) => onChange({ datum: value })} />
        {needsHemisphere && (
          <OptionRow
            icon="compass-outline"
            title={t('csv.hemisphere')}
            options={HEMISPHERES.map((value) => ({ value, label: t(`csv.hemispheres.${value}`) }))}
            value={hemisphere}
            onChange={(value) => onChange({ hemisphere: value })}
          />
        )}
        <OptionRow
          icon="translate"
          title={t('csv.encoding')}
          options={[
            { value: AUTOMATIC_ENCODING, label: t('csv.automatic') },
            ...ENCODINGS.map((value) => ({ value, label: value })),
          ]}
          value={encoding}
          onChange={(value) => onChange({ encoding: value || undefined })}
        />
      </RowGroup>
      {hasPointOutsideDatum && <Banner tone="warning" message={t('csv.outsideDatumArea')} />}
      <Sheet
        isVisible={isMappingOpen}
        title={t('csv.columns')}
        headerAction={{ label: t('common:done'), onPress: () => setIsMappingOpen(false) }}
        onClose={() => setIsMappingOpen(false)}
      >
        <ColumnMappingEditor layout={layout} mapping={mapping} onChange={(value) => onChange({ mapping: value })} />
      </Sheet>
    </>
  );
}
