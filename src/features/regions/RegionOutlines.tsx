import { type ReactElement, useMemo } from 'react';

import type { TileArea } from '../../lib/map/tileCoverage';
import { getBoundsOutline } from '../../lib/regions/selectionFrame';
import type { LineVariant } from '../../lib/mapStyle/overlayLayers';
import { LineOverlay } from '../map/LineOverlay';

type RegionOutlinesProps = { id: string; areas: readonly TileArea[]; variant?: LineVariant };

/** Memoise `areas`. */
export function RegionOutlines({ id, areas, variant }: RegionOutlinesProps): ReactElement {
  const lines = useMemo(() => areas.map(({ bounds }) => getBoundsOutline(bounds)), [areas]);
  return <LineOverlay id={id} lines={lines} variant={variant} />;
}
