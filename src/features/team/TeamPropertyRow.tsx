import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import { findMember } from '../../lib/team';
import type { Waypoint } from '../../lib/waypoints';
import { useAppStore } from '../../store/StoresContext';
import { ListRow } from '../../ui';

/** Names the team of a shared waypoint and the member who shared it. */
export function TeamPropertyRow({ waypoint }: { waypoint: Waypoint }): ReactElement | null {
  const { t } = useTranslation('team');
  const team = useAppStore('teams', (state) => state.teams.find(({ id }) => id === waypoint.teamId));
  const ownerId = useAppStore('teams', (state) => state.ownerIdsByWaypointId.get(waypoint.id));
  if (!team) return null;
  const ownerName = findMember(team, ownerId ?? team.memberId)?.name ?? t('formerMember');
  return <ListRow title={t('title')} value={joinCaption(team.name, ownerName)} />;
}
