import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { MapViewHandle, MapViewProps, MapViewService } from '../../src/services/mapView';

const MAX_DEFERRAL_MS = 4000;

const areMapsAllowed = createStore(() => false);

export function allowMaps(): void {
  areMapsAllowed.setState(true);
}

type ShownMap = Pick<MapViewProps, 'baseStyle' | 'initialCamera'>;

/**
 * Creating a map takes seconds without a GPU, and most scenes leave the Map tab at once. The returned
 * service creates or restyles a map only while it is displayed, and only after `allowMaps`.
 */
export function deferMapView({ MapView, ...service }: MapViewService): MapViewService {
  setTimeout(allowMaps, MAX_DEFERRAL_MS);

  function DeferredMapView({ ref, baseStyle, initialCamera, ...props }: MapViewProps): ReactElement {
    const containerRef = useRef<HTMLDivElement>(null);
    const mapRef = useRef<MapViewHandle>(null);
    const cameraRef = useRef(initialCamera);
    const [shownMap, setShownMap] = useState<ShownMap | null>(null);
    // A map below the fold is not created until it is scrolled to, so tests must not wait for it.
    const [isOutOfView, setIsOutOfView] = useState(false);
    const isAllowed = useStore(areMapsAllowed);
    const isPending = shownMap?.baseStyle !== baseStyle;

    useImperativeHandle(ref, () => ({
      moveCamera: (camera, durationMs) => {
        cameraRef.current = camera;
        if (mapRef.current) mapRef.current.moveCamera(camera, durationMs);
        else props.onCameraChange({ camera, isMoving: false, isUserGesture: false });
      },
    }));

    useEffect(() => {
      if (!isAllowed || !isPending || !containerRef.current) return;
      const observer = new IntersectionObserver((entries) => {
        const isInView = entries.at(-1)?.isIntersecting;
        setIsOutOfView(!isInView);
        if (isInView) setShownMap({ baseStyle, initialCamera: cameraRef.current });
      });
      observer.observe(containerRef.current);
      return () => observer.disconnect();
    }, [isAllowed, isPending, baseStyle]);

    return (
      <div ref={containerRef} data-map-pending={isPending && !isOutOfView} style={{ position: 'absolute', inset: 0 }}>
        {shownMap && <MapView {...props} {...shownMap} ref={mapRef} />}
      </div>
    );
  }

  return { ...service, MapView: DeferredMapView };
}
