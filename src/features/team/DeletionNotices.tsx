import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import { findMember, type DeletionNotice, type Team } from '../../lib/team';
import { useAppStore, useStores } from '../../store/StoresContext';
import { Button, ButtonRow, ListRow, RowGroup, SectionHeader, useConfirm, useSnackbar } from '../../ui';
import { useFormatters } from '../units/useFormatters';
import { useReportedWrite } from '../waypoints/useReportedWrite';

const PAGE_SIZE = 10;

export function DeletionNotices({ team }: { team: Team }): ReactElement | null {
  const { t } = useTranslation(['team', 'waypoints']);
  const { teams } = useStores();
  const { formatNumber } = useFormatters();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const reportWrite = useReportedWrite();
  const routes = useAppStore('routes', (state) => state.routes);
  const notices = useAppStore('teams', (state) => state.deletionNotices).filter(({ teamId }) => teamId === team.id);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  if (notices.length === 0) return null;

  function describeNotice({ waypointId, editorId }: DeletionNotice): string {
    const deletedBy = t('deletions.by', { name: findMember(team, editorId)?.name ?? t('formerMember') });
    const routeNames = routes
      .filter(({ stops }) => stops.some((stop) => stop.waypointId === waypointId))
      .map(({ name }) => name);
    if (routeNames.length === 0) return deletedBy;
    return joinCaption(deletedBy, t('deletions.routes', { names: routeNames.join(', ') }));
  }

  async function restoreWaypoints(restoredNotices: DeletionNotice[]): Promise<void> {
    const waypointIds = restoredNotices.map(({ waypointId }) => waypointId);
    if (await reportWrite(teams.getState().restoreWaypoints(team.id, waypointIds))) {
      showSnackbar({ message: t('deletions.restored') });
    }
  }

  async function dismissNotices(): Promise<void> {
    const question = {
      title: t('deletions.title'),
      message: t('deletions.dismissMessage'),
      confirmLabel: t('deletions.dismiss'),
    };
    if (await confirm(question)) await reportWrite(teams.getState().dismissDeletionNotices(team.id));
  }

  return (
    <>
      <SectionHeader title={t('deletions.title')} detail={formatNumber(notices.length, 0)} />
      <RowGroup>
        {notices.slice(0, rowCount).map((notice) => (
          <ListRow
            key={notice.waypointId}
            icon="map-marker-remove-outline"
            title={notice.waypointName}
            subtitle={describeNotice(notice)}
            trailing={
              <Button
                isCompact
                variant="text"
                label={t('deletions.restore')}
                accessibilityLabel={t('deletions.restoreNamed', { name: notice.waypointName })}
                onPress={() => restoreWaypoints([notice])}
              />
            }
          />
        ))}
        {notices.length > rowCount && (
          <Button
            variant="text"
            label={t('waypoints:picker.showMore')}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
        <ButtonRow>
          <Button isCompact variant="text" label={t('deletions.dismiss')} onPress={dismissNotices} />
          {notices.length > 1 && (
            <Button
              isCompact
              variant="text"
              label={t('deletions.restoreAll')}
              onPress={() => restoreWaypoints(notices)}
            />
          )}
        </ButtonRow>
      </RowGroup>
    </>
  );
}
