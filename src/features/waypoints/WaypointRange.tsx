import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Position } from '../../lib/geodesy';
import { Text } from '../../ui';
import { useReferencePosition } from '../location/useLocation';
import { useFormatters } from '../units/useFormatters';

/** The range and bearing at the end of a row. It subscribes by itself, so that the user's movement spares the list. */
export function WaypointRange({ position }: { position: Position }): ReactElement | null {
  const origin = useReferencePosition({ isWatching: false });
  const { formatRangeAndBearing } = useFormatters();
  if (!origin) return null;
  const { distance, bearing } = formatRangeAndBearing(origin, position);
  return (
    <View style={styles.range}>
      <Text variant="rowTitle">{distance.text}</Text>
      <Text variant="caption" color="textSecondary">
        {bearing.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ range: { alignItems: 'flex-end' } });
