import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo } from 'react';

import { selectVisibleWaypoints } from '../../lib/waypoints';
import { useAppStore } from '../../store/StoresContext';
import { GuidanceOverlay } from '../guidance/GuidanceOverlay';
import { LiveTrackOverlay } from '../tracks/TrackOverlay';
import { MarkerOverlay } from './MarkerOverlay';
import { OwnPositionOverlay } from './OwnPositionOverlay';
import type { MapPin } from './useMapFocus';
import { usePinnedWaypoint } from './usePinnedWaypoint';
import { WaypointOverlay } from './WaypointOverlay';

type MapTabOverlaysProps = { pin: MapPin | null; onPressPin: (pin: MapPin) => void };

/** Everything that the Map tab draws on the base map. Each overlay subscribes to its own data. */
export function MapTabOverlays({ pin, onPressPin }: MapTabOverlaysProps): ReactElement {
  const navigation = useNavigation();
  const waypoints = useAppStore('waypoints', (state) => state.waypoints);
  const layers = useAppStore('layers', (state) => state.layers);
  const visibleWaypoints = useMemo(() => selectVisibleWaypoints(waypoints, layers), [waypoints, layers]);
  const openWaypoint = useCallback(
    (waypointId: string) => navigation.navigate('WaypointDetail', { waypointId }),
    [navigation],
  );

  const pinnedWaypoint = usePinnedWaypoint(pin);
  const isPinDrawnAsWaypoint = pinnedWaypoint !== undefined && visibleWaypoints.includes(pinnedWaypoint);
  const pinMarkers = useMemo(() => (pin ? [{ position: pin.position, label: pin.name }] : []), [pin]);

  return (
    <>
      <LiveTrackOverlay />
      <GuidanceOverlay visibleWaypoints={visibleWaypoints} />
      <WaypointOverlay waypoints={visibleWaypoints} onPressWaypoint={openWaypoint} />
      {pin && !isPinDrawnAsWaypoint && <MarkerOverlay id="pin" markers={pinMarkers} onPress={() => onPressPin(pin)} />}
      <OwnPositionOverlay />
    </>
  );
}
