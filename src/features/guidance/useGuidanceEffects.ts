import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { describeAlert } from '../../i18n/activityText';
import { navigationRef } from '../../navigation/navigationRef';
import { useServices } from '../../services/ServicesContext';
import { isGuiding } from '../../store/guidanceStore';
import { useAppStore, useSetting, useStores } from '../../store/StoresContext';
import { useSnackbar } from '../../ui';

/** These screens show the new state themselves, and a snackbar would cover its figures. */
function isGuidanceOnScreen(): boolean {
  const routeName = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
  return routeName === 'Map' || routeName === 'Compass';
}

/** Keeps the screen on during guidance if the user has chosen that, and shows its alerts on every screen. */
export function useGuidanceEffects(): void {
  const { i18n } = useTranslation();
  const { appState, system } = useServices();
  const { guidance } = useStores();
  const showSnackbar = useSnackbar();
  const isScreenKeptAwake = useSetting('isScreenKeptAwake');
  const isGuidanceRunning = useAppStore('guidance', isGuiding);

  useEffect(
    () => (isScreenKeptAwake && isGuidanceRunning ? system.keepScreenAwake() : undefined),
    [isScreenKeptAwake, isGuidanceRunning, system],
  );

  useEffect(
    () =>
      guidance.subscribe(({ plan, alert }, previous) => {
        if (!plan || !alert || alert === previous.alert || !appState.isInForeground()) return;
        const message = describeAlert(i18n, plan, alert);
        if (isGuidanceOnScreen()) AccessibilityInfo.announceForAccessibility(message);
        else showSnackbar({ message });
      }),
    [appState, guidance, i18n, showSnackbar],
  );
}
