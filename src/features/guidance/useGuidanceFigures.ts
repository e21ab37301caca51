import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import type { Quantity } from '../../i18n/formatters';
import { MAX_USABLE_ACCURACY_M } from '../../lib/location/fix';
import { STALE_FIX_AGE_MS } from '../../lib/location/locationStatus';
import { useAppStore } from '../../store/StoresContext';
import type { IconName, Tone } from '../../ui';
import { useFixAgeMs } from '../location/useFixAge';
import { useLocationStatus } from '../location/useLocation';
import { useFormatters } from '../units/useFormatters';

export type GuidanceStatus = { label: string; tone: Tone; icon: IconName };

type GuidanceFigures = {
  /** Null without a position. */
  figures: { range: Quantity; bearing: Quantity; time: Quantity } | null;
  /** The most important of: the state of the fix, the arrival, leaving the route, and the cross-track error. */
  status: GuidanceStatus;
};

const MIN_ON_LINE_DISTANCE_M = 5;

/** Re-renders the caller on each fix. */
export function useGuidanceFigures(): GuidanceFigures {
  const { t } = useTranslation(['guidance', 'position']);
  const { formatAccuracy, formatBearing, formatDistance, formatDuration } = useFormatters();
  const reading = useAppStore('guidance', (state) => state.reading);
  const { hasArrived, isOffRoute } = useAppStore('guidance', (state) => state.progress);
  const accuracyM = useAppStore('location', (state) => state.fix?.accuracyM ?? 0);
  const locationStatus = useLocationStatus();
  const fixAgeMs = useFixAgeMs(STALE_FIX_AGE_MS);

  function describeCrossTrack(crossTrackM: number): GuidanceStatus {
    const distance = formatDistance(Math.abs(crossTrackM)).text;
    const isRight = crossTrackM > 0;
    const label = t(isRight ? 'rightOfLine' : 'leftOfLine', { distance });
    if (isOffRoute) return { label: joinCaption(t('offRoute'), label), tone: 'error', icon: 'alert-outline' };
    if (Math.abs(crossTrackM) > Math.max(MIN_ON_LINE_DISTANCE_M, accuracyM)) {
      return { label, tone: 'primary', icon: 'arrow-expand-horizontal' };
    }
    return { label: t('onLine'), tone: 'success', icon: 'check' };
  }

  function getStatus(): GuidanceStatus {
    const createWarning = (label: string): GuidanceStatus => ({ label, tone: 'warning', icon: 'crosshairs-question' });
    if (hasArrived) return { label: t('arrived'), tone: 'success', icon: 'flag-checkered' };
    if (locationStatus === 'stale') return createWarning(t('oldFix', { age: formatDuration(fixAgeMs ?? 0).text }));
    if (locationStatus !== 'fresh') return createWarning(t(`position:location.title.${locationStatus}`));
    if (accuracyM > MAX_USABLE_ACCURACY_M)
      return createWarning(t('lowAccuracy', { accuracy: formatAccuracy(accuracyM).text }));
    const crossTrackM = reading?.crossTrackM ?? null;
    return crossTrackM === null ? createWarning(t('waitingForFix')) : describeCrossTrack(crossTrackM);
  }

  return {
    status: getStatus(),
    figures: reading && {
      range: formatDistance(reading.rangeM),
      bearing: formatBearing(reading.trueBearingDeg, reading.origin),
      time: formatDuration(reading.timeMs),
    },
  };
}
