import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Images,
  Layer,
  type LayerProps,
  type LngLat,
  Map,
  type MapProps,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { type NativeSyntheticEvent, Platform } from 'react-native';

import type { Position } from '../lib/geodesy/types';
import { findNearestFeature, toLongitudeLatitude } from '../lib/map/geoJson';
import { unwrapLongitude } from '../lib/map/mercator';
import type { MapCamera } from '../lib/map/types';
import { MAX_ZOOM, MIN_ZOOM } from '../lib/map/viewport';
import { getSlotLayerId } from '../lib/mapStyle/slots';
import type { FilesService } from '../services/files';
import type { MapOverlayProps, MapViewProps, MapViewService } from '../services/mapView';
import { installMapAssets } from './mapAssets';

function toPosition([longitude, latitude]: LngLat): Position {
  return { latitude, longitude: unwrapLongitude(longitude, 0) };
}

function toCameraStop({ center, zoom }: MapCamera): { center: LngLat; zoom: number } {
  return { center: toLongitudeLatitude(center), zoom };
}

function NativeMap({
  ref,
  baseStyle,
  initialCamera,
  isInteractive,
  accessibilityLabel,
  onCameraChange,
  onLoadError,
  onPress,
  onLongPress,
  children,
  isReady,
}: MapViewProps & { isReady: boolean }): ReactElement | null {
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState(() => toCameraStop(initialCamera));
  // The native camera rejects commands until the map has loaded, so the latest one is deferred.
  const isLoadedRef = useRef(false);
  const deferredCameraRef = useRef<MapCamera | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (camera, durationMs) => {
        if (isLoadedRef.current) cameraRef.current?.easeTo({ ...toCameraStop(camera), duration: durationMs });
        else deferredCameraRef.current = camera;
      },
    }),
    [],
  );

  function handleStyleLoad(): void {
    isLoadedRef.current = true;
    if (deferredCameraRef.current) cameraRef.current?.jumpTo(toCameraStop(deferredCameraRef.current));
    deferredCameraRef.current = null;
  }

  function createRegionHandler(isMoving: boolean): MapProps['onRegionDidChange'] {
    return ({ nativeEvent }: NativeSyntheticEvent<Partial<ViewStateChangeEvent>>) => {
      const { center, zoom, userInteraction = false, animated = false } = nativeEvent;
      // Android sends an empty payload while its camera has no target.
      if (!isLoadedRef.current || center === undefined || zoom === undefined) return;
      // Android can set `userInteraction` for an animation that the app started.
      const isUserGesture = userInteraction && !(animated && Platform.OS === 'android');
      onCameraChange({ camera: { center: toPosition(center), zoom }, isMoving, isUserGesture });
    };
  }

  if (!isReady) return null;
  return (
    <Map
      mapStyle={baseStyle as MapProps['mapStyle']}
      accessibilityLabel={accessibilityLabel}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      scaleBar={false}
      onDidFinishLoadingStyle={handleStyleLoad}
      onDidFailLoadingMap={onLoadError}
      onRegionIsChanging={createRegionHandler(true)}
      onRegionDidChange={createRegionHandler(false)}
      onPress={({ nativeEvent }) => onPress?.(toPosition(nativeEvent.lngLat))}
      onLongPress={({ nativeEvent }) => onLongPress?.(toPosition(nativeEvent.lngLat))}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} minZoom={MIN_ZOOM} maxZoom={MAX_ZOOM} />
      {children}
    </Map>
  );
}

// GeoJSONSource serialises `data` on every render.
const MapOverlay = memo(function MapOverlay({
  id,
  slot,
  data,
  layers,
  images,
  onPressFeature,
}: MapOverlayProps): ReactElement {
  return (
    <>
      {images && <Images images={images} />}
      <GeoJSONSource
        id={id}
        data={data}
        onPress={
          onPressFeature &&
          ((event) => {
            event.stopPropagation();
            // `features` holds everything within the hit box, in drawing order.
            const { features, lngLat } = event.nativeEvent;
            onPressFeature(findNearestFeature(features, toPosition(lngLat)).properties ?? {});
          })
        }
      >
        {layers.map((layer) => (
          // The library declares these types with its own copy of the style specification.
          <Layer key={layer.id} {...(layer as LayerProps)} beforeId={getSlotLayerId(slot)} />
        ))}
      </GeoJSONSource>
    </>
  );
});

export function createMapViewService(files: FilesService): MapViewService {
  let installation: Promise<void> | null = null;

  /** Shows the map once the files that its style refers to are on disk. */
  function MapView(props: MapViewProps): ReactElement {
    const [isReady, setIsReady] = useState(false);
    const reportLoadError = useEffectEvent(props.onLoadError);
    useEffect(() => {
      installation ??= installMapAssets(files);
      installation.then(
        () => setIsReady(true),
        () => {
          installation = null;
          reportLoadError();
        },
      );
    }, []);
    return <NativeMap {...props} isReady={isReady} />;
  }

  return { MapView, MapOverlay };
}
