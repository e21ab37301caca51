import { createContext, use, useState } from 'react';
import { Dimensions } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Position } from '../../lib/geodesy';
import type { MapCamera, MapSize, Viewport } from '../../lib/map/types';
import { clampZoom, fitCamera, isCameraNear, MIN_ZOOM } from '../../lib/map/viewport';
import type { CameraChange, MapViewHandle } from '../../services/mapView';

export type MapControllerState = {
  viewport: Viewport;
  /** The viewport at the end of the last movement. */
  settledViewport: Viewport;
  isGestureActive: boolean;
  hasLoadError: boolean;
};

/** Moves one `TopoMap` and publishes its viewport, so that only the components that read it render per frame. */
export type MapController = {
  store: StoreApi<MapControllerState>;
  /** Keeps the zoom when none is given. */
  moveTo: (center: Position, zoom?: number) => void;
  zoomBy: (levelCount: number) => void;
  /** Jumps to the camera that shows all `positions`. Does nothing when there are none. */
  fitTo: (positions: readonly Position[]) => void;
  attachView: (view: MapViewHandle | null) => void;
  handleCameraChange: (change: CameraChange) => void;
  handleResize: (size: MapSize) => void;
  setHasLoadError: (hasLoadError: boolean) => void;
};

const WORLD_CAMERA: MapCamera = { center: { latitude: 30, longitude: 0 }, zoom: MIN_ZOOM };
const MOVE_DURATION_MS = 300;
const FIT_PADDING = 48;

function createMapController(initialCamera: MapCamera): MapController {
  // The window's size stands in until the map has been laid out.
  const { width, height } = Dimensions.get('window');
  const initialViewport = { ...initialCamera, width, height };
  const store = createStore<MapControllerState>(() => ({
    viewport: initialViewport,
    settledViewport: initialViewport,
    isGestureActive: false,
    hasLoadError: false,
  }));
  let view: MapViewHandle | null = null;
  // A move that interrupts an animation continues from where that was going, not from its current frame.
  let lastCommandedCamera: MapCamera | null = null;

  function getDestination(): MapCamera {
    return lastCommandedCamera ?? store.getState().viewport;
  }

  function updateViewport(changes: Partial<Viewport>, isSettled: boolean): void {
    const viewport = { ...store.getState().viewport, ...changes };
    store.setState(isSettled ? { viewport, settledViewport: viewport } : { viewport });
  }

  function jumpTo(camera: MapCamera): void {
    lastCommandedCamera = camera;
    updateViewport(camera, true);
    view?.moveCamera(camera, 0);
  }

  function moveCamera({ center, zoom }: MapCamera): void {
    const camera = { center, zoom: clampZoom(zoom) };
    if (!isCameraNear(store.getState().viewport, camera)) return jumpTo(camera);
    lastCommandedCamera = camera;
    view?.moveCamera(camera, MOVE_DURATION_MS);
  }

  return {
    store,
    moveTo: (center, zoom) => moveCamera({ center, zoom: zoom ?? getDestination().zoom }),
    zoomBy: (levelCount) => moveCamera({ ...getDestination(), zoom: getDestination().zoom + levelCount }),
    fitTo: (positions) => {
      if (positions.length > 0) jumpTo(fitCamera(positions, store.getState().viewport, FIT_PADDING));
    },
    attachView: (nextView) => {
      view = nextView;
    },
    handleCameraChange: ({ camera, isMoving, isUserGesture }) => {
      if (isUserGesture || !isMoving) lastCommandedCamera = null;
      store.setState({ isGestureActive: isMoving && isUserGesture });
      updateViewport(camera, !isMoving);
    },
    handleResize: (size) => updateViewport(size, true),
    setHasLoadError: (hasLoadError) => store.setState({ hasLoadError }),
  };
}

export function useMapController(initialCamera = WORLD_CAMERA): MapController {
  return useState(() => createMapController(initialCamera))[0];
}

/** Re-renders the caller on every frame of a movement. */
export function useViewport(controller: MapController): Viewport {
  return useStore(controller.store, (state) => state.viewport);
}

export function useSettledViewport(controller: MapController): Viewport {
  return useStore(controller.store, (state) => state.settledViewport);
}

export function useHasLoadError(controller: MapController): boolean {
  return useStore(controller.store, (state) => state.hasLoadError);
}

export const MapControllerContext = createContext<MapController | null>(null);

/** The controller of the enclosing `TopoMap`. */
export function useEnclosingMap(): MapController {
  const controller = use(MapControllerContext);
  if (!controller) throw new Error('useEnclosingMap must be called inside TopoMap.');
  return controller;
}
