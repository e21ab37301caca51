import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTimeGroup, getDeviceUtcOffsetMinutes } from '../../lib/time/dateTimeGroup';
import type { Waypoint } from '../../lib/waypoints';
import { useAppStore } from '../../store/StoresContext';
import { ListRow, RowGroup } from '../../ui';
import { TeamPropertyRow } from '../team/TeamPropertyRow';
import { useFormatters } from '../units/useFormatters';
import { useFolderLabel } from './useFolderLabel';
import { useLayerName } from './useLayerName';

export function WaypointProperties({ waypoint }: { waypoint: Waypoint }): ReactElement {
  const { t } = useTranslation('waypoints');
  const { formatAltitude } = useFormatters();
  const { altitudeM, createdAt, folderId, layerId, source } = waypoint;
  const folderLabel = useFolderLabel(folderId);
  const layer = useAppStore('layers', (state) => state.layers.find(({ id }) => id === layerId));
  const getLayerName = useLayerName();
  return (
    <RowGroup>
      {altitudeM !== null && <ListRow title={t('detail.altitude')} value={formatAltitude(altitudeM).text} />}
      <ListRow title={t('folder.label')} value={folderLabel} />
      <ListRow title={t('layer.label')} value={getLayerName(layer)} />
      {waypoint.teamId !== null && <TeamPropertyRow waypoint={waypoint} />}
      <ListRow title={t('detail.source')} value={t(`detail.sources.${source}`)} />
      <ListRow
        title={t('detail.created')}
        value={formatDateTimeGroup(createdAt, getDeviceUtcOffsetMinutes(createdAt))}
      />
    </RowGroup>
  );
}
