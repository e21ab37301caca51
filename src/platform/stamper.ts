import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import type { SkCanvas, SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { PlacedStampLine, StampLayout } from '../lib/gridCamera/stampLayout';
import type { UprightImage } from '../services/images';
import type { StamperService } from '../services/stamper';
import { STAMP_COLORS } from '../theme/stampColors';
import { fontFamilies } from '../theme/typography';

type SkiaModule = typeof import('@shopify/react-native-skia');

const JPEG_QUALITY_PERCENT = 92;

export function createStamperService(): StamperService {
  return { drawStamp };
}

/** Evaluating the module installs its native bindings, so it loads on first use and not at start-up. */
function loadSkia(): SkiaModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@shopify/react-native-skia') as SkiaModule;
}

async function loadFonts(): Promise<SkTypefaceFontProvider> {
  const { Skia, loadData } = loadSkia();
  const typeface = await loadData(JetBrainsMono_700Bold, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!typeface) throw new Error(`Cannot load the font ${fontFamilies.monoBold}`);
  const fonts = Skia.TypefaceFontProvider.Make();
  fonts.registerFont(typeface, fontFamilies.monoBold);
  return fonts;
}

/** Unlike `drawText`, a paragraph shapes its text and takes missing glyphs from the system fonts. */
function drawLine(canvas: SkCanvas, fonts: SkTypefaceFontProvider, line: PlacedStampLine, widthPx: number): void {
  const { Skia } = loadSkia();
  const paragraph = Skia.ParagraphBuilder.Make({}, fonts)
    .pushStyle({
      color: Skia.Color(STAMP_COLORS[line.role]),
      fontFamilies: [fontFamilies.monoBold],
      fontSize: line.fontSizePx,
    })
    .addText(line.text)
    .build();
  paragraph.layout(widthPx);
  paragraph.paint(canvas, line.xPx, line.centerYPx - paragraph.getHeight() / 2);
}

async function drawStamp({ uri, widthPx, heightPx }: UprightImage, layout: StampLayout): Promise<Uint8Array> {
  const { Skia, ImageFormat } = loadSkia();
  const fonts = await loadFonts();
  const photo = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
  // A raster surface, because a photo can exceed the GPU's maximum texture size.
  const surface = Skia.Surface.Make(widthPx, heightPx);
  try {
    if (!photo || !surface) throw new Error(`Cannot draw ${uri} at ${widthPx} × ${heightPx} px`);
    const canvas = surface.getCanvas();
    canvas.drawImage(photo, 0, 0);
    const bandPaint = Skia.Paint();
    bandPaint.setColor(Skia.Color(STAMP_COLORS.band));
    canvas.drawRect(Skia.XYWHRect(0, layout.bandTopPx, widthPx, heightPx - layout.bandTopPx), bandPaint);
    for (const line of layout.lines) drawLine(canvas, fonts, line, widthPx);

    const snapshot = surface.makeImageSnapshot();
    const jpeg = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY_PERCENT);
    snapshot.dispose();
    return jpeg;
  } finally {
    photo?.dispose();
    surface?.dispose();
  }
}
