import {
  type FormatOptions,
  formatPositionParts,
  getFormatDatum,
  type PositionFormat,
  resolveFormatOptions,
} from '../coordinates';
import type { Viewport } from '../map/types';
import { defineGrid } from './gridDefinition';
import { buildGridOverlay, isGridOverlayCurrent, selectGridInterval } from './gridOverlay';
import type { GridOverlay } from './types';

/** Returns the same overlay for as long as it serves the viewport. */
export type GridOverlayCache = (viewport: Viewport) => GridOverlay;

const ZONED_FORMATS: readonly PositionFormat[] = ['mgrs', 'usng', 'utm'];
const LOCAL_FORMATS: readonly PositionFormat[] = ['bng', 'local'];

/** Returns the format whose grid is drawn: the user's own where it is a grid that covers the view, otherwise MGRS. */
export function selectGridFormat(viewport: Viewport, userOptions: FormatOptions): FormatOptions {
  const options = resolveFormatOptions(viewport.center, userOptions);
  if (ZONED_FORMATS.includes(options.format)) return options;
  if (LOCAL_FORMATS.includes(options.format) && selectGridInterval(viewport) !== null) return options;
  return { format: 'mgrs', precisionDigits: options.precisionDigits, datum: getFormatDatum(options) };
}

/** Returns the zone and square at the centre, such as "30U VC"; only the zone while no squares are drawn. */
export function getCenterSquareName(viewport: Viewport, gridOptions: FormatOptions): string {
  const { prefix } = formatPositionParts(viewport.center, gridOptions);
  return selectGridInterval(viewport) === null ? prefix.split(' ')[0] : prefix;
}

export function createGridOverlayCache(userOptions: FormatOptions): GridOverlayCache {
  let cached: { options: FormatOptions; overlay: GridOverlay } | null = null;
  return (viewport) => {
    const options = selectGridFormat(viewport, userOptions);
    const isSameGrid = cached?.options.format === options.format && cached.options.datum === options.datum;
    if (!cached || !isSameGrid || !isGridOverlayCurrent(cached.overlay, viewport)) {
      cached = { options, overlay: buildGridOverlay(viewport, defineGrid(options)) };
    }
    return cached.overlay;
  };
}
