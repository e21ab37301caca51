import type { LocatedLine } from '../lib/photoGeometry/types';
import type { UprightImage } from './images';

export type Recognizer = {
  /** Reads the Latin-script text of `image` on the device. */
  recognizeText: (image: UprightImage) => Promise<LocatedLine[]>;
};
