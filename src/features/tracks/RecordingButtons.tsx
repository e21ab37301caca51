import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Track } from '../../lib/tracks/types';
import { useConfirm } from '../../ui';
import { ButtonPair } from '../position/ButtonPair';
import { useRecordingControls } from './useRecordingControls';

/** Pause or Resume, and Stop, which opens the saved track. */
export function RecordingButtons({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation('tracks');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { pause, resume, stop } = useRecordingControls();

  async function confirmAndStop(): Promise<void> {
    if (!(await confirm({ title: t('stopTitle'), message: t('stopMessage'), confirmLabel: t('stopAndSave') }))) return;
    const savedTrack = await stop();
    if (savedTrack) navigation.navigate('TrackDetail', { trackId: savedTrack.id });
  }

  return (
    <ButtonPair
      secondary={
        track.state === 'paused'
          ? { icon: 'play', label: t('resume'), onPress: resume }
          : { icon: 'pause', label: t('pause'), onPress: pause }
      }
      primary={{ icon: 'stop', label: t('stop'), onPress: confirmAndStop }}
    />
  );
}
