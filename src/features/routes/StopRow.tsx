import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { joinCaption } from '../../i18n/coordinateNames';
import type { MeasuredLeg } from '../../lib/routes';
import { spacing, TOUCH_TARGET } from '../../theme';
import { Card, Icon, ListRow, Text } from '../../ui';
import { useFormatters } from '../units/useFormatters';
import { WaypointGrid } from '../waypoints/WaypointGrid';
import { StopBadge } from './StopBadge';
import type { EditorStop } from './useStopList';

/** `leg` ends at the stop; the start has none. */
type StopRowProps = { stop: EditorStop; stopIndex: number; leg?: MeasuredLeg; onPress: () => void };

/** The handle is for touch only. A screen reader moves the stop through the menu that `onPress` opens. */
export function StopRow({ stop, stopIndex, leg, onPress }: StopRowProps): ReactElement {
  const { t } = useTranslation('routes');
  const { formatBearing, formatDistance } = useFormatters();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const caption = joinCaption(
    leg ? formatDistance(leg.distanceM).text : t('table.start'),
    leg && leg.bearingDeg !== null && formatBearing(leg.bearingDeg, leg.from.position).text,
    stop.isNew && t('editor.new'),
  );

  return (
    <View style={styles.cell}>
      <Card isPadded={false} tone={isDragged ? 'primary' : 'neutral'}>
        <ListRow
          title={stop.waypoint.name}
          leading={<StopBadge stopIndex={stopIndex} />}
          subtitle={
            <>
              <WaypointGrid waypoint={stop.waypoint} size="small" color="textSecondary" />
              <Text variant="caption" color="textSecondary">
                {caption}
              </Text>
            </>
          }
          trailing={
            <Pressable aria-hidden tabIndex={-1} testID="drag-handle" onPressIn={startDrag} style={styles.handle}>
              <Icon name="drag-horizontal-variant" color="textSecondary" />
            </Pressable>
          }
          onPress={onPress}
          onLongPress={startDrag}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.sm },
  handle: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
