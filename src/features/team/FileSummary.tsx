import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countActiveMembers, type TeamFile } from '../../lib/team';
import { Readout, ReadoutRow } from '../../ui';
import { useFormatters } from '../units/useFormatters';

export function FileSummary({ file }: { file: TeamFile }): ReactElement {
  const { t } = useTranslation(['team', 'waypoints']);
  const { formatNumber } = useFormatters();
  const waypointCount = file.records.filter(({ content }) => content !== null).length;
  return (
    <ReadoutRow>
      <Readout label={t('waypoints:title')} value={formatNumber(waypointCount, 0)} />
      <Readout label={t('members')} value={formatNumber(countActiveMembers(file), 0)} />
    </ReadoutRow>
  );
}
