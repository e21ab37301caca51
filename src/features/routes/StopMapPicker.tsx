import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import type { Position } from '../../lib/geodesy';
import { DETAIL_ZOOM } from '../../lib/map/viewport';
import { listVertices } from '../../lib/routes';
import { resolveWaypoints, selectVisibleWaypoints } from '../../lib/waypoints';
import { useServices } from '../../services/ServicesContext';
import { useAppStore, useStores } from '../../store/StoresContext';
import { spacing } from '../../theme';
import { Button, IconButton, Row, Screen, Text, useBackHandler } from '../../ui';
import { Crosshair } from '../map/Crosshair';
import { useMapController, useViewport, type MapController } from '../map/mapController';
import { OwnPositionOverlay } from '../map/OwnPositionOverlay';
import { PointCard } from '../map/PointCard';
import { TopoMap } from '../map/TopoMap';
import { useStartCamera } from '../map/useStartCamera';
import { WaypointOverlay } from '../map/WaypointOverlay';
import { useFormatters } from '../units/useFormatters';
import { RouteOverlay } from './RouteOverlay';
import { useFlatMeasurement } from './useRoute';
import type { StopList } from './useStopList';

type StopMapPickerProps = { stopList: StopList; onClose: () => void };

/** Appends a stop for each tap on a waypoint or on the map, or for the crosshair. */
export function StopMapPicker({ stopList, onClose }: StopMapPickerProps): ReactElement {
  const { t } = useTranslation(['routes', 'map', 'common']);
  const { haptics } = useServices();
  const { location } = useStores();
  const { formatDistance } = useFormatters();
  const { stops, addWaypoints, addDrafts, removeStop } = stopList;
  const { legs, distanceM } = useFlatMeasurement(stops);
  const { fix } = location.getState();
  const startCamera = useStartCamera();
  const controller = useMapController(fix ? { center: fix.position, zoom: DETAIL_ZOOM } : startCamera);
  const [initialPositions] = useState(() => listVertices(stops).map((vertex) => vertex.position));
  const waypointsById = useAppStore('waypoints', (state) => state.waypointsById);
  const layers = useAppStore('layers', (state) => state.layers);
  const waypoints = useMemo(() => selectVisibleWaypoints([...waypointsById.values()], layers), [waypointsById, layers]);
  useBackHandler(true, onClose);

  const addWaypoint = useCallback(
    (waypointId: string) => {
      haptics.playTick();
      addWaypoints(resolveWaypoints([waypointId], waypointsById));
    },
    [addWaypoints, haptics, waypointsById],
  );

  function addPosition(position: Position): void {
    haptics.playTick();
    addDrafts([{ name: '', position }]);
  }

  const lastName = stops[stops.length - 1]?.waypoint.name;
  const footer = (
    <>
      <Row>
        <View style={styles.fill} aria-live="polite">
          {lastName && (
            <Text variant="bodyStrong" numberOfLines={2}>
              {joinCaption(lastName, formatDistance(distanceM).text, t('legCount', { count: legs.length }))}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {t('editor.mapHint')}
          </Text>
        </View>
        <IconButton
          variant="tonal"
          icon="undo"
          label={t('editor.removeLast')}
          isDisabled={stops.length === 0}
          onPress={() => removeStop(stops.length - 1)}
        />
      </Row>
      <Button label={t('common:done')} onPress={onClose} />
    </>
  );

  return (
    <Screen title={t('editor.addFromMap')} onBack={onClose} footer={footer} isScrollable={false} isPadded={false}>
      <TopoMap controller={controller} fitPositions={initialPositions} onPress={addPosition}>
        <RouteOverlay stops={stops} hasNames={false} />
        <WaypointOverlay waypoints={waypoints} onPressWaypoint={addWaypoint} />
        <OwnPositionOverlay />
      </TopoMap>
      <Crosshair />
      <View style={styles.controls}>
        <IconButton variant="floating" icon="plus" label={t('map:zoomIn')} onPress={() => controller.zoomBy(1)} />
        <IconButton variant="floating" icon="minus" label={t('map:zoomOut')} onPress={() => controller.zoomBy(-1)} />
        <CrosshairCard controller={controller} onAdd={addPosition} />
      </View>
    </Screen>
  );
}

function CrosshairCard({
  controller,
  onAdd,
}: {
  controller: MapController;
  onAdd: (position: Position) => void;
}): ReactElement {
  const { t } = useTranslation(['routes', 'map']);
  const { center } = useViewport(controller);
  return (
    <PointCard
      point={{ name: t('map:crosshair'), position: center }}
      action={{ icon: 'map-marker-plus-outline', label: t('editor.addCrosshair'), onPress: () => onAdd(center) }}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    // Clears the scale bar and the attribution.
    bottom: spacing.xxl + spacing.md,
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
