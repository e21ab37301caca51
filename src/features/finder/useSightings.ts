import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getSeaLevelAltitudeM } from '../../lib/altitude/altitudes';
import { computeSightings, type FinderPoint, type Sighting } from '../../lib/finder/sightings';
import type { Fix } from '../../lib/location/fix';
import { GENERIC_SYMBOL_CODE } from '../../lib/symbols/catalog';
import { selectVisibleWaypoints } from '../../lib/waypoints';
import { getActivePoint } from '../../store/guidanceStore';
import { useAppStore } from '../../store/StoresContext';

export type FinderPoints = { points: FinderPoint[]; target: FinderPoint | null };

const TARGET_ID = 'target';

/** The waypoints of the visible layers, and apart from them the point that guidance leads to. */
export function useFinderPoints(): FinderPoints {
  const { t } = useTranslation('guidance');
  const waypoints = useAppStore('waypoints', (state) => state.waypoints);
  const layers = useAppStore('layers', (state) => state.layers);
  const activePoint = useAppStore('guidance', getActivePoint);

  return useMemo(() => {
    const targetWaypoint = waypoints.find(({ id }) => id === activePoint?.waypointId);
    const points = selectVisibleWaypoints(waypoints, layers)
      .filter((waypoint) => waypoint !== targetWaypoint)
      .map((waypoint) => ({ ...waypoint, waypointId: waypoint.id }));
    const target = activePoint && {
      id: TARGET_ID,
      name: activePoint.name || t('unnamedTarget'),
      position: activePoint.position,
      altitudeM: targetWaypoint?.altitudeM ?? null,
      symbolCode: targetWaypoint?.symbolCode ?? GENERIC_SYMBOL_CODE,
      waypointId: targetWaypoint?.id ?? null,
    };
    return { points, target };
  }, [waypoints, layers, activePoint, t]);
}

/** The range limit does not apply to the target. */
export function useSightings(
  { points, target }: FinderPoints,
  fix: Fix,
  rangeLimitM: number,
): { sightings: Sighting[]; target: Sighting | null } {
  return useMemo(() => {
    const viewpoint = { position: fix.position, altitudeM: getSeaLevelAltitudeM(fix) };
    return {
      sightings: computeSightings(viewpoint, points).filter(({ chordM }) => chordM <= rangeLimitM),
      target: target && computeSightings(viewpoint, [target])[0],
    };
  }, [points, target, fix, rangeLimitM]);
}
