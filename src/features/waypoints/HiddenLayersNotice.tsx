import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStores } from '../../store/StoresContext';
import { spacing } from '../../theme';
import { Button, Row, Text } from '../../ui';
import { useReportedWrite } from './useReportedWrite';

export function HiddenLayersNotice({ waypointCount }: { waypointCount: number }): ReactElement {
  const { t } = useTranslation('waypoints');
  const stores = useStores();
  const reportWrite = useReportedWrite();

  function showAllLayers(): void {
    const { layers, updateLayer } = stores.layers.getState();
    const hiddenLayers = layers.filter((layer) => !layer.isVisible);
    void reportWrite(Promise.all(hiddenLayers.map((layer) => updateLayer(layer.id, { isVisible: true }))));
  }

  return (
    <Row isWrapping gap={0} style={styles.notice}>
      <Text variant="caption" color="textSecondary">
        {t('list.hidden', { count: waypointCount })}
      </Text>
      <Button variant="text" isCompact label={t('list.showAll')} onPress={showAllLayers} />
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { justifyContent: 'space-between', paddingStart: spacing.xs } });
