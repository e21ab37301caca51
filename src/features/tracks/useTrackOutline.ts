import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Track, TrackVertex } from '../../lib/tracks/types';
import { useStores } from '../../store/StoresContext';

export type TrackOutline = { vertices: TrackVertex[] | null; hasFailed: boolean; retry: () => void };

/**
 * The outline of one track; key the caller by the track's id. While the track is recording and the screen is
 * focused, only the new vertices are read. `vertices` is null until the first read has finished.
 */
export function useTrackOutline({ id, vertexCount }: Pick<Track, 'id' | 'vertexCount'>): TrackOutline {
  const { tracks } = useStores();
  const isFocused = useIsFocused();
  const [vertices, setVertices] = useState<TrackVertex[] | null>(null);
  const [failedCount, setFailedCount] = useState<number | null>(null);
  const hasFailed = failedCount === vertexCount;

  useEffect(() => {
    const isComplete = vertices !== null && vertices.length >= vertexCount;
    if (!isFocused || isComplete || hasFailed) return;

    let isCurrent = true;
    const known = vertices ?? [];
    tracks
      .getState()
      .readOutline(id, known.length)
      .then(
        // An empty page must not replace the array, which would run this effect again.
        (added) => isCurrent && setVertices(added.length > 0 ? known.concat(added) : known),
        () => isCurrent && setFailedCount(vertexCount),
      );
    return () => void (isCurrent = false);
  }, [tracks, id, vertexCount, vertices, isFocused, hasFailed]);

  return { vertices, hasFailed, retry: () => setFailedCount(null) };
}
