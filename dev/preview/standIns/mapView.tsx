import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { Asset } from 'expo-asset';
import maplibregl from 'maplibre-gl';
import {
  createContext,
  memo,
  type ReactElement,
  type RefObject,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import type { Position } from '../../../src/lib/geodesy/types';
import { findNearestFeature, toLongitudeLatitude } from '../../../src/lib/map/geoJson';
import { MAX_ZOOM, MIN_ZOOM } from '../../../src/lib/map/viewport';
import { MAP_ASSETS_DIRECTORY, unpackMapAssets } from '../../../src/lib/mapStyle/assets';
import { getSlotLayerId } from '../../../src/lib/mapStyle/slots';
import type { FilesService } from '../../../src/services/files';
import type { MapOverlayProps, MapViewProps, MapViewService } from '../../../src/services/mapView';

type PressHandler = { layerIds: string[]; onPressFeature: NonNullable<MapOverlayProps['onPressFeature']> };
type LoadedMap = { map: maplibregl.Map; pressHandlers: Set<PressHandler>; isRemoved: boolean };

const FILES_PROTOCOL = 'files';
const LONG_PRESS_MS = 500;
const PRESS_RADIUS = 12;

const LoadedMapContext = createContext<LoadedMap | null>(null);

function toPosition(lngLat: maplibregl.LngLat): Position {
  return { latitude: lngLat.lat, longitude: lngLat.wrap().lng };
}

/** Every request of the map is answered from the bundled assets or by the files service, so it cannot reach the network. */
function registerFilesProtocol(files: FilesService): void {
  const assetsUri = `${files.getDataUri(MAP_ASSETS_DIRECTORY)}/`;
  let assets: Record<string, Uint8Array> | undefined;

  async function readFile(uri: string): Promise<Uint8Array | undefined> {
    if (uri.startsWith(assetsUri)) return (assets ??= unpackMapAssets())[uri.slice(assetsUri.length)];
    return (await files.getSizeBytes(uri)) === null ? undefined : files.readBytes(uri);
  }

  maplibregl.addProtocol(FILES_PROTOCOL, async ({ url, type }) => {
    const uri = decodeURIComponent(url.slice(`${FILES_PROTOCOL}://`.length));
    const bytes = await readFile(uri);
    if (!bytes) {
      // As in MapLibre Native, a missing vector tile is empty. maplibre-gl skips a terrain tile on status 404.
      if (uri.endsWith('.pbf')) return { data: new ArrayBuffer(0) };
      throw Object.assign(new Error(`No file at ${uri}`), { status: 404 });
    }
    return { data: type === 'json' ? JSON.parse(new TextDecoder().decode(bytes)) : new Uint8Array(bytes).buffer };
  });
}

function listenForLongPress(map: maplibregl.Map, onLongPress: (position: Position) => void): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  for (const type of ['mousedown', 'touchstart'] as const) {
    map.on(type, ({ lngLat }) => {
      clearTimeout(timer);
      timer = setTimeout(() => onLongPress(toPosition(lngLat)), LONG_PRESS_MS);
    });
  }
  for (const type of ['mouseup', 'touchend', 'touchcancel', 'dragstart', 'zoomstart', 'remove'] as const) {
    map.on(type, () => clearTimeout(timer));
  }
}

/** Returns false when no overlay has a pressable feature at `point`. */
function pressFeature({ map, pressHandlers }: LoadedMap, { x, y }: maplibregl.Point): boolean {
  for (const { layerIds, onPressFeature } of pressHandlers) {
    const features = map.queryRenderedFeatures(
      [
        [x - PRESS_RADIUS, y - PRESS_RADIUS],
        [x + PRESS_RADIUS, y + PRESS_RADIUS],
      ],
      { layers: layerIds },
    );
    if (features.length === 0) continue;
    onPressFeature(findNearestFeature(features, toPosition(map.unproject([x, y]))).properties ?? {});
    return true;
  }
  return false;
}

/** Holds `value` back while `elementRef` is not displayed. */
function useValueWhileDisplayed<Value>(elementRef: RefObject<HTMLElement | null>, value: Value): Value {
  const [displayedValue, setDisplayedValue] = useState(value);
  useEffect(() => {
    // The observer also reports once when it starts.
    const observer = new ResizeObserver(([entry]) => entry.contentRect.width > 0 && setDisplayedValue(value));
    observer.observe(elementRef.current as HTMLElement);
    return () => observer.disconnect();
  }, [elementRef, value]);
  return displayedValue;
}

