import type { LocatedLine, Quad } from '../../src/lib/photoGeometry/types';
import type { AppDriver } from './appDriver';

/** What the recogniser reports for one photo: the page with some words misread, or no answer, or an error. */
export type ScriptedCapture = Record<string, string> | 'pending' | 'error';

const RELEASE_EVENT = 'release-pending-capture';

/** Lets a `pending` capture finish, without misreadings. */
export async function releasePendingCapture(app: AppDriver): Promise<void> {
  await app.page.evaluate((name) => dispatchEvent(new Event(name)), RELEASE_EVENT);
}

/**
 * Points the webcam at a drawn notebook page, and makes the recogniser report that page's words and their
 * boxes. `captures` are used one per photo, and the last one repeats.
 */
export function showScriptedPage(app: AppDriver, texts: string[], captures: ScriptedCapture[] = [{}]): Promise<void> {
  return app.evaluate(
    (romer, script) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 780, height: 1500 });
      const context = canvas.getContext('2d')!;
      const [textLeft, firstBaseline, linePitch] = [-280, -300, 84];

      context.fillStyle = '#3b4033';
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.translate(canvas.width / 2, canvas.height / 2);
      context.rotate(-0.045);
      context.fillStyle = '#e9e2c8';
      context.fillRect(-320, -460, 640, 860);
      context.fillStyle = '#b4c2c0';
      for (let y = firstBaseline - linePitch + 14; y < 400; y += linePitch) context.fillRect(-320, y, 640, 2);
      context.fillStyle = '#23262e';
      context.font = '36px sans-serif';
      script.texts.forEach((text, index) => context.fillText(text, textLeft, firstBaseline + index * linePitch));

      function getCorners(text: string, lineIndex: number, start: number, end: number): Quad {
        const [left, right] = [start, end].map((index) => textLeft + context.measureText(text.slice(0, index)).width);
        const baseline = firstBaseline + lineIndex * linePitch;
        const getCorner = (pageX: number, pageY: number) => {
          const { x, y } = context.getTransform().transformPoint({ x: pageX, y: pageY });
          return { x, y };
        };
        const [top, bottom] = [baseline - 29, baseline + 3];
        return [getCorner(left, top), getCorner(right, top), getCorner(right, bottom), getCorner(left, bottom)];
      }

      function readLine(text: string, lineIndex: number, misreadings: Record<string, string>): LocatedLine {
        const words = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
          text: misreadings[word] ?? word,
          corners: getCorners(text, lineIndex, index, index + word.length),
        }));
        const corners = getCorners(text, lineIndex, 0, text.length);
        const [{ x: left }, { x: right, y: top }, , { y: bottom }] = corners;
        const frame = { left, top, width: right - left, height: bottom - top };
        return { text: words.map((word) => word.text).join(' '), frame, corners, words };
      }

      let photoCount = 0;
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
      // A canvas stream carries a frame only after something has been drawn.
      setInterval(() => context.clearRect(-320, 399, 1, 1), 200);
      romer.services.recognizer.recognizeText = async () => {
        const capture = script.captures[Math.min(photoCount++, script.captures.length - 1)];
        if (capture === 'error') throw new Error('Scripted recognition failure');
        if (capture === 'pending') await new Promise((resolve) => addEventListener(script.releaseEvent, resolve));
        return script.texts.map((text, index) => readLine(text, index, capture === 'pending' ? {} : capture));
      };
    },
    { texts, captures, releaseEvent: RELEASE_EVENT },
  );
}
