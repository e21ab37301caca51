import { memo, type ReactElement, useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { Position } from '../../src/lib/geodesy/types';
import type { MapCamera } from '../../src/lib/map/types';
import type { MapOverlayProps, MapViewProps, MapViewService } from '../../src/services/mapView';

/** The methods act on the map that mounted last. Wrap the gestures in `act`. */
export type FakeMapView = MapViewService & {
  getCamera: () => MapCamera;
  getBaseStyle: () => MapViewProps['baseStyle'];
  getOverlay: (id: string) => MapOverlayProps | undefined;
  getOverlayRenderCount: (id: string) => number;
  pan: (camera: MapCamera, options?: { isMoving: boolean }) => void;
  press: (position: Position) => void;
  longPress: (position: Position) => void;
  failLoading: () => void;
};

type MountedMap = { props: MapViewProps; camera: MapCamera };

export function createFakeMapView(): FakeMapView {
  const maps = new Map<unknown, MountedMap>();
  const overlays = new Map<string, MapOverlayProps>();
  const renderCounts = new Map<string, number>();

  function getCurrentMap(): MountedMap {
    const map = [...maps.values()].at(-1);
    if (!map) throw new Error('No MapView is mounted.');
    return map;
  }

  function moveCamera(map: MountedMap, camera: MapCamera, isUserGesture: boolean, isMoving = false): void {
    map.camera = camera;
    map.props.onCameraChange({ camera, isMoving, isUserGesture });
  }

  function MapView({ ref, ...props }: MapViewProps): ReactElement {
    useEffect(() => {
      maps.set(ref, { props, camera: maps.get(ref)?.camera ?? props.initialCamera });
    });
    useEffect(() => () => void maps.delete(ref), [ref]);
    useImperativeHandle(ref, () => ({
      moveCamera: (camera) => {
        const map = maps.get(ref);
        if (map) moveCamera(map, camera, false);
      },
    }));
    return <View accessibilityLabel={props.accessibilityLabel}>{props.children}</View>;
  }

  const MapOverlay = memo(function MapOverlay(props: MapOverlayProps): null {
    useEffect(() => {
      overlays.set(props.id, props);
      renderCounts.set(props.id, (renderCounts.get(props.id) ?? 0) + 1);
      return () => void overlays.delete(props.id);
    });
    return null;
  });

  return {
    MapView,
    MapOverlay,
    getCamera: () => getCurrentMap().camera,
    getBaseStyle: () => getCurrentMap().props.baseStyle,
    getOverlay: (id) => overlays.get(id),
    getOverlayRenderCount: (id) => renderCounts.get(id) ?? 0,
    pan: (camera, options) => moveCamera(getCurrentMap(), camera, true, options?.isMoving),
    press: (position) => getCurrentMap().props.onPress?.(position),
    longPress: (position) => getCurrentMap().props.onLongPress?.(position),
    failLoading: () => getCurrentMap().props.onLoadError(),
  };
}
