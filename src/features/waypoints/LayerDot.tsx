import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LayerColor } from '../../lib/waypoints';
import { radii, useAppTheme } from '../../theme';
import { getLayerColor } from '../../theme/layerColors';

export function LayerDot({ color, size = 12 }: { color: LayerColor; size?: number }): ReactElement {
  const backgroundColor = getLayerColor(color, useAppTheme().name);
  return <View style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor }} />;
}
