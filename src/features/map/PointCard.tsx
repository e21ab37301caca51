import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import { resolveFormatOptions, spellPosition } from '../../lib/coordinates';
import { hasPosition } from '../../lib/location/locationStatus';
import { limitPrecision } from '../../lib/waypoints';
import { createStyles, radii, spacing, TOUCH_TARGET, withOpacity } from '../../theme';
import { IconButton, type IconName, Text, Touchable } from '../../ui';
import { GridText, useCoordinateNames, useFormatOptions } from '../coordinates';
import { useFix, useLocationStatus } from '../location/useLocation';
import { useTextActions } from '../textActions/useTextActions';
import { useFormatters } from '../units/useFormatters';
import type { MapPin } from './useMapFocus';

type PointCardProps = {
  point: MapPin & { name: string };
  action: { icon: IconName; label: string; onPress: () => void };
  onNavigate?: () => void;
};

/** The grid of a point on the map, with its range and bearing from the user. A tap copies the grid. */
export function PointCard({
  point: { name, position, precisionDigits = 5 },
  action,
  onNavigate,
}: PointCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['map', 'guidance']);
  const { copyText } = useTextActions();
  const names = useCoordinateNames();
  const { formatRangeAndBearing } = useFormatters();
  const options = limitPrecision(useFormatOptions(), { precisionDigits });
  const fix = useFix();
  const isLocated = hasPosition(useLocationStatus());
  const caption = fix && isLocated ? joinCaption(name, formatRangeAndBearing(fix.position, position).text) : name;

  return (
    <View style={styles.card}>
      <Touchable
        style={styles.readout}
        accessibilityLabel={joinCaption(caption, spellPosition(position, resolveFormatOptions(position, options)))}
        accessibilityHint={t('copyHint')}
        onPress={() => copyText(names.formatWithDatum(position, options))}
      >
        <GridText position={position} options={options} />
        <Text variant="captionStrong" color="textSecondary">
          {caption}
        </Text>
      </Touchable>
      <View style={styles.actions}>
        {onNavigate && (
          <IconButton icon="navigation-outline" label={t('guidance:navigateTo')} color="primary" onPress={onNavigate} />
        )}
        <IconButton {...action} color="primary" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
    boxShadow: `0 2px 8px ${withOpacity(colors.shadow, 0.16)}`,
  },
  actions: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  readout: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    paddingStart: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
}));
