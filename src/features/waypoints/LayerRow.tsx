import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Layer } from '../../lib/waypoints';
import { useAppStore } from '../../store/StoresContext';
import { iconSizes } from '../../theme';
import { IconButton, ListRow } from '../../ui';
import { LayerDot } from './LayerDot';
import { useLayerName } from './useLayerName';
import { useLayerToggle } from './useLayerToggle';

export function LayerRow({ layer, onPress }: { layer: Layer; onPress: () => void }): ReactElement {
  const { t } = useTranslation('waypoints');
  const count = useAppStore(
    'waypoints',
    (state) => state.waypoints.filter(({ layerId }) => layerId === layer.id).length,
  );
  const getLayerName = useLayerName();
  const getToggle = useLayerToggle();
  return (
    <ListRow
      title={getLayerName(layer)}
      subtitle={t('count', { count })}
      leading={<LayerDot color={layer.color} size={iconSizes.large} />}
      trailing={<IconButton {...getToggle(layer)} color={layer.isVisible ? 'primary' : 'textSecondary'} />}
      onPress={onPress}
    />
  );
}
