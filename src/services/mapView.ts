import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { ComponentType, ReactNode, Ref } from 'react';

import type { Position } from '../lib/geodesy/types';
import type { MapCamera, OverlayLayer, OverlaySlot } from '../lib/map/types';

export type MapViewHandle = {
  /** A `durationMs` of 0 jumps. */
  moveCamera: (camera: MapCamera, durationMs: number) => void;
};

export type CameraChange = {
  camera: MapCamera;
  /** False for the last event of a movement. */
  isMoving: boolean;
  isUserGesture: boolean;
};

export type MapViewProps = {
  ref?: Ref<MapViewHandle>;
  /** A new style reloads every tile. Overlays stay. */
  baseStyle: StyleSpecification;
  initialCamera: MapCamera;
  isInteractive: boolean;
  accessibilityLabel: string;
  onCameraChange: (change: CameraChange) => void;
  /** Called when the bundled glyphs cannot be made available, as on a full disk. Remount the map to retry. */
  onLoadError: () => void;
  /** Not called when an overlay handles the press. */
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
  /** `MapOverlay` elements, at any depth. */
  children?: ReactNode;
};

/** `data`, `layers` and `images` are compared by identity, so memoise them. */
export type MapOverlayProps = {
  id: string;
  slot: OverlaySlot;
  /** A string is serialised GeoJSON. */
  data: FeatureCollection | string;
  layers: OverlayLayer[];
  /** Bundled image assets, by the name that `icon-image` uses. The image of a name must never change. */
  images?: Record<string, number>;
  onPressFeature?: (properties: Record<string, unknown>) => void;
};

/** A north-up map that fills its parent, and a GeoJSON source with its layers to draw on it. */
export type MapViewService = {
  MapView: ComponentType<MapViewProps>;
  MapOverlay: ComponentType<MapOverlayProps>;
};
