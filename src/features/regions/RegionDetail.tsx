import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getBoundsOutline } from '../../lib/regions/selectionFrame';
import type { Region } from '../../lib/regions/types';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useStores } from '../../store/StoresContext';
import { Button, ButtonRow, Card, NamePromptSheet, Readout, ReadoutRow, Row, Screen, Text } from '../../ui';
import { LineOverlay } from '../map/LineOverlay';
import { TopoMap } from '../map/TopoMap';
import { useFormatters } from '../units/useFormatters';
import { DownloadProgress } from './DownloadProgress';
import { RegionStatusPill } from './RegionStatusPill';
import { useDeleteRegions } from './useDeleteRegions';
import { useRegionDownload } from './useRegionDownload';
import { useRegionText } from './useRegionText';

export function RegionDetail({ region }: { region: Region }): ReactElement {
  const { t } = useTranslation(['regions', 'common']);
  const { regions } = useStores();
  const openTab = useOpenTab();
  const deleteRegions = useDeleteRegions();
  const { formatByteSize, formatNumber } = useFormatters();
  const { formatExtent } = useRegionText();
  const download = useRegionDownload(region);
  const { status, action } = download;
  const [isRenaming, setIsRenaming] = useState(false);
  const outlines = useMemo(() => [getBoundsOutline(region.bounds)], [region.bounds]);
  const size = formatByteSize(status === 'ready' ? download.sizeBytes : download.estimatedBytes);

  return (
    <Screen
      title={region.name}
      actions={[
        { icon: 'pencil-outline', label: t('common:rename'), onPress: () => setIsRenaming(true) },
        { icon: 'delete-outline', label: t('common:delete'), onPress: () => deleteRegions([region.id], region.name) },
      ]}
      footer={
        <ButtonRow>
          <Button
            variant={action ? 'tonal' : 'primary'}
            icon="map-outline"
            label={t('showOnMap')}
            onPress={() => openTab('Map', { bounds: region.bounds })}
          />
          {action && <Button {...action} />}
        </ButtonRow>
      }
    >
      <Card>
        <Row isWrapping style={styles.summary}>
          <Text variant="rowTitle">{formatExtent(region.bounds)}</Text>
          <RegionStatusPill status={status} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('zoomRange', { min: region.minZoom, max: region.maxZoom })}
        </Text>
        {action && <DownloadProgress region={region} download={download} />}
      </Card>
      <Card isPadded={false} style={styles.map}>
        <TopoMap isInteractive={false} fitPositions={outlines[0]}>
          <LineOverlay id="region" lines={outlines} />
        </TopoMap>
      </Card>
      <ReadoutRow>
        <Readout label={t('tiles')} value={formatNumber(download.tileCount, 0)} />
        <Readout label={status === 'ready' ? t('size') : t('estimatedSize')} value={size.value} unit={size.unit} />
      </ReadoutRow>
      <NamePromptSheet
        isVisible={isRenaming}
        title={t('common:rename')}
        initialName={region.name}
        onClose={() => setIsRenaming(false)}
        onSubmit={(name) => regions.getState().renameRegion(region.id, name)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 220 },
  summary: { justifyContent: 'space-between' },
});
