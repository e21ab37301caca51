import { convertRectToQuad } from '../../src/lib/photoGeometry/quad';
import type { LocatedLine } from '../../src/lib/photoGeometry/types';
import type { Recognizer } from '../../src/services/recognizer';

/** The lines of one photo, a failure, or a promise of the lines that the test settles itself. */
export type FakeRecognition = string[] | Error | Promise<string[]>;

/** Where the fake reports its lines: monospaced, one below the other. */
export const FAKE_PAGE_LAYOUT = { leftPx: 80, topPx: 100, characterWidthPx: 30, lineHeightPx: 44, linePitchPx: 100 };

export function layOutLines(texts: string[]): LocatedLine[] {
  const { leftPx, topPx, characterWidthPx, lineHeightPx, linePitchPx } = FAKE_PAGE_LAYOUT;
  return texts.map((text, index) => {
    const frame = {
      left: leftPx,
      top: topPx + index * linePitchPx,
      width: text.length * characterWidthPx,
      height: lineHeightPx,
    };
    return { text, frame, corners: convertRectToQuad(frame), words: [] };
  });
}

export function createPendingRecognition(): { promise: Promise<string[]>; resolve: (texts: string[]) => void } {
  let resolve!: (texts: string[]) => void;
  const promise = new Promise<string[]>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Returns `results` one per call, and then repeats the last. */
export function createFakeRecognizer({ results = [[]] }: { results?: FakeRecognition[] } = {}): Recognizer {
  let callCount = 0;
  return {
    async recognizeText() {
      const result = results[Math.min(callCount++, results.length - 1)];
      if (result instanceof Error) throw result;
      return layOutLines(await result);
    },
  };
}
