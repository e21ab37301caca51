import { type RefObject, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPhotoMetadata } from '../../lib/gridCamera/capture';
import type { CameraHandle } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import { saveStampedPhoto, type UnsavedPhoto } from '../../store/saveStampedPhoto';
import { useStores } from '../../store/StoresContext';
import { useSnackbar } from '../../ui';
import { useLeaveGuard } from '../editing/useLeaveGuard';
import { useStamp } from './useStamp';

type GridCamera = {
  isSaving: boolean;
  /** The latest photo could not be stored. It is kept until it is saved or discarded. */
  hasUnsavedPhoto: boolean;
  takePhoto: () => Promise<void>;
  retrySave: () => Promise<void>;
  discardPhoto: () => void;
};

export function useGridCamera(cameraRef: RefObject<CameraHandle | null>): GridCamera {
  const { t } = useTranslation('common');
  const { files, stamper, images, haptics } = useServices();
  const { photos } = useStores();
  const showSnackbar = useSnackbar();
  const readStamp = useStamp();
  const [isSaving, setIsSaving] = useState(false);
  const [unsavedPhoto, setUnsavedPhoto] = useState<UnsavedPhoto | null>(null);
  useLeaveGuard({ isEdited: isSaving || unsavedPhoto !== null, isSaving });

  useEffect(() => {
    if (unsavedPhoto) return () => images.deleteTemporaryImage(unsavedPhoto.image.uri);
  }, [unsavedPhoto, images]);

  async function savePhoto(photo: UnsavedPhoto): Promise<void> {
    setIsSaving(true);
    setUnsavedPhoto(photo);
    try {
      await saveStampedPhoto({ files, stamper, photos }, photo);
      setUnsavedPhoto(null);
      haptics.playTick();
    } catch {
      haptics.playAlert();
    } finally {
      setIsSaving(false);
    }
  }

  async function takePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    // The sensors are read at the press, because the phone may have moved by the time the picture is ready.
    const { capture, lines } = readStamp();
    setIsSaving(true);
    try {
      const image = await images.importPhoto(await cameraRef.current.takePhoto(), Infinity);
      await savePhoto({ image, lines, metadata: getPhotoMetadata(capture) });
    } catch {
      setIsSaving(false);
      showSnackbar({ message: t('actionFailed'), tone: 'error' });
    }
  }

  return {
    isSaving,
    hasUnsavedPhoto: unsavedPhoto !== null && !isSaving,
    takePhoto,
    retrySave: async () => (unsavedPhoto ? savePhoto(unsavedPhoto) : undefined),
    discardPhoto: () => setUnsavedPhoto(null),
  };
}
