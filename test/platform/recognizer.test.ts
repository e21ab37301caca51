import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';

import { createRecognizer } from '../../src/platform/recognizer';

const FRAME = { left: 10, top: 20, width: 100, height: 30 };
const FRAME_CORNERS = [
  { x: 10, y: 20 },
  { x: 110, y: 20 },
  { x: 110, y: 50 },
  { x: 10, y: 50 },
];
const SLOPED_CORNERS = [
  { x: 10, y: 25 },
  { x: 108, y: 20 },
  { x: 110, y: 45 },
  { x: 12, y: 50 },
] as const;

/** Recognises a photo for which the native module returns one block per line. */
function recognizeLines(...lines: Partial<TextLine>[]) {
  const blocks = lines.map((line) => ({
    text: '',
    recognizedLanguages: [],
    lines: [{ text: '7125', elements: [], recognizedLanguages: [], ...line }],
  }));
  jest.spyOn(TextRecognition, 'recognize').mockResolvedValue({ text: '', blocks });
  return createRecognizer().recognizeText({ uri: 'file:///cache/1.jpg', widthPx: 1200, heightPx: 1600 });
}

describe('ML Kit recognizer', () => {
  it('lists the lines of all blocks', async () => {
    const lines = await recognizeLines({ text: 'CP 1', frame: FRAME }, { text: 'LZ', frame: FRAME });
    expect(lines.map((line) => line.text)).toEqual(['CP 1', 'LZ']);
  });

  it('keeps the corner points of lines and elements', async () => {
    const element = { text: '7125', frame: FRAME, cornerPoints: SLOPED_CORNERS };
    expect(await recognizeLines({ ...element, elements: [element] })).toEqual([
      { text: '7125', frame: FRAME, corners: SLOPED_CORNERS, words: [{ text: '7125', corners: SLOPED_CORNERS }] },
    ]);
  });

  it('uses the frame when corner points are missing', async () => {
    expect(await recognizeLines({ frame: FRAME })).toMatchObject([{ corners: FRAME_CORNERS }]);
  });

  it('derives a missing frame from the corner points', async () => {
    expect(await recognizeLines({ cornerPoints: SLOPED_CORNERS })).toMatchObject([{ frame: FRAME }]);
  });

  it('skips a line that has no position', async () => {
    expect(await recognizeLines({})).toEqual([]);
  });
});
