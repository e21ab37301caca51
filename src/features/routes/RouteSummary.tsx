import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_FIGURE } from '../../i18n/routeText';
import { estimateDurationMs, SPEED_PROFILES, type Leg, type Route, type RouteMeasurement } from '../../lib/routes';
import { useStores } from '../../store/StoresContext';
import { Banner, Card, Loading, Readout, ReadoutRow, SegmentedControl } from '../../ui';
import { ElevationChart } from '../elevation/ElevationChart';
import { useOpenRegionPicker } from '../regions/useOpenRegionPicker';
import { useFormatters } from '../units/useFormatters';
import { useReportedWrite } from '../waypoints/useReportedWrite';

type FlatGroundNoticeProps = { legs: readonly Leg[]; coverage: 'partial' | 'none' };
type RouteSummaryProps = { route: Route; measurement: RouteMeasurement; isReadingTerrain: boolean };

/** With more legs, the marks of their ends hide the profile. */
const MAX_MARKED_LEG_COUNT = 20;

/** The speed profile, the totals and the elevation profile. */
export function RouteSummary({ route, measurement, isReadingTerrain }: RouteSummaryProps): ReactElement {
  const { t } = useTranslation('routes');
  const { routes } = useStores();
  const reportWrite = useReportedWrite();
  const { formatAltitude, formatDistance, formatDuration } = useFormatters();
  const { legs, coverage, profile } = measurement;
  const markDistancesM = useMemo(
    () => (legs.length > MAX_MARKED_LEG_COUNT ? [] : legs.slice(0, -1).map((leg) => leg.cumulativeDistanceM)),
    [legs],
  );
  const climb = coverage === 'none' ? { value: NO_FIGURE } : formatAltitude(measurement.climbM);
  const time = isReadingTerrain
    ? { value: NO_FIGURE }
    : formatDuration(estimateDurationMs(measurement, route.speedProfile));

  return (
    <>
      <SegmentedControl
        label={t('speedProfile.label')}
        options={SPEED_PROFILES.map((value) => ({ value, label: t(`speedProfile.${value}`) }))}
        value={route.speedProfile}
        onChange={(speedProfile) => reportWrite(routes.getState().setSpeedProfile(route.id, speedProfile))}
      />
      <ReadoutRow>
        <Readout label={t('distance')} {...formatDistance(measurement.distanceM)} />
        <Readout label={t('climb')} {...climb} />
        <Readout label={t('time')} {...time} />
      </ReadoutRow>
      {isReadingTerrain && (
        <Card>
          <Loading label={t('terrain.loading')} />
        </Card>
      )}
      {!isReadingTerrain && coverage !== 'full' && <FlatGroundNotice legs={legs} coverage={coverage} />}
      <ElevationChart points={profile} markDistancesM={markDistancesM} />
    </>
  );
}

function FlatGroundNotice({ legs, coverage }: FlatGroundNoticeProps): ReactElement {
  const { t } = useTranslation(['routes', 'regions']);
  const openRegionPicker = useOpenRegionPicker();
  const action = { label: t('regions:download'), onPress: () => openRegionPicker(legs.flatMap((leg) => leg.path)) };
  return <Banner tone="warning" icon="terrain" message={t(`terrain.${coverage}`)} action={action} />;
}
