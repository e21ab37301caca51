import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrowsedTilesRow } from '../features/regions/BrowsedTilesRow';
import { RegionCard } from '../features/regions/RegionCard';
import { useFreeSpaceBytes } from '../features/regions/useFreeSpaceBytes';
import { useFormatters } from '../features/units/useFormatters';
import { useAppStore } from '../store/StoresContext';
import { EmptyState, FloatingButton, Screen, SectionHeader } from '../ui';

export function RegionsScreen(): ReactElement {
  const { t } = useTranslation('regions');
  const navigation = useNavigation();
  const { formatByteSize } = useFormatters();
  const freeSpaceBytes = useFreeSpaceBytes();
  const records = useAppStore('regions', (state) => state.regions);
  const regions = records.filter(({ kind }) => kind === 'region');
  const views = records.filter(({ kind }) => kind === 'view');
  const addAction = {
    label: t('add'),
    icon: 'plus',
    onPress: () => navigation.navigate('RegionPicker', { isOpenedFromList: true }),
  } as const;

  return (
    <Screen title={t('title')} floatingAction={regions.length > 0 && <FloatingButton {...addAction} />}>
      {regions.length === 0 ? (
        <EmptyState icon="map-outline" title={t('empty.title')} message={t('empty.message')} action={addAction} />
      ) : (
        <SectionHeader
          title={t('areas')}
          detail={freeSpaceBytes === null ? undefined : t('storage', { size: formatByteSize(freeSpaceBytes).text })}
        />
      )}
      {regions.map((region) => (
        <RegionCard key={region.id} region={region} />
      ))}
      {views.length > 0 && <BrowsedTilesRow views={views} />}
    </Screen>
  );
}
