import type { PhotoMetadata } from '../lib/gridCamera/capture';
import { insertExif } from '../lib/gridCamera/exif';
import { layOutStamp, type StampLine } from '../lib/gridCamera/stampLayout';
import type { UprightImage } from '../services/images';
import type { StoreDependencies } from './dependencies';
import type { PhotoStore } from './photoStore';

export type UnsavedPhoto = { image: UprightImage; lines: StampLine[]; metadata: PhotoMetadata };

type Dependencies = Pick<StoreDependencies, 'files' | 'stamper'> & { photos: PhotoStore };

const TEMPORARY_PATH = 'stamped-photo.jpg';

/** Stores a stamped copy of `image`, attached to no waypoint. The caller still owns `image`, so it can retry. */
export async function saveStampedPhoto(
  { files, stamper, photos }: Dependencies,
  { image, lines, metadata }: UnsavedPhoto,
): Promise<void> {
  const jpeg = await stamper.drawStamp(image, layOutStamp(lines, image));
  const sourceUri = files.getCacheUri(TEMPORARY_PATH);
  const { fix, trueHeadingDeg, takenAt } = metadata;
  try {
    await files.write(sourceUri, insertExif(jpeg, metadata));
    const draft = { sourceUri, position: fix?.position, headingDeg: trueHeadingDeg, takenAt };
    await photos.getState().savePhotos(null, { added: [draft] });
  } finally {
    // A failure here must not make a stored photo look unsaved.
    await Promise.allSettled([files.deleteFile(sourceUri)]);
  }
}
