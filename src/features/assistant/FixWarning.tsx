import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFixAgeMs, OLD_FIX_AGE_MS } from '../../lib/location/locationStatus';
import { Banner } from '../../ui';
import { useClockValue } from '../time/useClockValue';
import { useFormatters } from '../units/useFormatters';
import type { FixSnapshot } from './exchange';

type FixWarningProps = { snapshot: FixSnapshot; onRefresh: () => void };

/** Says so when the fix behind a result is approximate, was stale when it was used, or has aged since. */
export function FixWarning({ snapshot: { fix, status }, onRefresh }: FixWarningProps): ReactElement | null {
  const { t } = useTranslation(['assistant', 'position']);
  const { formatDuration } = useFormatters();
  const age = useClockValue((nowMs) => {
    const ageMs = getFixAgeMs(fix, nowMs);
    return status === 'stale' || ageMs > OLD_FIX_AGE_MS ? formatDuration(ageMs).text : null;
  });

  if (status === 'approximate') return <Banner tone="warning" message={t('position:location.message.approximate')} />;
  if (age === null) return null;
  return <Banner tone="warning" message={t('oldFix', { age })} action={{ label: t('update'), onPress: onRefresh }} />;
}
