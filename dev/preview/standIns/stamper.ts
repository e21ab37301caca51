import type { StamperService } from '../../../src/services/stamper';
import { STAMP_COLORS } from '../../../src/theme/stampColors';
import { fontFamilies } from '../../../src/theme/typography';
import { createCanvas, loadBitmap } from './images';

const JPEG_QUALITY = 0.92;

export function createCanvasStamper(): StamperService {
  return {
    async drawStamp({ uri, widthPx, heightPx }, { bandTopPx, lines }) {
      const { canvas, context } = createCanvas(widthPx, heightPx);
      context.drawImage(await loadBitmap(uri), 0, 0);
      context.fillStyle = STAMP_COLORS.band;
      context.fillRect(0, bandTopPx, widthPx, heightPx - bandTopPx);
      context.textBaseline = 'middle';
      context.direction = 'ltr';
      for (const { text, role, fontSizePx, xPx, centerYPx } of lines) {
        context.font = `${fontSizePx}px ${fontFamilies.monoBold}, monospace`;
        context.fillStyle = STAMP_COLORS[role];
        context.fillText(text, xPx, centerYPx);
      }
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
      return new Uint8Array(await blob.arrayBuffer());
    },
  };
}
