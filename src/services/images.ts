import type { Rect } from '../lib/photoGeometry/types';

/** A temporary JPEG whose pixels are upright and which has no metadata. */
export type UprightImage = { uri: string; widthPx: number; heightPx: number };

export type ImageService = {
  /** Opens the system photo picker. Resolves with the URI of a temporary copy, or null if cancelled. */
  pickFromLibrary: () => Promise<string | null>;
  /**
   * Applies the EXIF orientation of the temporary file at `uri` and scales it down to `maxSidePx`.
   * Deletes that file, also when it cannot be decoded and the promise rejects.
   */
  importPhoto: (uri: string, maxSidePx: number) => Promise<UprightImage>;
  /** Copies `rect`, in whole pixels within the image, to a new temporary file. */
  cropImage: (image: UprightImage, rect: Rect) => Promise<UprightImage>;
  /** Never throws. Does nothing if the file is already gone. */
  deleteTemporaryImage: (uri: string) => void;
  /** Never throws. Deletes every temporary image, including those left by a process that was killed. */
  deleteAllTemporaryImages: () => void;
};
