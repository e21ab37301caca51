import { useMemo, type ReactElement } from 'react';

import { listVertices, type ResolvedStop } from '../../lib/routes';
import { Card } from '../../ui';
import { TopoMap } from '../map/TopoMap';
import { RouteOverlay } from './RouteOverlay';

export function RouteMapCard({ stops, height }: { stops: readonly ResolvedStop[]; height: number }): ReactElement {
  const positions = useMemo(() => listVertices(stops).map((vertex) => vertex.position), [stops]);
  return (
    <Card isPadded={false}>
      <TopoMap isInteractive={false} fitPositions={positions} style={{ height }}>
        <RouteOverlay stops={stops} />
      </TopoMap>
    </Card>
  );
}
