import { useEffect, useState } from 'react';

import type { Point, Rect } from '../../lib/photoGeometry/types';
import type { UprightImage } from '../../services/images';
import { useServices } from '../../services/ServicesContext';

/** `origin` is the top left corner of `image` in the photo that it was cut from. */
type CroppedImage = { image: UprightImage; origin: Point };

/** Each crop decodes the whole photo, so only one runs at a time. */
let cropQueue = Promise.resolve();

/**
 * Cuts `rect` out of `photo` into a file that is deleted on unmounting. A list whose rows each showed the
 * whole photo would hold 20 MB per row on iOS. Returns null while cropping, and the whole photo if that fails.
 */
export function useCroppedImage(photo: UprightImage, { left, top, width, height }: Rect): CroppedImage | null {
  const { images } = useServices();
  const [croppedImage, setCroppedImage] = useState<CroppedImage | null>(null);

  useEffect(() => {
    let isCurrent = true;
    let uri: string | undefined;

    async function cropPhoto(): Promise<void> {
      if (!isCurrent) return;
      const image = await images.cropImage(photo, { left, top, width, height });
      if (!isCurrent) return images.deleteTemporaryImage(image.uri);
      uri = image.uri;
      setCroppedImage({ image, origin: { x: left, y: top } });
    }
    cropQueue = cropQueue.then(cropPhoto).catch(() => {
      if (isCurrent) setCroppedImage({ image: photo, origin: { x: 0, y: 0 } });
    });

    return () => {
      isCurrent = false;
      setCroppedImage(null);
      if (uri) images.deleteTemporaryImage(uri);
    };
  }, [images, photo, left, top, width, height]);

  return croppedImage;
}
