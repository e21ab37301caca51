import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecord } from '../features/errors/MissingRecord';
import { useExportAction } from '../features/interchange/useExportAction';
import { WaypointCode } from '../features/qr/WaypointCode';
import { MAX_QR_WAYPOINT_COUNT } from '../lib/qr/waypointPayload';
import { resolveWaypoints } from '../lib/waypoints';
import { useRouteParams } from '../navigation/useRouteParams';
import { useAppStore } from '../store/StoresContext';
import { EmptyState, Screen } from '../ui';

export function QrCodeScreen(): ReactElement {
  const { t } = useTranslation(['qr', 'waypoints']);
  const { waypointIds } = useRouteParams<'QrCode'>();
  const waypointsById = useAppStore('waypoints', (state) => state.waypointsById);
  const waypoints = useMemo(() => resolveWaypoints(waypointIds, waypointsById), [waypointIds, waypointsById]);
  const { exportAction, exportSheet } = useExportAction({ waypoints }, t('waypoints:title'));
  const fileExportAction = { ...exportAction, label: t('useFileExport') };

  if (waypoints.length === 0) return <MissingRecord kind="waypoint" />;
  return (
    <Screen title={t('title')}>
      {waypoints.length > MAX_QR_WAYPOINT_COUNT ? (
        <EmptyState
          icon="qrcode-remove"
          title={t('tooManyTitle')}
          message={t('tooManyMessage', { maximum: MAX_QR_WAYPOINT_COUNT, number: waypoints.length })}
          action={fileExportAction}
        />
      ) : (
        <WaypointCode waypoints={waypoints} exportAction={fileExportAction} />
      )}
      {exportSheet}
    </Screen>
  );
}
