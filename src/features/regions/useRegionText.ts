import { useTranslation } from 'react-i18next';

import type { MapBounds } from '../../lib/map/types';
import { measureBounds } from '../../lib/regions/selectionFrame';
import { DOWNLOAD_LIMITS } from '../../lib/regions/tileServers';
import type { DownloadFailure } from '../../lib/regions/types';
import { useFormatters } from '../units/useFormatters';

type RegionText = {
  formatExtent: (bounds: MapBounds) => string;
  formatFailure: (failure: DownloadFailure) => string;
};

export function useRegionText(): RegionText {
  const { t } = useTranslation('regions');
  const { formatByteSize, formatDistance } = useFormatters();
  return {
    formatExtent(bounds) {
      const { widthM, heightM } = measureBounds(bounds);
      return t('extent', { width: formatDistance(widthM).text, height: formatDistance(heightM).text });
    },
    formatFailure: (failure) => t(`failure.${failure}`, { size: formatByteSize(DOWNLOAD_LIMITS.sizeBytes).text }),
  };
}
