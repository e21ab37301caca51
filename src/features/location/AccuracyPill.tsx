import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_USABLE_ACCURACY_M } from '../../lib/location/fix';
import { OLD_FIX_AGE_MS } from '../../lib/location/locationStatus';
import { useAppStore } from '../../store/StoresContext';
import { StatusPill } from '../../ui';
import { useFormatters } from '../units/useFormatters';
import { LOCATION_ICONS } from './locationAppearance';
import { useFixAgeMs } from './useFixAge';
import { useLocationStatus } from './useLocation';

/** The accuracy of the current fix, or the reason why there is none. */
export function AccuracyPill({ isFloating = false }: { isFloating?: boolean }): ReactElement {
  const { t } = useTranslation('position');
  const { formatAccuracy, formatDuration } = useFormatters();
  const status = useLocationStatus();
  const accuracyM = useAppStore('location', (state) => state.fix?.accuracyM ?? 0);
  const oldFixAgeMs = useFixAgeMs(OLD_FIX_AGE_MS);

  if (status === 'fresh' || status === 'approximate') {
    const accuracy = formatAccuracy(accuracyM).text;
    const isUsable = status === 'fresh' && accuracyM <= MAX_USABLE_ACCURACY_M;
    return (
      <StatusPill
        isFloating={isFloating}
        label={accuracy}
        accessibilityLabel={t('location.pill.accuracy', { accuracy })}
        tone={isUsable ? 'success' : 'warning'}
        icon={isUsable ? undefined : LOCATION_ICONS.approximate}
      />
    );
  }

  function getLabel(): string {
    if (status === 'searching') return t('location.pill.searching');
    if (status !== 'stale') return t('location.pill.off');
    if (oldFixAgeMs === null) return t('location.pill.stale');
    return t('location.pill.old', { age: formatDuration(oldFixAgeMs).text });
  }
  const tone = status === 'searching' ? 'neutral' : 'warning';
  return <StatusPill isFloating={isFloating} label={getLabel()} tone={tone} icon={LOCATION_ICONS[status]} />;
}
