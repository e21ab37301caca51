import { type ReactElement, useMemo } from 'react';

import { buildTrackLines, type TrackLines } from '../../lib/tracks/outline';
import { useAppStore } from '../../store/StoresContext';
import { LineOverlay } from '../map/LineOverlay';
import { useTrackOutline } from './useTrackOutline';

/** The walked segments, joined by dashes across pauses and gaps. */
export function TrackOverlay({ lines }: { lines: TrackLines }): ReactElement {
  return (
    <>
      <LineOverlay id="track-breaks" lines={lines.breaks} variant="dashed" />
      <LineOverlay id="track" lines={lines.segments} variant="track" />
    </>
  );
}

function GrowingTrackOverlay({ id }: { id: string }): ReactElement {
  const vertexCount = useAppStore('tracks', (state) => state.activeTrack?.vertexCount ?? 0);
  const { vertices } = useTrackOutline({ id, vertexCount });
  const lines = useMemo(() => buildTrackLines(vertices ?? []), [vertices]);
  return <TrackOverlay lines={lines} />;
}

/** The track that is recording or paused. */
export function LiveTrackOverlay(): ReactElement | null {
  const id = useAppStore('tracks', (state) => state.activeTrack?.id);
  return id === undefined ? null : <GrowingTrackOverlay key={id} id={id} />;
}
