import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getSeaLevelAltitudeM } from '../../lib/altitude/altitudes';
import { getFixAgeMs, getLocationStatus, hasPosition, limitFixPrecision } from '../../lib/location/locationStatus';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/StoresContext';
import { useConfirm, useSnackbar } from '../../ui';
import { useLocationAction } from '../location/useLocationAction';
import { useFormatters } from '../units/useFormatters';
import { useNewWaypointSheet } from '../waypoints/useNewWaypointSheet';

const FULL_PRECISION_DIGITS = 5;

/** Opens the new-waypoint sheet at the current fix. Asks first when the fix is stale, and says why when there is none. */
export function useSaveOwnPosition(): { saveOwnPosition: () => Promise<void>; newWaypointSheet: ReactNode } {
  const { t } = useTranslation(['position', 'common']);
  const { clock } = useServices();
  const { location } = useStores();
  const { formatDuration } = useFormatters();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const locationAction = useLocationAction();
  const { openNewWaypoint, newWaypointSheet } = useNewWaypointSheet();

  function confirmStaleFix(ageMs: number): Promise<boolean> {
    const message = t('staleSave.message', { age: formatDuration(ageMs).text });
    return confirm({ title: t('staleSave.title'), message, confirmLabel: t('common:continue') });
  }

  async function saveOwnPosition(): Promise<void> {
    const { access, fix } = location.getState();
    const status = getLocationStatus({ access, fix }, clock.getNowMs());
    if (!hasPosition(status)) {
      const action = locationAction ? { label: locationAction.label, onPress: locationAction.run } : undefined;
      showSnackbar({ message: t(`location.title.${status}`), action });
      return;
    }
    if (fix === null) return;
    if (status === 'stale' && !(await confirmStaleFix(getFixAgeMs(fix, clock.getNowMs())))) return;

    openNewWaypoint({
      position: fix.position,
      precisionDigits: limitFixPrecision(FULL_PRECISION_DIGITS, status),
      altitudeM: getSeaLevelAltitudeM(fix),
    });
  }

  return { saveOwnPosition, newWaypointSheet };
}
