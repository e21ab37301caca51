import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AveragingPanel } from '../features/averaging/AveragingPanel';
import { useAveragingSession } from '../features/averaging/useAveragingSession';
import { LocationNotice } from '../features/location/LocationNotice';
import { ButtonPair } from '../features/position/ButtonPair';
import { useAppStore } from '../store/StoresContext';
import { Screen } from '../ui';

export function AveragingScreen(): ReactElement {
  const { t } = useTranslation('position');
  const { canSave, saveAverage, restart, newWaypointSheet } = useAveragingSession();
  const isCollecting = useAppStore('averaging', (state) => state.isCollecting);
  const toggleCollecting = useAppStore('averaging', (state) => (state.isCollecting ? state.stop : state.start));

  const buttons = (
    <ButtonPair
      secondary={{
        icon: isCollecting ? 'stop' : 'play',
        label: t(isCollecting ? 'averaging.stop' : 'averaging.resume'),
        onPress: toggleCollecting,
      }}
      primary={{
        icon: 'map-marker-plus-outline',
        label: t('averaging.save'),
        isDisabled: !canSave,
        onPress: saveAverage,
      }}
    />
  );

  return (
    <Screen
      title={t('averaging.title')}
      actions={[{ icon: 'restart', label: t('averaging.restart'), onPress: restart }]}
      footer={buttons}
    >
      <LocationNotice />
      <AveragingPanel />
      {newWaypointSheet}
    </Screen>
  );
}
