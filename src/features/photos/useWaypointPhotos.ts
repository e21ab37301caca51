import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/StoresContext';

/** The stored photos of a waypoint, oldest first. */
export function useWaypointPhotos(waypointId: string | undefined): { id: string; uri: string }[] {
  const { files } = useServices();
  const photos = useAppStore('photos', (state) => state.photos);
  return photos
    .filter((photo) => photo.waypointId === waypointId)
    .map((photo) => ({ id: photo.id, uri: files.getDataUri(photo.filePath) }));
}