function MapView({
  ref,
  baseStyle,
  initialCamera,
  isInteractive,
  accessibilityLabel,
  children,
  ...handlers
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  // Creating a map is slow without a GPU, so one on a hidden tab waits.
  const displayedStyle = useValueWhileDisplayed(containerRef, baseStyle);
  const mapRef = useRef<maplibregl.Map>(null);
  const cameraRef = useRef(initialCamera);
  const [loadedMap, setLoadedMap] = useState<LoadedMap | null>(null);

  const handlePress = useEffectEvent((position: Position) => handlers.onPress?.(position));
  const handleLongPress = useEffectEvent((position: Position) => handlers.onLongPress?.(position));
  const handleMove = useEffectEvent((map: maplibregl.Map, isMoving: boolean, isUserGesture: boolean) => {
    cameraRef.current = { center: toPosition(map.getCenter()), zoom: map.getZoom() };
    handlers.onCameraChange({ camera: cameraRef.current, isMoving, isUserGesture });
  });

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (camera, durationMs) => {
        cameraRef.current = camera;
        mapRef.current?.easeTo({ center: toLongitudeLatitude(camera.center), zoom: camera.zoom, duration: durationMs });
      },
    }),
    [],
  );

  // A new style creates a new map, which remounts the overlays.
  useEffect(() => {
    const map = new maplibregl.Map({
      container: containerRef.current as HTMLDivElement,
      style: displayedStyle as StyleSpecification & maplibregl.StyleSpecification,
      center: toLongitudeLatitude(cameraRef.current.center),
      zoom: cameraRef.current.zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      interactive: isInteractive,
      attributionControl: false,
      fadeDuration: 0,
      transformRequest: (url) => ({ url: `${FILES_PROTOCOL}://${encodeURIComponent(url)}` }),
    });
    const nextMap: LoadedMap = { map, pressHandlers: new Set(), isRemoved: false };
    mapRef.current = map;
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.getCanvas().style.position = 'absolute';
    map.once('style.load', () => setLoadedMap(nextMap));
    map.on('move', (event) => handleMove(map, true, Boolean(event.originalEvent)));
    map.on('moveend', (event) => handleMove(map, false, Boolean(event.originalEvent)));
    map.on('click', ({ point, lngLat }) => pressFeature(nextMap, point) || handlePress(toPosition(lngLat)));
    listenForLongPress(map, (position) => handleLongPress(position));
    // Browser tests wait for aria-busy="false".
    map.getContainer().setAttribute('aria-busy', 'true');
    map.on('dataloading', () => map.getContainer().setAttribute('aria-busy', 'true'));
    map.on('idle', () => map.getContainer().setAttribute('aria-busy', 'false'));
    return () => {
      nextMap.isRemoved = true;
      map.remove();
    };
  }, [displayedStyle, isInteractive]);

  return (
    <div
      ref={containerRef}
      aria-label={accessibilityLabel}
      dir="ltr"
      style={{ position: 'absolute', inset: 0, overflow: 'hidden', touchAction: 'none' }}
    >
      {loadedMap && <LoadedMapContext value={loadedMap}>{children}</LoadedMapContext>}
    </div>
  );
}

async function addImage(loadedMap: LoadedMap, name: string, asset: number): Promise<void> {
  const image = new Image();
  image.src = Asset.fromModule(asset).uri;
  await image.decode();
  if (!loadedMap.isRemoved && !loadedMap.map.hasImage(name)) loadedMap.map.addImage(name, image);
}

const MapOverlay = memo(function MapOverlay({ id, slot, data, layers, images, onPressFeature }: MapOverlayProps): null {
  const loadedMap = useContext(LoadedMapContext) as LoadedMap;
  const { map } = loadedMap;

  useEffect(() => {
    if (loadedMap.isRemoved) return;
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    for (const layer of layers) {
      map.addLayer(
        { ...layer, source: id } as LayerSpecification & maplibregl.LayerSpecification,
        getSlotLayerId(slot),
      );
    }
    return () => {
      if (loadedMap.isRemoved) return;
      for (const layer of layers) map.removeLayer(layer.id);
      map.removeSource(id);
    };
  }, [loadedMap, map, id, slot, layers]);

  useEffect(() => {
    let isCurrent = true;
    const missingImages = loadedMap.isRemoved
      ? []
      : Object.entries(images ?? {}).filter(([name]) => !map.hasImage(name));
    void Promise.all(missingImages.map(([name, asset]) => addImage(loadedMap, name, asset))).then(() => {
      if (isCurrent && !loadedMap.isRemoved)
        map.getSource<maplibregl.GeoJSONSource>(id)?.setData(typeof data === 'string' ? JSON.parse(data) : data);
    });
    return () => {
      isCurrent = false;
    };
  }, [loadedMap, map, id, slot, layers, images, data]);

  useEffect(() => {
    if (!onPressFeature) return;
    const handler = { layerIds: layers.map((layer) => layer.id), onPressFeature };
    loadedMap.pressHandlers.add(handler);
    return () => void loadedMap.pressHandlers.delete(handler);
  }, [loadedMap, layers, onPressFeature]);

  return null;
});

/** The map on maplibre-gl. */
export function createMapViewStandIn(files: FilesService): MapViewService {
  registerFilesProtocol(files);
  return { MapView, MapOverlay };
}
