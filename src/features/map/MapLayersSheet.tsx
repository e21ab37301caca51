import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../store/StoresContext';
import { ChipRow, RowGroup, SectionHeader, Sheet, SwitchRow, Text } from '../../ui';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { LayerChips } from '../waypoints/LayerChips';

const SWITCHES = [
  { setting: 'isMapGridVisible', titleKey: 'layers.grid', icon: 'grid' },
  { setting: 'isMapContoursVisible', titleKey: 'layers.contours', icon: 'waves' },
  { setting: 'isMapHillshadeVisible', titleKey: 'layers.hillshade', icon: 'terrain' },
] as const;

export function MapLayersSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('map');
  const settings = useAppStore('settings', (state) => state.settings);
  const updateSettings = useUpdateSettings();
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
