import type { ReactElement } from 'react';

import { useAppStore } from '../../store/StoresContext';
import { useAppTheme } from '../../theme';
import { getLayerColor } from '../../theme/layerColors';
import { Chip } from '../../ui';
import { useLayerName } from './useLayerName';
import { useLayerToggle } from './useLayerToggle';

/** One visibility toggle per layer, without a container: put it in a ChipRow or a horizontal ScrollView. */
export function LayerChips(): ReactElement[] {
  const layers = useAppStore('layers', (state) => state.layers);
  const themeName = useAppTheme().name;
  const getLayerName = useLayerName();
  const getToggle = useLayerToggle();
  return layers.map((layer) => {
    const { label, icon, onPress } = getToggle(layer);
    return (
      <Chip
        key={layer.id}
        label={getLayerName(layer)}
        accessibilityLabel={label}
        dotColor={getLayerColor(layer.color, themeName)}
        trailingIcon={icon}
        onPress={onPress}
      />
    );
  });
}
