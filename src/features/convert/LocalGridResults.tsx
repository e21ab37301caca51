import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildLocalGridRows } from '../../lib/conversion';
import { useAppStore } from '../../store/StoresContext';
import { Button, EmptyState, RowGroup } from '../../ui';
import { useCoordinateNames } from '../coordinates';
import { ConversionRowView } from './ConversionRowView';
import type { ResultsProps } from './FormatResults';

export function LocalGridResults({ position, mainOptions, ...actions }: ResultsProps): ReactElement {
  const { t } = useTranslation('convert');
  const names = useCoordinateNames();
  const navigation = useNavigation();
  const localGrids = useAppStore('referenceSystems', (state) => state.localGrids);
  const rows = buildLocalGridRows(position, mainOptions, localGrids);
  const addAction = {
    label: t('addLocalGrid'),
    icon: 'plus',
    onPress: () => navigation.navigate('LocalGrids'),
  } as const;

  if (rows.length === 0) {
    return (
      <EmptyState icon="grid" title={t('noLocalGridsTitle')} message={t('noLocalGridsMessage')} action={addAction} />
    );
  }
  return (
    <>
      <RowGroup>
        {rows.map((row) => (
          <ConversionRowView
            key={row.id}
            row={row}
            label={names.getFormatName(row.options)}
            caption={names.describeDatum(row.options)}
            {...actions}
          />
        ))}
      </RowGroup>
      <Button variant="text" {...addAction} />
    </>
  );
}
