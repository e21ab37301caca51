import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocationStatus } from '../../lib/location/locationStatus';
import { useServices } from '../../services/ServicesContext';
import type { PhotoChanges, PhotoDraft } from '../../store/photoStore';
import { useStores } from '../../store/StoresContext';
import { useSnackbar } from '../../ui';
import { useWaypointPhotos } from './useWaypointPhotos';

export type PhotoEditor = {
  /** The kept photos, then the added ones. */
  uris: string[];
  changes: PhotoChanges;
  isEdited: boolean;
  isImporting: boolean;
  /** Takes the temporary file of a camera capture. */
  addCapture: (uri: string) => Promise<void>;
  addFromLibrary: () => Promise<void>;
  removePhoto: (uri: string) => void;
};

const MAX_PHOTO_SIDE_PX = 2560;

/** Collects changes to a waypoint's photos without storing them. Its temporary files are deleted on unmount. */
export function usePhotoEditor(waypointId: string | undefined): PhotoEditor {
  const { t } = useTranslation('waypoints');
  const { images, clock } = useServices();
  const { location } = useStores();
  const showSnackbar = useSnackbar();
  const storedPhotos = useWaypointPhotos(waypointId);
  const [added, setAdded] = useState<PhotoDraft[]>([]);
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const [isImporting, setIsImporting] = useState(false);
  const [temporaryUris] = useState(() => new Set<string>());

  useEffect(() => () => temporaryUris.forEach((uri) => images.deleteTemporaryImage(uri)), [images, temporaryUris]);

  async function addPhoto(source: Promise<string | null> | string, position: PhotoDraft['position']): Promise<void> {
    setIsImporting(true);
    try {
      const originalUri = await source;
      if (originalUri === null) return;
      const { uri } = await images.importPhoto(originalUri, MAX_PHOTO_SIDE_PX);
      temporaryUris.add(uri);
      setAdded((drafts) => [...drafts, { sourceUri: uri, position, takenAt: clock.getNowMs() }]);
    } catch {
      showSnackbar({ message: t('photo.unreadable'), tone: 'error' });
    } finally {
      setIsImporting(false);
    }
  }

  function addCapture(uri: string): Promise<void> {
    const locationState = location.getState();
    const isFixFresh = getLocationStatus(locationState, clock.getNowMs()) === 'fresh';
    return addPhoto(uri, isFixFresh ? locationState.fix?.position : null);
  }

  function removePhoto(uri: string): void {
    const storedPhoto = storedPhotos.find((photo) => photo.uri === uri);
    if (storedPhoto) setRemovedIds([...removedIds, storedPhoto.id]);
    else setAdded(added.filter((draft) => draft.sourceUri !== uri));
  }

  const keptPhotos = storedPhotos.filter((photo) => !removedIds.includes(photo.id));
  return {
    uris: [...keptPhotos.map((photo) => photo.uri), ...added.map((draft) => draft.sourceUri)],
    changes: { added, removedIds },
    isEdited: added.length > 0 || removedIds.length > 0,
    isImporting,
    addCapture,
    addFromLibrary: () => addPhoto(images.pickFromLibrary(), null),
    removePhoto,
  };
}
