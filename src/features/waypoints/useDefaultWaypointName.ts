import { useTranslation } from 'react-i18next';

import { getNextWaypointName } from '../../lib/waypoints';
import { useStores } from '../../store/StoresContext';

/** Returns a function that gives the next unused name, such as "WP 004". */
export function useDefaultWaypointName(): () => string {
  const { t } = useTranslation('waypoints');
  const { waypoints } = useStores();
  return () => getNextWaypointName(waypoints.getState().waypoints, t('defaultNamePrefix'));
}
