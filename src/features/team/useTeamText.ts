import { useTranslation } from 'react-i18next';

import {
  CLOCK_TOLERANCE_MS,
  MAX_TEAM_FILE_BYTES,
  MAX_TEAM_MEMBER_COUNT,
  MAX_TEAM_RECORD_COUNT,
  type TeamFileError,
} from '../../lib/team';
import { formatDateTimeGroup, getDeviceUtcOffsetMinutes } from '../../lib/time/dateTimeGroup';
import { DAY_MS, MINUTE_MS } from '../../lib/time/durations';
import type { SyncFailure } from '../../store/teams/teamSync';
import { useClockValue } from '../time/useClockValue';
import { useFormatters } from '../units/useFormatters';

type TeamMessages = {
  describeFileError: (error: TeamFileError) => string;
  describeFailure: (failure: SyncFailure) => string;
  teamFullMessage: string;
};

export function useTeamMessages(): TeamMessages {
  const { t } = useTranslation('team');
  const { formatNumber } = useFormatters();
  const limits = {
    megabytes: formatNumber(MAX_TEAM_FILE_BYTES / 1e6, 0),
    maximum: formatNumber(MAX_TEAM_RECORD_COUNT, 0),
    members: formatNumber(MAX_TEAM_MEMBER_COUNT, 0),
  };
  return {
    describeFileError: (error) => t(`file.errors.${error}`, limits),
    describeFailure: (failure) => t(`sync.failures.${failure}`, limits),
    teamFullMessage: t('share.teamFull', limits),
  };
}

/** "Synced 4 min ago", kept current. */
export function useSyncTimeText(syncedAt: number | null): string {
  const { t } = useTranslation('team');
  const { formatDuration } = useFormatters();
  const ageMs = useClockValue((nowMs) => Math.floor((nowMs - (syncedAt ?? nowMs)) / MINUTE_MS) * MINUTE_MS);
  if (syncedAt === null) return t('sync.never');
  if (ageMs < -CLOCK_TOLERANCE_MS) return t('sync.clockAhead');
  if (ageMs < MINUTE_MS) return t('sync.justNow');
  if (ageMs < DAY_MS) return t('sync.ago', { duration: formatDuration(ageMs).text });
  return t('sync.at', { time: formatDateTimeGroup(syncedAt, getDeviceUtcOffsetMinutes(syncedAt)) });
}
