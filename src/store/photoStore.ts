import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlExecutor } from '../db/database';
import { deletePhotos, readPhotos, writePhotos } from '../db/photoRepository';
import type { Photo } from '../lib/waypoints';
import type { StoreDependencies } from './dependencies';

/** An image outside the data directory, such as a camera capture. The caller still owns the file at `sourceUri`. */
export type PhotoDraft = { sourceUri: string } & Partial<Pick<Photo, 'position' | 'headingDeg' | 'takenAt'>>;

export type PhotoChanges = { added?: readonly PhotoDraft[]; removedIds?: readonly string[] };

export type PhotoState = {
  photos: Photo[];
  reload: () => Promise<void>;
  /**
   * Applies `changes` to the photos of `waypointId` and returns the added ones. `writeWaypoint` runs first in the same
   * transaction. After a failure no row has changed and no copied file remains.
   */
  savePhotos: (
    waypointId: string | null,
    changes: PhotoChanges,
    writeWaypoint?: (transaction: SqlExecutor) => Promise<void>,
  ) => Promise<Photo[]>;
  /** Moves a photo to a waypoint, or to none if `waypointId` is null. */
  attachPhoto: (photoId: string, waypointId: string | null) => Promise<void>;
};

export type PhotoStore = StoreApi<PhotoState>;

type Dependencies = Pick<StoreDependencies, 'database' | 'clock' | 'ids' | 'files'>;

export function createPhotoStore({ database, clock, ids, files }: Dependencies): PhotoStore {
  function buildPhoto(draft: PhotoDraft, waypointId: string | null): Photo {
    const id = ids.createId();
    const extension = /\.(png|heic|webp)$/i.exec(draft.sourceUri)?.[1].toLowerCase() ?? 'jpg';
    return {
      id,
      waypointId,
      filePath: `photos/${id}.${extension}`,
      position: draft.position ?? null,
      headingDeg: draft.headingDeg ?? null,
      takenAt: draft.takenAt ?? clock.getNowMs(),
    };
  }

  /** A file that cannot be deleted only wastes space, so it does not fail the save. */
  async function deleteFiles(photos: readonly Photo[]): Promise<void> {
    await Promise.allSettled(photos.map((photo) => files.deleteFile(files.getDataUri(photo.filePath))));
  }

  return createStore<PhotoState>((set, get) => ({
    photos: [],

    async reload() {
      set({ photos: await readPhotos(database) });
    },

    async savePhotos(waypointId, { added = [], removedIds = [] }, writeWaypoint) {
      const addedPhotos = added.map((draft) => buildPhoto(draft, waypointId));
      try {
        for (const [index, photo] of addedPhotos.entries()) {
          await files.copy(added[index].sourceUri, files.getDataUri(photo.filePath));
        }
        await database.runTransaction(async (transaction) => {
          await writeWaypoint?.(transaction);
          await deletePhotos(transaction, removedIds);
          await writePhotos(transaction, addedPhotos);
        });
      } catch (error) {
        await deleteFiles(addedPhotos);
        throw error;
      }

      const { photos } = get();
      set({ photos: [...photos.filter((photo) => !removedIds.includes(photo.id)), ...addedPhotos] });
      await deleteFiles(photos.filter((photo) => removedIds.includes(photo.id)));
      return addedPhotos;
    },

    async attachPhoto(photoId, waypointId) {
      const photo = get().photos.find(({ id }) => id === photoId);
      if (!photo) throw new Error(`No photo has the id ${photoId}.`);
      const attachedPhoto = { ...photo, waypointId };
      await database.runTransaction((transaction) => writePhotos(transaction, [attachedPhoto]));
      set({ photos: get().photos.map((other) => (other.id === photoId ? attachedPhoto : other)) });
    },
  }));
}
