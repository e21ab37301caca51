import type { StampLayout } from '../lib/gridCamera/stampLayout';
import type { UprightImage } from './images';

export type StamperService = {
  /** Draws `layout` over the image, offscreen and at the image's own resolution. Resolves with a JPEG without EXIF. */
  drawStamp: (image: UprightImage, layout: StampLayout) => Promise<Uint8Array>;
};
