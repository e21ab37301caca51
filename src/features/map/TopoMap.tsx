import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Position } from '../../lib/geodesy';
import { createGridOverlayCache } from '../../lib/grid/gridSelection';
import type { MapCamera } from '../../lib/map/types';
import type { CameraChange } from '../../services/mapView';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../store/StoresContext';
import { leftToRight } from '../../theme';
import { EmptyState } from '../../ui';
import { useFormatOptions } from '../coordinates';
import { ContourOverlay } from './ContourOverlay';
import { GridEdgeLabels, type MapInsets } from './GridEdgeLabels';
import { GridLineOverlay } from './GridLineOverlay';
import { type MapController, MapControllerContext, useHasLoadError, useMapController } from './mapController';
import { MapMargin } from './MapMargin';
import { useBaseStyle } from './useBaseStyle';
import { useMapPalette } from './useMapPalette';

type TopoMapProps = {
  /** Needed only to move the map or to read its viewport. */
  controller?: MapController;
  /** Without a `controller`; otherwise pass it to `useMapController`. */
  initialCamera?: MapCamera;
  /** The map shows all of these, and fits again whenever the array changes. */
  fitPositions?: readonly Position[];
  isInteractive?: boolean;
  insets?: MapInsets;
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
  /** Called on each frame of a pan or a pinch. */
  onUserMove?: () => void;
  /** Replaces the default, which fills the parent. */
  style?: StyleProp<ViewStyle>;
  /** Overlays. */
  children?: ReactNode;
};

const NO_INSETS: MapInsets = { top: 0, right: 0, bottom: 0 };

/** The themed base map with contours, grid, scale bar and attribution. */
export function TopoMap({
  controller: sharedController,
  initialCamera,
  fitPositions,
  isInteractive = true,
  insets = NO_INSETS,
  onPress,
  onLongPress,
  onUserMove,
  style = styles.fill,
  children,
}: TopoMapProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { MapView } = useServices().mapView;
  const ownController = useMapController(initialCamera);
  const controller = sharedController ?? ownController;
  const { attachView, setHasLoadError } = controller;
  const baseStyle = useBaseStyle(controller);
  const palette = useMapPalette();
  const isGridVisible = useSetting('isMapGridVisible');
  const isContoursVisible = useSetting('isMapContoursVisible');
  const formatOptions = useFormatOptions();
  const getGridOverlay = useMemo(() => createGridOverlayCache(formatOptions), [formatOptions]);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const hasLoadError = useHasLoadError(controller);

  // The fit depends on the map's size, so it is repeated once that is known.
  useEffect(() => controller.fitTo(fitPositions ?? []), [controller, fitPositions, isLaidOut]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === 0 || layout.height === 0) return;
    controller.handleResize({ width: layout.width, height: layout.height });
    setIsLaidOut(true);
    // The user cannot have moved this map, and cannot move it to see what a new size has cropped.
    if (!isInteractive) controller.fitTo(fitPositions ?? []);
  }

  function handleCameraChange(change: CameraChange): void {
    controller.handleCameraChange(change);
    if (change.isUserGesture) onUserMove?.();
  }

  if (hasLoadError) {
    const action = { label: t('common:retry'), onPress: () => setHasLoadError(false) };
    return (
      <View style={style}>
        <EmptyState
          kind="error"
          icon="map-marker-off-outline"
          title={t('loadError.title')}
          message={t('loadError.message')}
          action={action}
        />
      </View>
    );
  }

  return (
    <MapControllerContext value={controller}>
      <View
        onLayout={handleLayout}
        style={[styles.map, { backgroundColor: palette.land }, !isInteractive && styles.inert, style]}
      >
        <MapView
          ref={attachView}
          baseStyle={baseStyle}
          initialCamera={controller.store.getState().viewport}
          isInteractive={isInteractive}
          accessibilityLabel={t('mapLabel')}
          onCameraChange={handleCameraChange}
          onLoadError={() => setHasLoadError(true)}
          onPress={onPress}
          onLongPress={onLongPress}
        >
          {isContoursVisible && <ContourOverlay />}
          {isGridVisible && <GridLineOverlay getGridOverlay={getGridOverlay} />}
          {children}
        </MapView>
        {isGridVisible && <GridEdgeLabels getGridOverlay={getGridOverlay} insets={insets} />}
        <MapMargin bottomInset={insets.bottom} />
      </View>
    </MapControllerContext>
  );
}

const styles = StyleSheet.create({
  map: { ...leftToRight, overflow: 'hidden' },
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
