import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createCoordinatePlan, createWaypointPlan } from '../../lib/guidance/plans';
import { useStartGuidance } from '../guidance/useStartGuidance';
import { type MapController, useViewport } from './mapController';
import { PointCard } from './PointCard';
import type { MapPin } from './useMapFocus';
import { usePinnedWaypoint } from './usePinnedWaypoint';

type CenterCardProps = {
  controller: MapController;
  /** The pin, while the map is centred on it. Its own position is shown, because the camera's is rounded. */
  pin: MapPin | null;
  onSave: (point: MapPin) => void;
};

/** Describes the centre of the map: a waypoint, the pin or the crosshair. */
export function CenterCard({ controller, pin, onSave }: CenterCardProps): ReactElement {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const { center } = useViewport(controller);
  const waypoint = usePinnedWaypoint(pin);
  const startGuidance = useStartGuidance();
  const point = pin ?? { position: center };
  const navigateToPoint = (): void =>
    void startGuidance(waypoint ? createWaypointPlan(waypoint) : createCoordinatePlan(point));

  if (waypoint) {
    const openWaypoint = (): void => navigation.navigate('WaypointDetail', { waypointId: waypoint.id });
    return (
      <PointCard
        point={waypoint}
        onNavigate={navigateToPoint}
        action={{ icon: 'information-outline', label: t('openWaypoint'), onPress: openWaypoint }}
      />
    );
  }
  return (
    <PointCard
      point={{ ...point, name: point.name || t(pin ? 'pin' : 'crosshair') }}
      onNavigate={navigateToPoint}
      action={{ icon: 'map-marker-plus-outline', label: t('saveWaypoint'), onPress: () => onSave(point) }}
    />
  );
}
