import { encloseInBox, getBoxCorners, getTextAngleRad, rotatePoint, sliceQuad, type TextBox } from './quad';
import type { LocatedLine, Quad } from './types';

/** The characters `start` (inclusive) to `end` (exclusive) of `lines[lineIndex].text`. */
export type LineRange = { lineIndex: number; start: number; end: number };

/** Two boxes on one row are joined across a gap of up to this many text heights. */
const MAX_JOINED_GAP_HEIGHTS = 3;

/** Returns the boxes around `ranges`, in the same order. Neighbours on one row share a box. */
export function locateText(lines: LocatedLine[], ranges: LineRange[]): TextBox[] {
  const boxes: TextBox[] = [];
  for (const range of ranges) {
    const box = locateRange(lines[range.lineIndex], range);
    const previousBox = boxes.at(-1);
    if (previousBox && isContinuation(previousBox, box)) {
      const corners = [...getBoxCorners(previousBox), ...getBoxCorners(box)];
      boxes[boxes.length - 1] = encloseInBox(corners, previousBox.angleRad);
    } else {
      boxes.push(box);
    }
  }
  return boxes;
}

export function locateLines(lines: LocatedLine[]): TextBox[] {
  return lines.map(({ corners }) => encloseInBox(corners, getTextAngleRad(corners)));
}

function locateRange(line: LocatedLine, range: LineRange): TextBox {
  const quads = sliceWords(line, range) ?? [sliceCharacters(line.corners, line.text.length, range.start, range.end)];
  return encloseInBox(quads.flat(), getTextAngleRad(line.corners));
}

/** Returns the parts of the line's words within the range, or undefined if the words do not spell the line. */
function sliceWords({ text, words }: LocatedLine, { start, end }: LineRange): Quad[] | undefined {
  const quads: Quad[] = [];
  let wordEnd = 0;
  for (const word of words) {
    const wordStart = text.indexOf(word.text, wordEnd);
    if (wordStart < 0 || text.slice(wordEnd, wordStart).trim() !== '') return undefined;
    wordEnd = wordStart + word.text.length;
    if (wordStart < end && wordEnd > start) {
      quads.push(sliceCharacters(word.corners, word.text.length, start - wordStart, end - wordStart));
    }
  }
  return quads.length > 0 && text.slice(wordEnd).trim() === '' ? quads : undefined;
}

/** Assumes that the characters are equally wide. */
function sliceCharacters(corners: Quad, characterCount: number, start: number, end: number): Quad {
  const length = Math.max(1, characterCount);
  return sliceQuad(corners, Math.max(0, start / length), Math.min(1, end / length));
}

function isContinuation(box: TextBox, nextBox: TextBox): boolean {
  const offset = rotatePoint({ x: nextBox.center.x - box.center.x, y: nextBox.center.y - box.center.y }, -box.angleRad);
  const gap = offset.x - (box.width + nextBox.width) / 2;
  return offset.x > 0 && Math.abs(offset.y) < box.height / 2 && gap <= box.height * MAX_JOINED_GAP_HEIGHTS;
}
