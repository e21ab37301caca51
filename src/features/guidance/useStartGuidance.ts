import { useTranslation } from 'react-i18next';

import { getPointName } from '../../i18n/activityText';
import type { GuidancePlan } from '../../lib/guidance/types';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useServices } from '../../services/ServicesContext';
import { isGuiding } from '../../store/guidanceStore';
import { useStores } from '../../store/StoresContext';
import { useConfirm } from '../../ui';
import { useReportedWrite } from '../waypoints/useReportedWrite';
import { useBackgroundPermissions } from './useBackgroundPermissions';

/** Returns a function that starts guidance, opens the compass, and resolves to whether it did. */
export function useStartGuidance(): (plan: GuidancePlan) => Promise<boolean> {
  const { t, i18n } = useTranslation('guidance');
  const { haptics } = useServices();
  const { guidance } = useStores();
  const confirm = useConfirm();
  const openTab = useOpenTab();
  const reportWrite = useReportedWrite();
  const requestPermissions = useBackgroundPermissions();

  async function confirmReplacement(): Promise<boolean> {
    const state = guidance.getState();
    if (state.plan === null || !isGuiding(state)) return true;
    const message = t('replace.message', { name: getPointName(i18n, state.plan, state.progress.pointIndex) });
    return confirm({ title: t('replace.title'), message, confirmLabel: t('replace.confirm') });
  }

  return async (plan) => {
    if (!(await confirmReplacement())) return false;
    await requestPermissions();
    if (!(await reportWrite(guidance.getState().start(plan)))) return false;
    haptics.playTick();
    openTab('Compass');
    return true;
  };
}
