import type milsymbol from 'milsymbol';

import { getSymbol, type MarkerSymbol, type SymbolGroup, type UnitSymbol } from './catalog';
import markerPaths from './markerPaths.json';

export type SymbolPalette = {
  /** The frame and icon of a unit. */
  unitStroke: string;
  /** The ring and icon of a marker. */
  markerStroke: string;
  fills: Record<SymbolGroup, string>;
};

/** milsymbol centres every frame on (100, 100). One square around the widest frame keeps all at the same scale. */
const VIEW_BOX = '18 18 164 164';
const STROKE_WIDTH = 6;
const ICON_STROKE_WIDTH = 5;
const MARKER_RADIUS = 72;
/** Scales a 24-unit icon to 96 units and centres it. */
const MARKER_ICON_TRANSFORM = 'translate(52 52) scale(4)';

/** milsymbol is 860 kB of script, so it is evaluated when the first unit is drawn and not at start-up. */
function loadMilsymbol(): typeof milsymbol {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('milsymbol');
}

function drawUnit(symbol: UnitSymbol, palette: SymbolPalette): string {
  const library = loadMilsymbol();
  const createColorMode = (color: string): ReturnType<typeof library.ColorMode> =>
    library.ColorMode(color, color, color, color, color, color);
  const svg = new library.Symbol(symbol.sidc, {
    standard: 'APP6',
    strokeWidth: STROKE_WIDTH,
    colorMode: createColorMode(palette.fills[symbol.group]),
    frameColor: createColorMode(palette.unitStroke),
    iconColor: createColorMode(palette.unitStroke),
  }).asSVG();
  const content = svg.replace(/<\/?svg[^>]*>/g, '');
  // `strokeWidth` applies to the frame only. Icons have 3-unit lines, which are too thin at the size of a map symbol.
  return content.replaceAll('stroke-width="3"', `stroke-width="${ICON_STROKE_WIDTH}"`);
}

function drawMarker(symbol: MarkerSymbol, { fills, markerStroke }: SymbolPalette): string {
  const paint = `fill="${fills[symbol.group]}" stroke="${markerStroke}" stroke-width="${STROKE_WIDTH}"`;
  return (
    `<circle cx="100" cy="100" r="${MARKER_RADIUS}" ${paint}/>` +
    `<path d="${markerPaths[symbol.type]}" transform="${MARKER_ICON_TRANSFORM}" fill="${markerStroke}"/>`
  );
}

/** Returns a square SVG document whose centre marks the position. An unknown `code` gives the generic marker. */
export function buildSymbolSvg(code: string, palette: SymbolPalette): string {
  const symbol = getSymbol(code);
  const content = symbol.kind === 'unit' ? drawUnit(symbol, palette) : drawMarker(symbol, palette);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${VIEW_BOX}">${content}</svg>`;
}
