import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { POSITION_SOURCES, type ColumnMapping, type CsvLayout, type PositionSource } from '../../lib/interchange';
import { OptionRow, RowGroup, SegmentedControl, type Option } from '../../ui';

const POSITION_FIELDS = {
  latitudeLongitude: ['latitude', 'longitude'],
  grid: ['grid'],
  utm: ['zone', 'band', 'easting', 'northing'],
} as const satisfies Record<PositionSource, string[]>;
const OPTIONAL_FIELDS = ['altitude', 'symbol', 'note', 'datum'] as const;

const UNUSED_COLUMN = -1;
const MAX_COLUMN_COUNT = 200;
const MAX_SAMPLE_LENGTH = 60;

type ColumnMappingEditorProps = {
  layout: CsvLayout;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
};

export function ColumnMappingEditor({ layout, mapping, onChange }: ColumnMappingEditorProps): ReactElement {
  const { t } = useTranslation('interchange');
  const options: Option<number>[] = [
    { value: UNUSED_COLUMN, label: t('csv.notUsed') },
    ...layout.headers.slice(0, MAX_COLUMN_COUNT).map((header, index) => ({
      value: index,
      label: header.trim().slice(0, MAX_SAMPLE_LENGTH) || t('csv.column', { number: index + 1 }),
      description: layout.sampleRow[index]?.slice(0, MAX_SAMPLE_LENGTH),
    })),
  ];

  return (
    <>
      <SegmentedControl
        label={t('csv.source')}
        options={POSITION_SOURCES.map((source) => ({ value: source, label: t(`csv.sources.${source}`) }))}
        value={mapping.source}
        onChange={(source) => onChange({ ...mapping, source })}
      />
      <RowGroup>
        {(['name', ...POSITION_FIELDS[mapping.source], ...OPTIONAL_FIELDS] as const).map((field) => (
          <OptionRow
            key={field}
            title={t(`csv.fields.${field}`)}
            options={options}
            value={mapping.columns[field] ?? UNUSED_COLUMN}
            onChange={(index) =>
              onChange({
                ...mapping,
                columns: { ...mapping.columns, [field]: index === UNUSED_COLUMN ? undefined : index },
              })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
