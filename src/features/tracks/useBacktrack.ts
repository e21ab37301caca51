import { useTranslation } from 'react-i18next';

import { createBacktrackPlan } from '../../lib/guidance/plans';
import type { Track } from '../../lib/tracks/types';
import { useStores } from '../../store/StoresContext';
import { useSnackbar } from '../../ui';
import { useStartGuidance } from '../guidance/useStartGuidance';

/** Returns a function that starts guidance back along a track. A track that is recording goes on recording. */
export function useBacktrack(): (track: Track) => Promise<boolean> {
  const { t } = useTranslation('tracks');
  const { tracks } = useStores();
  const showSnackbar = useSnackbar();
  const startGuidance = useStartGuidance();
  return async (track) => {
    const outline = await tracks
      .getState()
      .readOutline(track.id)
      .catch(() => []);
    if (outline.length > 0) return startGuidance(createBacktrackPlan(track, outline));
    showSnackbar({ message: t('loadFailed'), tone: 'error' });
    return false;
  };
}
