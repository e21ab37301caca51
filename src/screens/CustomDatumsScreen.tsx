import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCoordinateNames } from '../features/coordinates';
import { joinCaption } from '../i18n/coordinateNames';
import { findNamedEllipsoid, type Datum } from '../lib/geodesy';
import { useAppStore, useSetting } from '../store/StoresContext';
import { Button, EmptyState, ListRow, RowGroup, Screen, StatusPill } from '../ui';

export function CustomDatumsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'coordinates']);
  const navigation = useNavigation();
  const names = useCoordinateNames();
  const datums = useAppStore('referenceSystems', (state) => state.customDatums);
  const currentDatumId = useSetting('datumId');

  function getSummary(datum: Datum): string {
    const method = t(datum.convention === 'translation' ? 'datums.threeParameters' : `datums.${datum.convention}`);
    return joinCaption(findNamedEllipsoid(datum.ellipsoid)?.name, method, names.getDatumAccuracy(datum));
  }

  return (
    <Screen
      title={t('coordinates:customDatums')}
      footer={<Button label={t('datums.add')} icon="plus" onPress={() => navigation.navigate('DatumEditor', {})} />}
    >
      {datums.length === 0 ? (
        <EmptyState icon="earth-plus" title={t('datums.emptyTitle')} message={t('datums.emptyMessage')} />
      ) : (
        <RowGroup>
          {datums.map((datum) => (
            <ListRow
              key={datum.id}
              hasChevron
              title={datum.name}
              subtitle={getSummary(datum)}
              value={datum.id === currentDatumId && <StatusPill label={t('inUse')} tone="primary" />}
              onPress={() => navigation.navigate('DatumEditor', { datumId: datum.id })}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
