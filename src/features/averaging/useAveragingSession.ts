import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_SAMPLE_COUNT } from '../../lib/averaging/averaging';
import { useAppStore, useStores } from '../../store/StoresContext';
import { useConfirm, useSnackbar } from '../../ui';
import { useFormatters } from '../units/useFormatters';
import { useNewWaypointSheet } from '../waypoints/useNewWaypointSheet';

type AveragingControls = {
  canSave: boolean;
  saveAverage: () => void;
  restart: () => Promise<void>;
  newWaypointSheet: ReactNode;
};

/** Ties one average to the calling screen: it starts with the screen, stops behind another one and ends with it. */
export function useAveragingSession(): AveragingControls {
  const { t } = useTranslation(['position', 'common']);
  const navigation = useNavigation();
  const { averaging } = useStores();
  const { formatFineDistance } = useFormatters();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { openNewWaypoint, newWaypointSheet } = useNewWaypointSheet();
  const canSave = useAppStore('averaging', (state) => state.samples.offsets.length >= MIN_SAMPLE_COUNT);
  const [isSaved, setIsSaved] = useState(false);

  useEffect(() => {
    const { start, stop, reset } = averaging.getState();
    start();
    const unsubscribe = navigation.addListener('blur', stop);
    return () => {
      unsubscribe();
      reset();
    };
  }, [averaging, navigation]);

  const confirmDiscard = (): Promise<boolean> =>
    confirm({ title: t('averaging.discardTitle'), confirmLabel: t('common:discard'), isDestructive: true });

  usePreventRemove(canSave && !isSaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function finishSession(waypointId: string): Promise<void> {
    try {
      await averaging.getState().recordSession(waypointId);
    } catch {
      showSnackbar({ message: t('averaging.recordFailed'), tone: 'error' });
    }
    setIsSaved(true);
  }

  function saveAverage(): void {
    const { average, stop } = averaging.getState();
    if (average === null) return;
    stop();
    const { position, altitudeM, sampleCount, cepM } = average;
    const note = t('averaging.note', { count: sampleCount, cep: formatFineDistance(cepM).text });
    openNewWaypoint({ position, altitudeM, note, source: 'averaged' }, (waypoint) => void finishSession(waypoint.id));
  }

  async function restart(): Promise<void> {
    if (canSave && !(await confirmDiscard())) return;
    averaging.getState().reset();
    averaging.getState().start();
  }

  return { canSave, saveAverage, restart, newWaypointSheet };
}
