import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import { getSymbol, SYMBOL_IMAGE_SIZE_PX, SYMBOLS } from '../../../src/lib/symbols/catalog';
import { buildSymbolSvg } from '../../../src/lib/symbols/symbolSvg';
import { SYMBOL_PALETTES } from '../../../src/theme/symbolPalettes';

function readImage(code: string, paletteName: string): PNG {
  return PNG.sync.read(readFileSync(`assets/symbols/${code}-${paletteName}.png`));
}

it.each(['Geocache Found', '', 'constructor'])('maps the unknown code %j to the generic marker', (code) => {
  expect(getSymbol(code).code).toBe('waypoint');
});

it('gives hostile infantry its APP-6 identification code', () => {
  expect(getSymbol('hostile-infantry')).toMatchObject({ sidc: 'SHGPUCI--------' });
});

it('draws every symbol differently at night, when colour cannot distinguish them', () => {
  const drawings = new Set(SYMBOLS.map(({ code }) => buildSymbolSvg(code, SYMBOL_PALETTES.red)));
  expect(drawings.size).toBe(SYMBOLS.length);
});

it.each([
  ['red', '#ff0000'],
  ['green', '#00dd00'],
] as const)('paints the %s SVGs only with %s and black', (paletteName, stroke) => {
  const svgText = SYMBOLS.map(({ code }) => buildSymbolSvg(code, SYMBOL_PALETTES[paletteName])).join('');
  const paints = new Set([...svgText.matchAll(/(?:fill|stroke)="([^"]*)"/g)].map(([, paint]) => paint));
  expect(paints).toEqual(new Set([stroke, '#000000', 'none']));
});

it('has a day map image for every symbol', () => {
  const widthsPx = new Set(SYMBOLS.map(({ code }) => readImage(code, 'day').width));
  expect(widthsPx).toEqual(new Set([SYMBOL_IMAGE_SIZE_PX]));
});

it.each([
  ['red', [1, 2]],
  ['green', [0, 2]],
])('uses one channel in the %s map images', (paletteName, unusedChannels) => {
  const offChannelSymbols = SYMBOLS.filter(({ code }) =>
    readImage(code, paletteName).data.some((value, index) => value > 0 && unusedChannels.includes(index % 4)),
  );
  expect(offChannelSymbols).toEqual([]);
});
