import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuidanceSettings } from '../features/guidance/GuidanceSettings';
import { TileServerSettings } from '../features/regions/TileServerSettings';
import { AppSettings } from '../features/settings/AppSettings';
import { CoordinateSettings } from '../features/settings/CoordinateSettings';
import { MeasurementSettings } from '../features/settings/MeasurementSettings';
import { Screen, SectionHeader } from '../ui';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'guidance', 'regions']);
  return (
    <Screen title={t('title')}>
      <SectionHeader title={t('sections.coordinates')} />
      <CoordinateSettings />
      <SectionHeader title={t('sections.measurement')} />
      <MeasurementSettings />
      <SectionHeader title={t('guidance:title')} />
      <GuidanceSettings />
      <SectionHeader title={t('regions:title')} />
      <TileServerSettings />
      <SectionHeader title={t('sections.app')} />
      <AppSettings />
    </Screen>
  );
}
