import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Region } from '../../lib/regions/types';
import { getFormatLocale } from '../../lib/units/number';
import { useAppStore } from '../../store/StoresContext';
import { spacing } from '../../theme';
import { ProgressBar, Text } from '../../ui';
import { useClockValue } from '../time/useClockValue';
import { useFormatters } from '../units/useFormatters';
import type { RegionDownload } from './useRegionDownload';
import { useRegionText } from './useRegionText';

type DownloadProgressProps = { region: Region; download: RegionDownload };

/** Says why a download is waiting or has stopped. */
function useDownloadNote({ region, download: { status } }: DownloadProgressProps): string | null {
  const { t, i18n } = useTranslation('regions');
  const { formatFailure } = useRegionText();
  const isSlow = useAppStore('map', (state) => state.isTileRequestSlow);
  const retryAtMs = useAppStore('regions', (state) => Math.max(0, ...Object.values(state.retryTimesMs)));
  const isRateLimited = useClockValue((nowMs) => nowMs < retryAtMs);

  if (status === 'queued') return null;
  if (isRateLimited && (status === 'downloading' || region.failure === 'rateLimited')) {
    const format = new Intl.DateTimeFormat(getFormatLocale(i18n.language), { timeStyle: 'medium', hourCycle: 'h23' });
    return t('retryAt', { time: format.format(retryAtMs) });
  }
  if (status === 'downloading') return isSlow ? t('slow') : t('keepOpen');
  return region.failure && formatFailure(region.failure);
}

export function DownloadProgress({ region, download }: DownloadProgressProps): ReactElement {
  const { t } = useTranslation('regions');
  const { formatNumber } = useFormatters();
  const { status, storedTileCount, tileCount } = download;
  const note = useDownloadNote({ region, download });
  const progressText = t('progress', { stored: formatNumber(storedTileCount, 0), total: formatNumber(tileCount, 0) });
  return (
    <View style={styles.progress}>
      <Text variant="captionStrong">{progressText}</Text>
      <ProgressBar fraction={storedTileCount / tileCount} label={progressText} />
      {note && (
        <Text variant="caption" color={status === 'failed' ? 'error' : 'textSecondary'}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ progress: { flexGrow: 1, flexBasis: 'auto', flexShrink: 1, gap: spacing.xs + 2 } });
