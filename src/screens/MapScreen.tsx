import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapChrome } from '../features/map/MapChrome';
import { useMapController } from '../features/map/mapController';
import { MAP_CONTROLS_WIDTH } from '../features/map/MapControls';
import { MAP_PANEL_OVERLAP, MapPanel } from '../features/map/MapPanel';
import { MapTabOverlays } from '../features/map/MapTabOverlays';
import { TopoMap } from '../features/map/TopoMap';
import { useMapFocus } from '../features/map/useMapFocus';
import { useSaveCamera } from '../features/map/useSaveCamera';
import { useStartCamera } from '../features/map/useStartCamera';
import { useNewWaypointSheet } from '../features/waypoints/useNewWaypointSheet';
import type { Position } from '../lib/geodesy';
import { useRouteParams } from '../navigation/useRouteParams';
import { useServices } from '../services/ServicesContext';
import { TextScaleLimit } from '../ui';

/** Larger text would cover the crosshair. Sheets, and the Position tab, follow the system size in full. */
const MAX_TEXT_SCALE = 1.3;

export function MapScreen(): ReactElement {
  const params = useRouteParams<'Map'>();
  const { haptics } = useServices();
  const controller = useMapController(useStartCamera());
  useSaveCamera(controller);
  const focusControl = useMapFocus(controller);
  const { pin, showPin, showBounds, releaseFocus } = focusControl;
  const { openNewWaypoint, newWaypointSheet } = useNewWaypointSheet();
  const [headerHeight, setHeaderHeight] = useState(0);

  useEffect(() => {
    if (params?.position) showPin({ ...params, position: params.position });
    else if (params?.bounds) showBounds(params.bounds);
  }, [params, showPin, showBounds]);

  function handleLongPress(position: Position): void {
    haptics.playTick();
    openNewWaypoint({ position });
  }

  return (
    <TextScaleLimit max={MAX_TEXT_SCALE}>
      <View style={styles.fill}>
        <View style={styles.fill}>
          <TopoMap
            controller={controller}
            insets={{ top: headerHeight, right: MAP_CONTROLS_WIDTH, bottom: MAP_PANEL_OVERLAP }}
            onUserMove={releaseFocus}
            onLongPress={handleLongPress}
          >
            <MapTabOverlays pin={pin} onPressPin={showPin} />
          </TopoMap>
          <MapChrome
            controller={controller}
            focusControl={focusControl}
            onHeaderHeightChange={setHeaderHeight}
            onSavePoint={openNewWaypoint}
          />
        </View>
        <MapPanel />
        {newWaypointSheet}
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
