import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { useSnackbar } from '../../ui';

/** The action that opens the app's page in the system settings, and tells the user when it cannot. */
export function useSystemSettingsAction(): { label: string; onPress: () => void } {
  const { t } = useTranslation('common');
  const { system } = useServices();
  const showSnackbar = useSnackbar();
  const reportFailure = (): void => showSnackbar({ message: t('actionFailed'), tone: 'error' });
  return { label: t('openSettings'), onPress: () => void system.openSettings().catch(reportFailure) };
}
