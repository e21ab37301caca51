import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RegionStatus } from '../../lib/regions/regionStatus';
import { type IconName, StatusPill, type Tone } from '../../ui';

const APPEARANCES: Record<RegionStatus, { tone: Tone; icon: IconName }> = {
  ready: { tone: 'success', icon: 'check' },
  downloading: { tone: 'primary', icon: 'arrow-down' },
  queued: { tone: 'neutral', icon: 'clock-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
  stopped: { tone: 'warning', icon: 'pause' },
  notStarted: { tone: 'neutral', icon: 'cloud-outline' },
};

export function RegionStatusPill({ status }: { status: RegionStatus }): ReactElement {
  const { t } = useTranslation('regions');
  return <StatusPill label={t(`status.${status}`)} {...APPEARANCES[status]} />;
}
