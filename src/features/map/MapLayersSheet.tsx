import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../store/StoresContext';
import { ChipRow, ListRow, RowGroup, SectionHeader, Sheet, SwitchRow, Text } from '../../ui';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { LayerChips } from '../waypoints/LayerChips';

const SWITCHES = [
  { setting: 'isMapGridVisible', titleKey: 'layers.grid', icon: 'grid' },
  { setting: 'isMapContoursVisible', titleKey: 'layers.contours', icon: 'waves' },
  { setting: 'isMapHillshadeVisible', titleKey: 'layers.hillshade', icon: 'terrain' },
] as const;

export function MapLayersSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['map', 'regions']);
  const navigation = useNavigation();
  const settings = useAppStore('settings', (state) => state.settings);
  const updateSettings = useUpdateSettings();

  function openRegions(): void {
    onClose();
    navigation.navigate('Regions');
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('layers.title')}>
      <RowGroup>
        {SWITCHES.map(({ setting, titleKey, icon }) => (
          <SwitchRow
            key={setting}
            title={t(titleKey)}
            icon={icon}
            value={settings[setting]}
            onChange={(value) => updateSettings({ [setting]: value })}
          />
        ))}
        <ListRow hasChevron icon="download-box-outline" title={t('regions:title')} onPress={openRegions} />
      </RowGroup>
      <SectionHeader title={t('layers.waypoints')} />
      <ChipRow>
        <LayerChips />
      </ChipRow>
      <Text variant="caption" color="textSecondary">
        {t('layers.credits')}
      </Text>
    </Sheet>
  );
}
