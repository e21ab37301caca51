import { useTranslation } from 'react-i18next';

import type { Layer } from '../../lib/waypoints';

export function useLayerName(): (layer: Layer | undefined) => string {
  const { t } = useTranslation('waypoints');
  return (layer) => layer?.name || t('layer.defaultName');
}
