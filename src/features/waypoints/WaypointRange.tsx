import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Position } from '../../lib/geodesy';
import { Text } from '../../ui';
import { useReferencePosition } from '../location/useLocation';
import { useFormatters } from '../units/useFormatters';

type WaypointRangeProps = { position: Position; isInline?: boolean };

/** The range and bearing of a row. It subscribes by itself, so that the user's movement spares the list. */
export function WaypointRange({ position, isInline = false }: WaypointRangeProps): ReactElement | null {
  const origin = useReferencePosition({ isWatching: false });
  const { formatRangeAndBearing } = useFormatters();
  if (!origin) return null;
  const { text, distance, bearing } = formatRangeAndBearing(origin, position);
  if (isInline) return <Text variant="captionStrong">{text}</Text>;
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
