import { useTranslation } from 'react-i18next';

import {
  insertLeg,
  type LegDraft,
  moveStart,
  type Reckoning,
  removeLeg,
  setLeg,
} from '../../lib/deadReckoning/reckoning';
import { getLocationStatus } from '../../lib/location/locationStatus';
import type { Place } from '../../lib/places/place';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/StoresContext';
import { useSnackbar } from '../../ui';
import { useFormatters } from '../units/useFormatters';
import { useReportedWrite } from '../waypoints/useReportedWrite';

/** Each action reports its own failure, and resolves to whether it succeeded. */
export type ReckoningActions = {
  setStart: (start: Place) => Promise<boolean>;
  startHere: () => Promise<boolean>;
  setTarget: (target: Place | null) => Promise<boolean>;
  saveLeg: (index: number, draft: LegDraft) => Promise<boolean>;
  deleteLeg: (index: number) => Promise<boolean>;
  tallyPaces: (paceChange: number) => Promise<boolean>;
  clearReckoning: () => Promise<boolean>;
};

export function useReckoningActions(): ReckoningActions {
  const { t } = useTranslation('deadReckoning');
  const { clock, haptics } = useServices();
  const { reckoning: store, location } = useStores();
  const { getBearingFrame } = useFormatters();
  const showSnackbar = useSnackbar();
  const reportWrite = useReportedWrite();

  const update = (change: (reckoning: Reckoning) => Reckoning): Promise<boolean> =>
    reportWrite(store.getState().updateReckoning(change));
  const replace = (reckoning: Reckoning | null): Promise<boolean> =>
    reportWrite(store.getState().replaceReckoning(reckoning));

  function setStart(start: Place): Promise<boolean> {
    if (store.getState().reckoning === null) return replace({ start, legs: [], target: null });
    return update((reckoning) => moveStart(reckoning, start, getBearingFrame));
  }

  /** A stale or approximate fix would shift every estimate without showing it, so it is refused. */
  async function startHere(): Promise<boolean> {
    const state = location.getState();
    const status = getLocationStatus(state, clock.getNowMs());
    if (state.fix && status === 'fresh')
      return setStart({ name: '', position: state.fix.position, precisionDigits: 5 });
    if (status === 'notAsked') await reportWrite(state.requestAccess());
    else showSnackbar({ message: t('noFix'), tone: 'error' });
    return false;
  }

  async function deleteLeg(index: number): Promise<boolean> {
    const leg = store.getState().reckoning?.legs[index];
    if (!leg || !(await update((reckoning) => removeLeg(reckoning, index)))) return false;
    showSnackbar({
      message: t('legDeleted'),
      onUndo: () => void update((reckoning) => insertLeg(reckoning, index, leg)),
    });
    return true;
  }

  async function tallyPaces(paceChange: number): Promise<boolean> {
    const isSaved = await reportWrite(store.getState().tallyPaces(paceChange));
    // The user counts without looking, so a lost tap must feel different.
    if (isSaved) haptics.playTick();
    else haptics.playAlert();
    return isSaved;
  }

  async function clearReckoning(): Promise<boolean> {
    const { reckoning } = store.getState();
    if (!(await replace(null))) return false;
    showSnackbar({ message: t('cleared'), onUndo: () => void replace(reckoning) });
    return true;
  }

  return {
    setStart,
    startHere,
    setTarget: (target) => update((reckoning) => ({ ...reckoning, target })),
    saveLeg: (index, draft) => update((reckoning) => setLeg(reckoning, index, draft, getBearingFrame)),
    deleteLeg,
    tallyPaces,
    clearReckoning,
  };
}
