export type StampRole = 'warning' | 'grid' | 'detail';
export type StampLine = { text: string; role: StampRole };
export type PlacedStampLine = StampLine & { fontSizePx: number; xPx: number; centerYPx: number };

/** Lines of monospace text on a band that reaches from `bandTopPx` to the photo's bottom edge. */
export type StampLayout = { bandTopPx: number; lines: PlacedStampLine[] };

/** As fractions of the photo's shorter side, so that a stamp looks the same at any resolution. */
const FONT_SIZES: Record<StampRole, number> = { warning: 0.04, grid: 0.066, detail: 0.034 };
const MARGIN = 0.035;

const LINE_HEIGHT_EM = 1.45;
const CELL_WIDTH_EM = 0.6;
/** Characters outside the Latin, Greek, Cyrillic and punctuation blocks come from a fallback font, up to 1.2 em wide. */
const WIDE_CHARACTER = /[^\u0000-\u04ff\u2000-\u22ff]/g;

function estimateWidthEm(text: string): number {
  return (text.length + (text.match(WIDE_CHARACTER)?.length ?? 0)) * CELL_WIDTH_EM;
}

/** A line that is too long for the photo shrinks; it is never cut. */
export function layOutStamp(
  lines: readonly StampLine[],
  { widthPx, heightPx }: { widthPx: number; heightPx: number },
): StampLayout {
  const shortSidePx = Math.min(widthPx, heightPx);
  const marginPx = MARGIN * shortSidePx;
  const sizedLines = lines.map((line) => ({
    ...line,
    fontSizePx: Math.min(FONT_SIZES[line.role] * shortSidePx, (widthPx - 2 * marginPx) / estimateWidthEm(line.text)),
  }));
  const textHeightPx = sizedLines.reduce((sum, { fontSizePx }) => sum + fontSizePx * LINE_HEIGHT_EM, 0);

  let lineTopPx = heightPx - marginPx - textHeightPx;
  const bandTopPx = Math.round(lineTopPx - marginPx);
  const placedLines: PlacedStampLine[] = [];
  for (const line of sizedLines) {
    const lineHeightPx = line.fontSizePx * LINE_HEIGHT_EM;
    placedLines.push({ ...line, xPx: marginPx, centerYPx: lineTopPx + lineHeightPx / 2 });
    lineTopPx += lineHeightPx;
  }
  return { bandTopPx, lines: placedLines };
}
