import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QrWaypoint } from '../../lib/qr/waypointPayload';
import { spacing } from '../../theme';
import { Row, Text } from '../../ui';
import { WaypointSymbol } from '../symbols/WaypointSymbol';
import { WaypointGrid } from '../waypoints/WaypointGrid';
import { WaypointRange } from '../waypoints/WaypointRange';

type QrWaypointRowProps = { waypoint: QrWaypoint; hasRange?: boolean; notice?: string };

export function QrWaypointRow({ waypoint, hasRange = false, notice }: QrWaypointRowProps): ReactElement {
  return (
    <Row gap={spacing.md} style={styles.row}>
      <WaypointSymbol code={waypoint.symbolCode} />
      <View accessible style={styles.text}>
        <Text variant="rowTitle">{waypoint.name}</Text>
        <WaypointGrid waypoint={waypoint} size="small" color="textSecondary" />
        {hasRange && <WaypointRange isInline position={waypoint.position} />}
        {notice !== undefined && (
          <Text variant="captionStrong" color="success">
            {notice}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, paddingHorizontal: 14, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
