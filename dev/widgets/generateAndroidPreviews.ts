/** Renders the images of Android's widget picker to assets/widgets/. Usage: npm run generate:widget-previews */
import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { GlanceCard } from '../../src/lib/glance/snapshot';
import { getGlanceColorSchemes } from '../../src/theme/glanceTheme';
import { createSampleSnapshots } from './sampleSnapshots';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/widgets');
const FONT_PATH = require.resolve('@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf');
const SIZE_PX = 450;

/** One image serves every language, so bars stand for the two lines of text below the figures. */
function composeSvg({ title, reading }: GlanceCard): string {
  const colors = getGlanceColorSchemes('off').dark;
  const [firstFigure, secondFigure] = reading?.figures ?? [];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 150 150" font-family="JetBrains Mono">
    <rect width="150" height="150" rx="16" fill="${colors.surface}" />
    <text x="12" y="27" font-size="15" fill="${colors.primary}">${title}</text>
    <text x="12" y="65" font-size="28" fill="${colors.text}">${firstFigure}</text>
    <text x="12" y="99" font-size="28" fill="${colors.text}">${secondFigure}</text>
    <rect x="12" y="116" width="60" height="6" rx="3" fill="${colors.warning}" />
    <rect x="12" y="130" width="84" height="6" rx="3" fill="${colors.textSecondary}" />
  </svg>`;
}

const { grid, target } = createSampleSnapshots().guidance;
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, card] of Object.entries({ GridWidget: grid, TargetWidget: target })) {
  const font = { fontFiles: [FONT_PATH], loadSystemFonts: false };
  const image = new Resvg(composeSvg(card), { font, fitTo: { mode: 'width', value: SIZE_PX } }).render();
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), image.asPng());
}
