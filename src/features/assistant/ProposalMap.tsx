import { useMemo, type ReactElement } from 'react';

import type { Candidate } from '../../lib/assistant';
import { computeDestination } from '../../lib/geodesy';
import { Card } from '../../ui';
import { LineOverlay } from '../map/LineOverlay';
import { MarkerOverlay } from '../map/MarkerOverlay';
import { OwnPositionOverlay } from '../map/OwnPositionOverlay';
import { TopoMap } from '../map/TopoMap';

/** The map shows at least this much ground around the target. */
const MIN_RADIUS_M = 120;

/** `origin` is where the dashed line to `target` starts. The user has their own symbol, so they get no marker. */
type ProposalMapProps = { target: Candidate; origin: Candidate | null; isTargetUser: boolean; height: number };

export function ProposalMap({ target, origin, isTargetUser, height }: ProposalMapProps): ReactElement {
  const { fitPositions, lines, markers } = useMemo(() => {
    const line = origin ? [origin.position, target.position] : [];
    const surroundings = [0, 180].map((bearingDeg) => computeDestination(target.position, bearingDeg, MIN_RADIUS_M));
    const places = [...(isTargetUser ? [] : [target]), ...(origin?.waypoint || origin?.reading ? [origin] : [])];
    return {
      fitPositions: [...surroundings, ...line],
      lines: [line],
      markers: places.map(({ position, waypoint }) => ({ position, label: waypoint?.name })),
    };
  }, [target, origin, isTargetUser]);

  return (
    <Card isPadded={false}>
      <TopoMap isInteractive={false} fitPositions={fitPositions} style={{ height }}>
        <LineOverlay id="assistant-line" lines={lines} variant="dashed" />
        <OwnPositionOverlay />
        <MarkerOverlay id="assistant-places" markers={markers} />
      </TopoMap>
    </Card>
  );
}
