import { useMemo, type ReactElement } from 'react';

import { listLegs, type ResolvedStop } from '../../lib/routes';
import { LineOverlay } from '../map/LineOverlay';
import { MarkerOverlay } from '../map/MarkerOverlay';

type RouteOverlayProps = { stops: readonly ResolvedStop[]; hasNames?: boolean };

/** The line of a route with a dot at each stop. */
export function RouteOverlay({ stops, hasNames = true }: RouteOverlayProps): ReactElement {
  const lines = useMemo(() => listLegs(stops).map((leg) => leg.path), [stops]);
  const markers = useMemo(
    () => stops.map(({ waypoint: { position, name } }) => ({ position, label: hasNames ? name : '' })),
    [stops, hasNames],
  );
  return (
    <>
      <LineOverlay id="route-legs" lines={lines} />
      <MarkerOverlay id="route-stops" markers={markers} />
    </>
  );
}
