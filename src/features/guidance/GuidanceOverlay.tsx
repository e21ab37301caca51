import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getPointName } from '../../i18n/activityText';
import { getPlanLegs } from '../../lib/guidance/leg';
import type { GuidancePlan } from '../../lib/guidance/types';
import { traceGeodesic } from '../../lib/path/geodesicLine';
import type { Waypoint } from '../../lib/waypoints';
import { useAppStore } from '../../store/StoresContext';
import { LineOverlay } from '../map/LineOverlay';
import { MarkerOverlay } from '../map/MarkerOverlay';

type GuidanceOverlayProps = { /** These have their own symbols on the map. */ visibleWaypoints: readonly Waypoint[] };

/** From the user to where the arrow points. */
function SteeringLine({ isBesideRoute }: { isBesideRoute: boolean }): ReactElement {
  const isFocused = useIsFocused();
  const reading = useAppStore('guidance', (state) => (isFocused && !state.progress.hasArrived ? state.reading : null));
  const lines = useMemo(() => (reading ? [traceGeodesic(reading.origin, reading.aimPosition)] : []), [reading]);
  return <LineOverlay id="guidance-steering" lines={lines} variant={isBesideRoute ? 'dashed' : 'primary'} />;
}

function PlanOverlay({ plan, visibleWaypoints }: GuidanceOverlayProps & { plan: GuidancePlan }): ReactElement {
  const { i18n } = useTranslation();
  const lines = useMemo(
    () =>
      getPlanLegs(plan)
        .slice(1)
        .map(({ positions }) => (positions.length > 2 ? positions : traceGeodesic(positions[0], positions[1]))),
    [plan],
  );
  const markers = useMemo(() => {
    const visibleIds = new Set<string | undefined>(visibleWaypoints.map(({ id }) => id));
    return plan.points
      .map(({ position, waypointId }, index) => ({ position, waypointId, label: getPointName(i18n, plan, index) }))
      .slice(plan.kind === 'backtrack' ? 1 : 0)
      .filter(({ waypointId }) => !visibleIds.has(waypointId));
  }, [i18n, plan, visibleWaypoints]);

  return (
    <>
      <LineOverlay id="guidance-route" lines={lines} />
      <SteeringLine isBesideRoute={lines.length > 0} />
      <MarkerOverlay id="guidance-points" markers={markers} />
    </>
  );
}

export function GuidanceOverlay(props: GuidanceOverlayProps): ReactElement | null {
  const plan = useAppStore('guidance', (state) => state.plan);
  return plan && <PlanOverlay plan={plan} {...props} />;
}
