import { type ComponentProps, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildTrackLines } from '../../lib/tracks/outline';
import type { TrackVertex } from '../../lib/tracks/types';
import { MarkerOverlay } from '../map/MarkerOverlay';
import { TopoMap } from '../map/TopoMap';
import { TrackOverlay } from './TrackOverlay';

type TrackMapProps = Pick<ComponentProps<typeof TopoMap>, 'style' | 'children'> & {
  /** Must not be empty. */
  vertices: TrackVertex[];
  hasEnded: boolean;
  isInteractive: boolean;
};

export function TrackMap({ vertices, hasEnded, isInteractive, style, children }: TrackMapProps): ReactElement {
  const { t } = useTranslation('tracks');
  const lines = useMemo(() => buildTrackLines(vertices), [vertices]);
  const positions = useMemo(() => lines.segments.flat(), [lines]);
  // A growing track must not move a map that the user can pan.
  const [initialPositions] = useState(positions);
  const markers = useMemo(
    () => [
      { position: positions[0], label: t('startMarker') },
      { position: positions[positions.length - 1], label: hasEnded ? t('endMarker') : undefined },
    ],
    [positions, hasEnded, t],
  );
  return (
    <TopoMap isInteractive={isInteractive} fitPositions={isInteractive ? initialPositions : positions} style={style}>
      <TrackOverlay lines={lines} />
      <MarkerOverlay id="track-ends" markers={markers} />
      {children}
    </TopoMap>
  );
}
