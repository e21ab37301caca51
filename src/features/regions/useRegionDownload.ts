import { useTranslation } from 'react-i18next';

import { estimateArea } from '../../lib/regions/areaTiles';
import { getRegionStatus, type RegionStatus } from '../../lib/regions/regionStatus';
import type { Region, StoredTiles } from '../../lib/regions/types';
import { useAppStore, useStores } from '../../store/StoresContext';
import type { IconName } from '../../ui';

export type RegionDownload = StoredTiles & {
  status: RegionStatus;
  tileCount: number;
  estimatedBytes: number;
  /** Null once the region is ready. */
  action: { label: string; icon: IconName; onPress: () => void } | null;
};

/** Re-renders the caller with each tile while `region` downloads. */
export function useRegionDownload(region: Region): RegionDownload {
  const { t } = useTranslation(['regions', 'common']);
  const { downloadRegion, cancelDownload } = useStores().regions.getState();
  const status = useAppStore('regions', (state) => getRegionStatus(region, state.queuedIds));
  const progress = useAppStore('regions', (state) => (state.queuedIds[0] === region.id ? state.progress : null));
  const { storedTileCount, sizeBytes } = progress ?? region;
  const { tileCount, sizeBytes: estimatedBytes } = estimateArea(region);

  const start = (): void => void downloadRegion(region.id);
  const cancel = { label: t('common:cancel'), icon: 'close', onPress: () => void cancelDownload(region.id) } as const;
  const actions: Record<RegionStatus, RegionDownload['action']> = {
    ready: null,
    downloading: cancel,
    queued: cancel,
    failed: { label: t('common:retry'), icon: 'refresh', onPress: start },
    stopped: { label: t('resume'), icon: 'download', onPress: start },
    notStarted: { label: t('download'), icon: 'download', onPress: start },
  };
  return { status, storedTileCount, sizeBytes, tileCount, estimatedBytes, action: actions[status] };
}
