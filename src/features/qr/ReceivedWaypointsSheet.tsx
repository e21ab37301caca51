import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findDuplicateIndices } from '../../lib/interchange/duplicates';
import type { QrWaypoint } from '../../lib/qr/waypointPayload';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/StoresContext';
import { Button, ButtonRow, RowGroup, Sheet, useSnackbar } from '../../ui';
import { FolderField } from '../waypoints/FolderField';
import { useReportedWrite } from '../waypoints/useReportedWrite';
import { QrWaypointRow } from './QrWaypointRow';

type ReceivedWaypointsSheetProps = { waypoints: QrWaypoint[]; onSaved: () => void; onClose: () => void };

/** Asks before scanned waypoints are saved, and skips those that exist. Open while mounted. */
export function ReceivedWaypointsSheet({ waypoints, onSaved, onClose }: ReceivedWaypointsSheetProps): ReactElement {
  const { t } = useTranslation(['qr', 'common']);
  const { haptics } = useServices();
  const stores = useStores();
  const showSnackbar = useSnackbar();
  const reportWrite = useReportedWrite();
  const [folderId, setFolderId] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [duplicateIndices] = useState(() => findDuplicateIndices(waypoints, stores.waypoints.getState().waypoints));
  const newWaypoints = waypoints.filter((_, index) => !duplicateIndices.includes(index));
  const count = newWaypoints.length;

  async function saveWaypoints(): Promise<void> {
    setIsSaving(true);
    const drafts = newWaypoints.map((waypoint) => ({ ...waypoint, folderId, source: 'import' as const }));
    if (!(await reportWrite(stores.waypoints.getState().createWaypoints(drafts)))) return setIsSaving(false);
    haptics.playTick();
    showSnackbar({ message: t('added', { count }) });
    onSaved();
  }

  const footer = (
    <ButtonRow>
      <Button variant="tonal" label={t('scanAgain')} onPress={onClose} />
      {count > 0 && <Button icon="plus" label={t('common:add')} isLoading={isSaving} onPress={saveWaypoints} />}
    </ButtonRow>
  );
  return (
    <Sheet
      isVisible
      title={count > 0 ? t('confirmTitle', { count }) : t('nothingNew')}
      footer={footer}
      onClose={onClose}
    >
      {count > 0 && <FolderField folderId={folderId} onChange={setFolderId} />}
      <RowGroup>
        {waypoints.map((waypoint, index) => {
          const isDuplicate = duplicateIndices.includes(index);
          const notice = isDuplicate ? t('alreadySaved') : undefined;
          return <QrWaypointRow key={index} waypoint={waypoint} hasRange={!isDuplicate} notice={notice} />;
        })}
      </RowGroup>
    </Sheet>
  );
}
