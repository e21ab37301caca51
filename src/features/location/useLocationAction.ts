import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/StoresContext';
import { useSnackbar } from '../../ui';
import { useLocationStatus } from './useLocation';

export type LocationAction = { label: string; run: () => void };

/** What the user can do to get a precise position, or null when only waiting helps. */
export function useLocationAction(): LocationAction | null {
  const { t } = useTranslation(['position', 'common']);
  const { system } = useServices();
  const { location } = useStores();
  const showSnackbar = useSnackbar();
  const status = useLocationStatus();

  const createAction = (label: string, task: () => Promise<unknown>): LocationAction => ({
    label,
    run: () => void task().catch(() => showSnackbar({ message: t('common:actionFailed'), tone: 'error' })),
  });

  if (status === 'notAsked') return createAction(t('location.allow'), location.getState().requestAccess);
  const needsSettings = status === 'denied' || status === 'servicesOff' || status === 'approximate';
  return needsSettings ? createAction(t('common:openSettings'), system.openSettings) : null;
}
