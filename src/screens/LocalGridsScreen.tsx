import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatOptions } from '../features/coordinates';
import { PresetSheet } from '../features/referenceSystems/PresetSheet';
import { useGridSummary } from '../features/referenceSystems/useGridSummary';
import { useAppStore } from '../store/StoresContext';
import { Button, ButtonRow, EmptyState, ListRow, RowGroup, Screen, StatusPill } from '../ui';

export function LocalGridsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'coordinates']);
  const navigation = useNavigation();
  const getGridSummary = useGridSummary();
  const grids = useAppStore('referenceSystems', (state) => state.localGrids);
  const currentGrid = useFormatOptions().localGrid;
  const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);

  const footer = (
    <ButtonRow>
      <Button
        variant="tonal"
        label={t('grids.addParameters')}
        onPress={() => navigation.navigate('LocalGridEditor', {})}
      />
      <Button label={t('grids.addPreset')} icon="plus" onPress={() => setIsPresetSheetOpen(true)} />
    </ButtonRow>
  );

  return (
    <Screen title={t('coordinates:localGrids')} footer={footer}>
      {grids.length === 0 ? (
        <EmptyState icon="view-grid-plus-outline" title={t('grids.emptyTitle')} message={t('grids.emptyMessage')} />
      ) : (
        <RowGroup>
          {grids.map((grid) => (
            <ListRow
              key={grid.id}
              hasChevron
              title={grid.name}
              subtitle={getGridSummary(grid)}
              value={grid === currentGrid && <StatusPill label={t('inUse')} tone="primary" />}
              onPress={() => navigation.navigate('LocalGridEditor', { localGridId: grid.id })}
            />
          ))}
        </RowGroup>
      )}
      <PresetSheet
        isVisible={isPresetSheetOpen}
        onClose={() => setIsPresetSheetOpen(false)}
        onPick={(preset) => navigation.navigate('LocalGridEditor', { presetId: preset.id })}
      />
    </Screen>
  );
}
