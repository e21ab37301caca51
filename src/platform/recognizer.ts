import TextRecognition, { type TextElement, type TextLine } from '@react-native-ml-kit/text-recognition';

import { convertRectToQuad, getBoundingRect } from '../lib/photoGeometry/quad';
import type { LocatedLine, LocatedWord, Quad } from '../lib/photoGeometry/types';
import type { Recognizer } from '../services/recognizer';

/**
 * Given a rotated image, ML Kit reports upright coordinates on Android and unrotated ones on iOS.
 * An `UprightImage` has no rotation, so both report its pixels.
 */
export function createRecognizer(): Recognizer {
  return {
    async recognizeText(image) {
      const { blocks } = await TextRecognition.recognize(image.uri);
      return blocks.flatMap((block) => block.lines).flatMap(convertLine);
    },
  };
}

function convertLine(line: TextLine): LocatedLine[] {
  const corners = getCorners(line);
  if (!corners) return [];
  const frame = line.frame ?? getBoundingRect(corners);
  return [{ text: line.text, frame, corners, words: line.elements.flatMap(convertElement) }];
}

function convertElement(element: TextElement): LocatedWord[] {
  const corners = getCorners(element);
  return corners ? [{ text: element.text, corners }] : [];
}

/** Android omits `cornerPoints` and `frame` when ML Kit has none; iOS sends an empty array. */
function getCorners({ cornerPoints, frame }: TextElement): Quad | undefined {
  if (cornerPoints?.length === 4) return cornerPoints;
  return frame && convertRectToQuad(frame);
}
