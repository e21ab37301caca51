import { useTranslation } from 'react-i18next';

import { useStores } from '../../store/StoresContext';
import { useSnackbar } from '../../ui';
import { useReportedWrite } from '../waypoints/useReportedWrite';

/** Returns a function that stops guidance and, before the arrival, offers to continue it. */
export function useStopGuidance(): () => Promise<void> {
  const { t } = useTranslation('guidance');
  const { guidance } = useStores();
  const reportWrite = useReportedWrite();
  const showSnackbar = useSnackbar();
  return async () => {
    const { plan, progress, start, stop } = guidance.getState();
    if (plan === null || !(await reportWrite(stop())) || progress.hasArrived) return;
    showSnackbar({ message: t('stopped'), onUndo: () => void reportWrite(start(plan, progress)) });
  };
}
