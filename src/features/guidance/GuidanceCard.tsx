import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeAim, getPointName } from '../../i18n/activityText';
import { joinCaption } from '../../i18n/coordinateNames';
import type { GuidancePlan } from '../../lib/guidance/types';
import { limitPrecision } from '../../lib/waypoints';
import { useAppStore } from '../../store/StoresContext';
import { spacing } from '../../theme';
import { Card, IconButton, Row, StatusPill, Text } from '../../ui';
import { GridText, useFormatOptions } from '../coordinates';
import { useFormatters } from '../units/useFormatters';
import { BackgroundNotice } from './BackgroundNotice';
import { FigureRow } from './FigureRow';
import { GuidanceArrow } from './GuidanceArrow';
import { GuidanceOptionsSheet } from './GuidanceOptionsSheet';
import { useGuidanceFigures } from './useGuidanceFigures';
import { useIsCompact } from './useIsCompact';
import { useStopGuidance } from './useStopGuidance';

type PlanProps = { plan: GuidancePlan; pointIndex: number };

/** What lies beyond the arrow: the next bend of a shaped leg, and the rest of a route. */
function useOutlook(): string[] {
  const { t, i18n } = useTranslation('guidance');
  const formatters = useFormatters();
  const reading = useAppStore('guidance', (state) => (state.progress.hasArrived ? null : state.reading));
  const isOffRoute = useAppStore('guidance', (state) => state.progress.isOffRoute);
  if (reading === null) return [];

  const { formatDistance, formatDuration } = formatters;
  const { rangeM, totalRangeM, totalTimeMs } = reading;
  const outlook = [describeAim(i18n, formatters, reading, isOffRoute)];
  if (totalRangeM > rangeM) {
    outlook.push(t('toFinish', { distance: formatDistance(totalRangeM).text, time: formatDuration(totalTimeMs).text }));
  }
  return outlook.filter(Boolean);
}

function GuidanceReadout(): ReactElement {
  const { t } = useTranslation('guidance');
  const { figures, status } = useGuidanceFigures();
  const outlook = useOutlook();
  return (
    <>
      {figures && (
        <FigureRow
          figures={[
            { label: t('range'), quantity: figures.range },
            { label: t('bearing'), quantity: figures.bearing },
            { label: t('time'), quantity: figures.time },
          ]}
        />
      )}
      <Row isWrapping gap={spacing.sm}>
        <StatusPill {...status} />
        {outlook.map((text) => (
          <Text key={text} variant="caption" color="textSecondary" style={styles.outlook}>
            {text}
          </Text>
        ))}
      </Row>
    </>
  );
}

function PlanCaption({ plan, pointIndex }: PlanProps): ReactElement | null {
  const { t } = useTranslation(['guidance', 'routes']);
  if (plan.kind === 'point') return null;

  // Points are numbered as in the leg table and on the route card, from 0 at the start.
  function describePlan({ kind, name, points }: GuidancePlan): string {
    if (kind === 'backtrack') return t('backtrackOf', { name });
    if (pointIndex === 0) return joinCaption(name, t('routes:table.start'));
    return t('routePoint', { name, number: pointIndex, total: points.length - 1 });
  }
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={2}>
      {describePlan(plan)}
    </Text>
  );
}

function TargetGrid({ plan, pointIndex }: PlanProps): ReactElement {
  const { position, precisionDigits = 5 } = plan.points[pointIndex];
  const options = limitPrecision(useFormatOptions(), { precisionDigits });
  return <GridText position={position} options={options} size="small" color="textSecondary" />;
}

function ActiveGuidance({ plan, pointIndex }: PlanProps): ReactElement {
  const { t, i18n } = useTranslation(['guidance', 'common']);
  // Where the title has little room, its details move below the figures.
  const isCompact = useIsCompact();
  const stopGuidance = useStopGuidance();
  const hasArrived = useAppStore('guidance', (state) => state.progress.hasArrived);
  const isOffRoute = useAppStore('guidance', (state) => state.progress.isOffRoute);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const runningTone = isOffRoute ? 'error' : 'primary';
  return (
    <>
      <Card tone={hasArrived ? 'success' : runningTone} isPadded={false} style={styles.card}>
        <Row isWrapping gap={spacing.sm} style={styles.header}>
          <GuidanceArrow />
          <View style={styles.title}>
            {!isCompact && <PlanCaption plan={plan} pointIndex={pointIndex} />}
            <Text variant="section" numberOfLines={2}>
              {getPointName(i18n, plan, pointIndex)}
            </Text>
            {!isCompact && <TargetGrid plan={plan} pointIndex={pointIndex} />}
          </View>
          <Row gap={0}>
            <IconButton icon="tune-variant" label={t('options')} onPress={() => setIsSheetVisible(true)} />
            <IconButton
              icon={hasArrived ? 'check' : 'close'}
              label={t(hasArrived ? 'common:done' : 'stop')}
              onPress={stopGuidance}
            />
          </Row>
        </Row>
        <GuidanceReadout />
        {isCompact && <TargetGrid plan={plan} pointIndex={pointIndex} />}
        {isCompact && <PlanCaption plan={plan} pointIndex={pointIndex} />}
      </Card>
      <BackgroundNotice />
      <GuidanceOptionsSheet
        plan={plan}
        pointIndex={pointIndex}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

/** The target with its range, bearing, time and cross-track error. Nothing without guidance. */
export function GuidanceCard(): ReactElement | null {
  const plan = useAppStore('guidance', (state) => state.plan);
  const pointIndex = useAppStore('guidance', (state) => state.progress.pointIndex);
  return plan && <ActiveGuidance plan={plan} pointIndex={pointIndex} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { marginEnd: -spacing.md, justifyContent: 'flex-end' },
  title: { flexGrow: 1, flexBasis: 100 },
  outlook: { flexShrink: 1 },
});
