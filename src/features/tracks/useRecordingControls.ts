import { useTranslation } from 'react-i18next';

import type { Track } from '../../lib/tracks/types';
import { getNextWaypointName } from '../../lib/waypoints';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/StoresContext';
import { useSnackbar } from '../../ui';
import { useBackgroundPermissions } from '../guidance/useBackgroundPermissions';
import { useSystemSettingsAction } from '../settings/useSystemSettingsAction';
import { useReportedWrite } from '../waypoints/useReportedWrite';

/** Each tells the user about a failure itself. */
export type RecordingControls = {
  start: () => Promise<boolean>;
  pause: () => Promise<boolean>;
  resume: () => Promise<boolean>;
  /** Resolves to the saved track, or to null if there is none. */
  stop: () => Promise<Track | null>;
};

export function useRecordingControls(): RecordingControls {
  const { t } = useTranslation(['tracks', 'common']);
  const { haptics } = useServices();
  const settingsAction = useSystemSettingsAction();
  const { tracks } = useStores();
  const showSnackbar = useSnackbar();
  const reportWrite = useReportedWrite();
  const requestPermissions = useBackgroundPermissions();

  async function ensurePreciseAccess(): Promise<boolean> {
    const access = await requestPermissions();
    if (access === 'precise') return true;
    showSnackbar({ message: t('needsLocation'), action: settingsAction });
    return false;
  }

  async function applyChange(write: Promise<unknown>): Promise<boolean> {
    const isStored = await reportWrite(write);
    if (isStored) haptics.playTick();
    return isStored;
  }

  async function start(): Promise<boolean> {
    if (!(await ensurePreciseAccess())) return false;
    const name = getNextWaypointName(tracks.getState().tracks, t('defaultNamePrefix'));
    return applyChange(tracks.getState().startRecording(name));
  }

  async function stop(): Promise<Track | null> {
    const write = tracks.getState().stopRecording();
    if (!(await applyChange(write))) return null;
    const track = await write;
    if (track === null) showSnackbar({ message: t('nothingRecorded') });
    return track;
  }

  return {
    start,
    pause: () => applyChange(tracks.getState().pauseRecording()),
    resume: async () => (await ensurePreciseAccess()) && applyChange(tracks.getState().resumeRecording()),
    stop,
  };
}
