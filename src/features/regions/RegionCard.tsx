import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import type { Region } from '../../lib/regions/types';
import { iconSizes, spacing } from '../../theme';
import { Card, Icon, IconButton, Row, Text, Touchable } from '../../ui';
import { useFormatters } from '../units/useFormatters';
import { DownloadProgress } from './DownloadProgress';
import { RegionStatusPill } from './RegionStatusPill';
import { useRegionDownload } from './useRegionDownload';
import { useRegionText } from './useRegionText';

export function RegionCard({ region }: { region: Region }): ReactElement {
  const { t } = useTranslation('regions');
  const navigation = useNavigation();
  const { formatByteSize } = useFormatters();
  const { formatExtent } = useRegionText();
  const download = useRegionDownload(region);
  const { status, action } = download;
  const details = [
    formatExtent(region.bounds),
    t('zoomRange', { min: region.minZoom, max: region.maxZoom }),
    status === 'ready'
      ? formatByteSize(download.sizeBytes).text
      : t('approximate', { size: formatByteSize(download.estimatedBytes).text }),
  ];

  return (
    <Card isPadded={false}>
      <Touchable onPress={() => navigation.navigate('RegionDetail', { regionId: region.id })} style={styles.header}>
        <View style={styles.summary}>
          <Row isWrapping style={styles.titleRow}>
            <Text variant="rowTitle">{region.name}</Text>
            <RegionStatusPill status={status} />
          </Row>
          <Text variant="caption" color="textSecondary">
            {joinCaption(...details)}
          </Text>
        </View>
        <Icon name="chevron-right" size={iconSizes.medium} color="textSecondary" />
      </Touchable>
      {action && (
        <Row gap={spacing.md} style={styles.download}>
          <DownloadProgress region={region} download={download} />
          <IconButton
            variant="tonal"
            icon={action.icon}
            label={t('actionFor', { action: action.label, name: region.name })}
            onPress={action.onPress}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingVertical: spacing.md,
  },
  summary: { flex: 1, gap: spacing.xs },
  titleRow: { justifyContent: 'space-between' },
  download: { alignItems: 'flex-start', paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
