import { useMemo } from 'react';

import type { Photo } from '../../lib/waypoints';
import { useAppStore } from '../../store/StoresContext';

/** Every photo but those of deleted waypoints, newest first. */
export function useGalleryPhotos(): Photo[] {
  const photos = useAppStore('photos', (state) => state.photos);
  const waypointsById = useAppStore('waypoints', (state) => state.waypointsById);
  return useMemo(
    () => photos.filter(({ waypointId }) => waypointId === null || waypointsById.has(waypointId)).reverse(),
    [photos, waypointsById],
  );
}
