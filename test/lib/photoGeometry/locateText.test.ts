import { locateText } from '../../../src/lib/photoGeometry/locateText';
import { convertRectToQuad } from '../../../src/lib/photoGeometry/quad';
import type { LocatedLine, LocatedWord, Quad } from '../../../src/lib/photoGeometry/types';

function createWord(text: string, left: number, width: number, top = 100): LocatedWord {
  return { text, corners: convertRectToQuad({ left, top, width, height: 20 }) };
}

function createLine(text: string, left: number, width: number, top = 100, words: LocatedWord[] = []): LocatedLine {
  return { ...createWord(text, left, width, top), frame: { left, top, width, height: 20 }, words };
}

const WHOLE_CELLS = [0, 1].map((lineIndex) => ({ lineIndex, start: 0, end: 7 }));

describe('locateText', () => {
  it('takes the edges of the box from the words in the range', () => {
    const words = [createWord('LZ', 0, 30), createWord('7125', 200, 60), createWord('4790', 280, 60)];
    const boxes = locateText([createLine('LZ 7125 4790', 0, 340, 100, words)], [{ lineIndex: 0, start: 3, end: 12 }]);
    expect(boxes).toEqual([{ center: { x: 270, y: 110 }, width: 140, height: 20, angleRad: 0 }]);
  });

  it('tells two equal words apart by their order', () => {
    const words = [createWord('123', 0, 40), createWord('123', 100, 40)];
    const [box] = locateText([createLine('123 123', 0, 140, 100, words)], [{ lineIndex: 0, start: 4, end: 7 }]);
    expect(box.center.x).toBe(120);
  });

  it('cuts a word where the range starts inside it', () => {
    const line = createLine('LZ:712479', 0, 90, 100, [createWord('LZ:712479', 0, 90)]);
    const [box] = locateText([line], [{ lineIndex: 0, start: 3, end: 9 }]);
    expect(box).toMatchObject({ center: { x: 60 }, width: 60 });
  });

  it('divides the line evenly when a word has no box', () => {
    const line = createLine('LZ 712 479', 0, 100, 100, [createWord('LZ', 0, 20), createWord('712', 30, 30)]);
    const [box] = locateText([line], [{ lineIndex: 0, start: 3, end: 10 }]);
    expect(box).toMatchObject({ center: { x: 65 }, width: 70 });
  });

  it('follows text that runs down the photo', () => {
    const corners: Quad = [
      { x: 120, y: 0 },
      { x: 120, y: 100 },
      { x: 100, y: 100 },
      { x: 100, y: 0 },
    ];
    const [box] = locateText([{ ...createLine('LZ 712 479', 0, 0), corners }], [{ lineIndex: 0, start: 3, end: 10 }]);
    expect(box).toEqual({
      center: { x: expect.closeTo(110), y: expect.closeTo(65) },
      width: expect.closeTo(70),
      height: expect.closeTo(20),
      angleRad: Math.PI / 2,
    });
  });

  it('joins neighbouring table cells into one box', () => {
    const boxes = locateText([createLine('51.50 N', 0, 100), createLine('00.12 W', 140, 100)], WHOLE_CELLS);
    expect(boxes).toMatchObject([{ center: { x: 120 }, width: 240 }]);
  });

  it('keeps distant table cells in separate boxes', () => {
    expect(locateText([createLine('51.50 N', 0, 100), createLine('00.12 W', 400, 100)], WHOLE_CELLS)).toHaveLength(2);
  });

  it('keeps the parts on two lines in separate boxes', () => {
    const lines = [createLine('51.50 N', 0, 100), createLine('00.12 W', 10, 100, 130)];
    expect(locateText(lines, WHOLE_CELLS)).toHaveLength(2);
  });
});
