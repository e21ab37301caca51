import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getViewArea } from '../../lib/regions/downloadPlan';
import { useStores } from '../../store/StoresContext';
import { Button, useSnackbar } from '../../ui';
import type { MapController } from '../map/mapController';
import { useRegionText } from './useRegionText';

/** The map never requests tiles by itself, so the user fetches a view to find an area. */
export function ViewDownloadButton({ controller }: { controller: MapController }): ReactElement {
  const { t } = useTranslation(['regions', 'common']);
  const { regions } = useStores();
  const showSnackbar = useSnackbar();
  const { formatFailure } = useRegionText();
  const [viewId, setViewId] = useState<string | null>(null);

  async function downloadView(): Promise<void> {
    const { createRegions, deleteRegions, downloadRegion } = regions.getState();
    try {
      const area = getViewArea(controller.store.getState().viewport);
      const [{ id }] = await createRegions([{ ...area, kind: 'view', name: '' }]);
      setViewId(id);
      await downloadRegion(id);
      const view = regions.getState().regions.find((region) => region.id === id);
      if (view?.failure) showSnackbar({ message: formatFailure(view.failure), tone: 'error' });
      if (view?.storedTileCount === 0) await deleteRegions([id]);
    } catch {
      showSnackbar({ message: t('common:saveFailed'), tone: 'error' });
    }
    setViewId(null);
  }

  return (
    <Button
      isCompact
      variant="tonal"
      icon={viewId ? 'close' : 'map-search-outline'}
      label={viewId ? t('views.cancel') : t('views.download')}
      onPress={viewId ? () => regions.getState().cancelDownload(viewId) : downloadView}
    />
  );
}
