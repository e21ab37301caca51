import { useTranslation } from 'react-i18next';

import { OLD_REFERENCE_AGE_MS } from '../../lib/location/locationStatus';
import { useFormatters } from '../units/useFormatters';
import { useFixAgeMs } from './useFixAge';

/** The warning for a partial grid that got `completedPrefix` from an old fix. Null for a whole grid or a recent fix. */
export function useOldReferenceWarning(completedPrefix: string | undefined): string | null {
  const { t } = useTranslation('coordinateInput');
  const { formatDuration } = useFormatters();
  const ageMs = useFixAgeMs(completedPrefix ? OLD_REFERENCE_AGE_MS : Infinity);
  if (ageMs === null) return null;
  return t('completedFromOldFix', { prefix: completedPrefix, age: formatDuration(ageMs).text });
}
