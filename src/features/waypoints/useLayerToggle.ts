import { useTranslation } from 'react-i18next';

import type { Layer } from '../../lib/waypoints';
import { useStores } from '../../store/StoresContext';
import type { Action } from '../../ui';
import { useLayerName } from './useLayerName';
import { useReportedWrite } from './useReportedWrite';

/** Returns a function that gives the action which shows or hides a layer. */
export function useLayerToggle(): (layer: Layer) => Required<Action> {
  const { t } = useTranslation('waypoints');
  const { layers } = useStores();
  const getLayerName = useLayerName();
  const reportWrite = useReportedWrite();
  return (layer) => ({
    label: t(layer.isVisible ? 'layer.hide' : 'layer.show', { name: getLayerName(layer) }),
    icon: layer.isVisible ? 'eye-outline' : 'eye-off-outline',
    onPress: () => void reportWrite(layers.getState().updateLayer(layer.id, { isVisible: !layer.isVisible })),
  });
}
