import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasPosition } from '../../lib/location/locationStatus';
import { leftToRight, spacing } from '../../theme';
import { useLocationStatus } from '../location/useLocation';
import { CenterCard } from './CenterCard';
import { Crosshair } from './Crosshair';
import { type MapController, useHasLoadError } from './mapController';
import { MapControls } from './MapControls';
import { MapHeader } from './MapHeader';
import { MAP_MARGIN_HEIGHT } from './MapMargin';
import { MAP_PANEL_OVERLAP } from './MapPanel';
import type { MapFocusControl, MapPin } from './useMapFocus';

type MapChromeProps = {
  controller: MapController;
  focusControl: MapFocusControl;
  onHeaderHeightChange: (height: number) => void;
  onSavePoint: (point: MapPin) => void;
};

/** The pills, buttons and readouts that float over the Map tab. They keep their sides, like the grid labels. */
export function MapChrome({
  controller,
  focusControl,
  onHeaderHeightChange,
  onSavePoint,
}: MapChromeProps): ReactElement | null {
  const { focus, pin } = focusControl;
  const isOnUser = hasPosition(useLocationStatus()) && focus === 'user';
  const [availableHeight, setAvailableHeight] = useState(0);
  const hasLoadError = useHasLoadError(controller);
  if (hasLoadError) return null;
  return (
    <View style={styles.chrome}>
      {!isOnUser && focus !== 'pin' && <Crosshair />}
      <MapHeader controller={controller} onHeightChange={onHeaderHeightChange} />
      <View style={styles.body} onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}>
        <View style={styles.card}>
          {!isOnUser && <CenterCard controller={controller} pin={focus === 'pin' ? pin : null} onSave={onSavePoint} />}
        </View>
        <MapControls controller={controller} focusControl={focusControl} availableHeight={availableHeight} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chrome: { ...StyleSheet.absoluteFill, ...leftToRight, pointerEvents: 'box-none' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: MAP_PANEL_OVERLAP + spacing.md,
    pointerEvents: 'box-none',
  },
  card: { flex: 1, flexDirection: 'row', paddingBottom: MAP_MARGIN_HEIGHT, pointerEvents: 'box-none' },
});
