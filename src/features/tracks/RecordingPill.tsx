import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import type { Track } from '../../lib/tracks/types';
import { useAppStore } from '../../store/StoresContext';
import { StatusPill } from '../../ui';
import { useFormatters } from '../units/useFormatters';
import { useRecordingTime } from './useRecordingTime';

function ActiveRecordingPill({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation('tracks');
  const { formatDistance } = useFormatters();
  const figures = joinCaption(formatDistance(track.distanceM).text, useRecordingTime());
  const hasUnsavedFixes = useAppStore('tracks', (state) => state.hasUnsavedFixes);
  if (hasUnsavedFixes) return <StatusPill isFloating tone="error" icon="alert-circle-outline" label={t('unsaved')} />;
  if (track.state === 'paused') {
    return <StatusPill isFloating tone="warning" icon="pause" label={joinCaption(t('paused'), figures)} />;
  }
  const accessibilityLabel = joinCaption(t('recording'), figures);
  return (
    <StatusPill
      isFloating
      tone="error"
      icon="record-circle-outline"
      label={figures}
      accessibilityLabel={accessibilityLabel}
    />
  );
}

/** Shows over the map that a track is recording or paused. */
export function RecordingPill(): ReactElement | null {
  const track = useAppStore('tracks', (state) => state.activeTrack);
  return track && <ActiveRecordingPill track={track} />;
}
