import { useTranslation } from 'react-i18next';

import { OLD_REFERENCE_AGE_MS } from '../../lib/location/locationStatus';
import { useFormatters } from '../units/useFormatters';

/**
 * The warning for a partial grid that got `completedPrefix` from an old fix, or null. `referenceAgeMs` is that fix's
 * age when the grid was read: a later fix does not correct a reading that was kept.
 */
export function useOldReferenceWarning(
  completedPrefix: string | undefined,
  referenceAgeMs: number | null,
): string | null {
  const { t } = useTranslation('coordinateInput');
  const { formatDuration } = useFormatters();
  if (!completedPrefix || referenceAgeMs === null || referenceAgeMs <= OLD_REFERENCE_AGE_MS) return null;
  return t('completedFromOldFix', { prefix: completedPrefix, age: formatDuration(referenceAgeMs).text });
}
