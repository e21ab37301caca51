import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AveragingPanel } from '../features/averaging/AveragingPanel';
import { useAveragingSession } from '../features/averaging/useAveragingSession';
import { LocationNotice } from '../features/location/LocationNotice';
import { useAppStore } from '../store/StoresContext';
import { spacing } from '../theme';
import { Button, Row, Screen } from '../ui';

export function AveragingScreen(): ReactElement {
  const { t } = useTranslation('position');
  const { canSave, saveAverage, restart, newWaypointSheet } = useAveragingSession();
  const isCollecting = useAppStore('averaging', (state) => state.isCollecting);
  const toggleCollecting = useAppStore('averaging', (state) => (state.isCollecting ? state.stop : state.start));

  const buttons = (
    <Row gap={spacing.md} isWrapping>
      <Button
        variant="tonal"
        icon={isCollecting ? 'stop' : 'play'}
        label={t(isCollecting ? 'averaging.stop' : 'averaging.resume')}
        onPress={toggleCollecting}
        style={styles.button}
      />
      <Button
        icon="map-marker-plus-outline"
        label={t('averaging.save')}
        isDisabled={!canSave}
        onPress={saveAverage}
        style={styles.button}
      />
    </Row>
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

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
