/** Renders assets/icons/ from mark.svg. Usage: npm run generate:icons */
import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/icons');
const CANVAS_SIZE = 1024;
const NAVY = '#102a43';

/** The colour of each class in mark.svg. */
type MarkColors = { grid: string; plate: string; scale: string; point: string };

type Icon = {
  fileName: string;
  colors: MarkColors;
  /** Android masks an adaptive icon to a circle 61% as wide as the image. */
  markScale: number;
  sizePx?: number;
  background?: string;
};

const BRAND_COLORS = { grid: '#486581', plate: '#5cb4f82e', scale: '#5cb4f8', point: '#f0f4f8' };
const MONOCHROME_COLORS = { grid: '#ffffff70', plate: 'none', scale: '#ffffff', point: '#ffffff' };
// The splash screen shows before the night mode is known, so it must not affect dark-adapted eyes.
const DIM_COLORS = { grid: '#0e1822', plate: 'none', scale: '#1b3850', point: '#27465f' };

const ICONS: Icon[] = [
  { fileName: 'icon.png', colors: BRAND_COLORS, markScale: 1, background: NAVY },
  { fileName: 'adaptive-foreground.png', colors: BRAND_COLORS, markScale: 0.68 },
  { fileName: 'adaptive-monochrome.png', colors: MONOCHROME_COLORS, markScale: 0.68 },
  { fileName: 'notification.png', colors: MONOCHROME_COLORS, markScale: 1.25, sizePx: 96 },
  { fileName: 'splash.png', colors: DIM_COLORS, markScale: 1 },
];

function composeSvg(markSvg: string, { colors, markScale }: Icon): string {
  const viewSize = CANVAS_SIZE / markScale;
  const origin = (CANVAS_SIZE - viewSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
    <style>
      .grid { stroke: ${colors.grid} } .plate { fill: ${colors.plate} }
      .scale { stroke: ${colors.scale} } .point { fill: ${colors.point} }
    </style>
    ${markSvg}
  </svg>`;
}

function renderIcon(markSvg: string, icon: Icon): Buffer {
  const { background, sizePx = CANVAS_SIZE } = icon;
  const image = new Resvg(composeSvg(markSvg, icon), { background, fitTo: { mode: 'width', value: sizePx } }).render();
  // The App Store refuses an icon that has an alpha channel.
  return background ? PNG.sync.write(PNG.sync.read(image.asPng()), { colorType: 2 }) : image.asPng();
}

const markSvg = readFileSync(path.join(__dirname, 'mark.svg'), 'utf8');
for (const icon of ICONS) writeFileSync(path.join(OUTPUT_DIRECTORY, icon.fileName), renderIcon(markSvg, icon));
