import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Waypoint } from '../../lib/waypoints';
import { Card } from '../../ui';
import { TopoMap } from '../map/TopoMap';
import { WaypointOverlay } from '../map/WaypointOverlay';

export function WaypointMapCard({ waypoint }: { waypoint: Waypoint }): ReactElement {
  const waypoints = useMemo(() => [waypoint], [waypoint]);
  const positions = useMemo(() => [waypoint.position], [waypoint.position]);
  return (
    <Card isPadded={false}>
      <TopoMap isInteractive={false} fitPositions={positions} style={styles.map}>
        <WaypointOverlay waypoints={waypoints} />
      </TopoMap>
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 200 } });
