import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fitQrPayload } from '../../lib/qr/fitPayload';
import type { Waypoint } from '../../lib/waypoints';
import { Banner, RowGroup, SectionHeader, Text, type Action } from '../../ui';
import { useFormatters } from '../units/useFormatters';
import { QrCode } from './QrCode';
import { QrWaypointRow } from './QrWaypointRow';

type WaypointCodeProps = { waypoints: readonly Waypoint[]; exportAction: Action };

/** The code of 1 to 20 waypoints, with what it leaves out and what the other phone receives. */
export function WaypointCode({ waypoints, exportAction }: WaypointCodeProps): ReactElement {
  const { t } = useTranslation('qr');
  const { formatNumber } = useFormatters();
  const payload = useMemo(() => fitQrPayload(waypoints), [waypoints]);
  return (
    <>
      <QrCode text={payload.text} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('hint')}
      </Text>
      {payload.omissions.length > 0 && (
        <Banner
          tone="warning"
          title={t('omissions.title')}
          message={payload.omissions.map((omission) => t(`omissions.${omission}`)).join('\n')}
          action={exportAction}
        />
      )}
      <SectionHeader title={t('content')} detail={formatNumber(waypoints.length, 0)} />
      <RowGroup>
        {payload.waypoints.map((waypoint, index) => (
          <QrWaypointRow key={waypoints[index].id} waypoint={waypoint} />
        ))}
      </RowGroup>
    </>
  );
}
