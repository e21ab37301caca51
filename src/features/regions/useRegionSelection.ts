import { useMemo, useState } from 'react';

import type { TileArea } from '../../lib/map/tileCoverage';
import type { MapSize, Point } from '../../lib/map/types';
import { type DownloadPlan, hasSpaceFor, planDownload } from '../../lib/regions/downloadPlan';
import {
  type FrameCorner,
  getFrameBounds,
  INITIAL_FRAME,
  moveCorner,
  type SelectionFrame,
} from '../../lib/regions/selectionFrame';
import { type MapController, useSettledViewport } from '../map/mapController';
import { useFreeSpaceBytes } from './useFreeSpaceBytes';

export type ZoomRange = Pick<TileArea, 'minZoom' | 'maxZoom'>;

export type RegionSelection = {
  frame: SelectionFrame;
  mapSize: MapSize;
  area: TileArea;
  plan: DownloadPlan;
  freeSpaceBytes: number | null;
  /** Why the area cannot be downloaded. */
  obstacle: 'tooLarge' | 'storageFull' | null;
  moveFrameCorner: (corner: FrameCorner, delta: Point) => void;
  setZoomRange: (zoomRange: ZoomRange) => void;
};

const DEFAULT_ZOOM_RANGE: ZoomRange = { minZoom: 6, maxZoom: 14 };

export function useRegionSelection(controller: MapController): RegionSelection {
  const viewport = useSettledViewport(controller);
  const freeSpaceBytes = useFreeSpaceBytes();
  const [frame, setFrame] = useState(INITIAL_FRAME);
  const [zoomRange, setZoomRange] = useState(DEFAULT_ZOOM_RANGE);
  const area = useMemo(() => ({ bounds: getFrameBounds(frame, viewport), ...zoomRange }), [frame, viewport, zoomRange]);
  const plan = useMemo(() => planDownload(area), [area]);

  function findObstacle(): RegionSelection['obstacle'] {
    if (plan.parts.length === 0) return 'tooLarge';
    return freeSpaceBytes === null || hasSpaceFor(plan.sizeBytes, freeSpaceBytes) ? null : 'storageFull';
  }

  return {
    frame,
    mapSize: viewport,
    area,
    plan,
    freeSpaceBytes,
    obstacle: findObstacle(),
    moveFrameCorner: (corner, delta) => setFrame((current) => moveCorner(current, corner, delta, viewport)),
    setZoomRange,
  };
}
