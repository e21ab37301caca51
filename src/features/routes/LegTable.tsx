import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import { formatLegBearing, NO_FIGURE } from '../../i18n/routeText';
import { estimateDurationMs, toWholeMinutes, type MeasuredLeg, type SpeedProfile } from '../../lib/routes';
import { toDisplayLength, type LengthUnit } from '../../lib/units';
import type { Waypoint } from '../../lib/waypoints';
import { useSetting } from '../../store/StoresContext';
import { spacing } from '../../theme';
import { RowGroupItem, Text, Touchable } from '../../ui';
import { useFormatters } from '../units/useFormatters';
import { WaypointGrid } from '../waypoints/WaypointGrid';
import { LegTableRow, useIsLegTableStacked } from './LegTableRow';
import { STOP_BADGE_SIZE, StopBadge } from './StopBadge';

/** What all rows of one table have in common. */
export type LegTableFormat = {
  speedProfile: SpeedProfile;
  unit: LengthUnit;
  fractionDigits: number;
  hasTerrain: boolean;
  isReadingTerrain: boolean;
};

type LegRowProps = { leg: MeasuredLeg; legNumber: number; isLast: boolean; format: LegTableFormat };

/** Beyond this text scale, the four columns no longer fit on one line. */
const MAX_FIGURE_FONT_SCALE = 1.4;
const FIGURE_TEXT_PROPS = {
  align: 'end',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_FIGURE_FONT_SCALE,
} as const;

/** The column headings and the start of the route. */
export function LegTableHeader({ start, unit }: { start: Waypoint; unit: LengthUnit }): ReactElement {
  const { t } = useTranslation(['routes', 'units']);
  const navigation = useNavigation();
  const north = useSetting('northReference');
  const angleUnit = useSetting('angleUnit');
  const isStacked = useIsLegTableStacked();
  const headings = [
    [t(`units:north.${north}`), t(`units:unit.${angleUnit}`)],
    [t('table.leg'), t(`units:unit.${unit}`)],
    [t('table.total'), t(`units:unit.${unit}`)],
    [t('time'), t('units:unit.min')],
  ];
  const figures = headings.map(([heading, unitName]) => (
    <View key={heading} style={styles.figureHeading}>
      <Text variant="label" {...FIGURE_TEXT_PROPS} style={styles.figureLabel}>
        {heading}
      </Text>
      <Text variant="tab" color="textSecondary" {...FIGURE_TEXT_PROPS}>
        {unitName}
      </Text>
    </View>
  ));

  return (
    <View>
      <RowGroupItem isFirst isLast={false}>
        <View aria-hidden>
          <LegTableRow figures={figures}>
            {!isStacked && (
              <Text variant="label" style={styles.nameHeading}>
                {t('table.to')}
              </Text>
            )}
          </LegTableRow>
        </View>
      </RowGroupItem>
      <RowGroupItem isFirst={false} isLast={false}>
        <Touchable
          accessibilityLabel={joinCaption(t('table.start'), start.name)}
          onPress={() => navigation.navigate('WaypointDetail', { waypointId: start.id })}
        >
          <LegTableRow>
            <StopBadge stopIndex={0} />
            <View style={styles.name}>
              <Text variant="bodyStrong">{start.name}</Text>
              <WaypointGrid waypoint={start} size="small" color="textSecondary" />
            </View>
          </LegTableRow>
        </Touchable>
      </RowGroupItem>
    </View>
  );
}

export function LegRow({ leg, legNumber, isLast, format }: LegRowProps): ReactElement {
  const { t, i18n } = useTranslation('routes');
  const navigation = useNavigation();
  const formatters = useFormatters();
  const north = useSetting('northReference');
  const { unit, fractionDigits } = format;
  const durationMs = estimateDurationMs(leg, format.speedProfile);
  const climb = formatters.formatAltitude(leg.climbM).text;
  const climbCaption = {
    full: t('table.climb', { climb }),
    partial: t('table.partialClimb', { climb }),
    none: format.hasTerrain && t('table.flat'),
  }[leg.coverage];

  const figures = [
    formatLegBearing(i18n, formatters, leg, north),
    ...[leg.distanceM, leg.cumulativeDistanceM].map((lengthM) =>
      formatters.formatNumber(toDisplayLength(lengthM, unit, fractionDigits).value, fractionDigits),
    ),
    format.isReadingTerrain ? NO_FIGURE : String(toWholeMinutes(durationMs)),
  ].map((figure, index) => (
    <Text key={index} variant="row" {...FIGURE_TEXT_PROPS}>
      {figure}
    </Text>
  ));
  const summary = t('table.legSummary', {
    number: legNumber,
    name: leg.to.name,
    bearing: leg.bearingDeg === null ? NO_FIGURE : formatters.formatBearing(leg.bearingDeg, leg.from.position).text,
    distance: formatters.formatDistance(leg.distanceM).text,
    time: format.isReadingTerrain ? NO_FIGURE : formatters.formatDuration(durationMs).text,
    total: formatters.formatDistance(leg.cumulativeDistanceM).text,
  });

  return (
    <RowGroupItem isFirst={false} isLast={isLast}>
      <Touchable
        accessibilityLabel={joinCaption(summary, climbCaption)}
        onPress={() => navigation.navigate('WaypointDetail', { waypointId: leg.to.id })}
      >
        <LegTableRow figures={figures}>
          <StopBadge stopIndex={legNumber} />
          <View style={styles.name}>
            <Text variant="bodyStrong">{leg.to.name}</Text>
            {climbCaption && (
              <Text variant="caption" color="textSecondary">
                {climbCaption}
              </Text>
            )}
          </View>
        </LegTableRow>
      </Touchable>
    </RowGroupItem>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  // A long heading shrinks to fill its column, and would touch the one before it.
  figureHeading: { paddingStart: spacing.xs },
  figureLabel: { letterSpacing: 0 },
  nameHeading: { marginStart: STOP_BADGE_SIZE + spacing.sm },
});
