import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { buildTrackLines } from '../../lib/tracks/outline';
import type { TrackVertex } from '../../lib/tracks/types';
import { Card } from '../../ui';
import { MarkerOverlay } from '../map/MarkerOverlay';
import { TopoMap } from '../map/TopoMap';
import { TrackOverlay } from './TrackOverlay';

/** `vertices` must not be empty. */
export function TrackMapCard({ vertices, hasEnded }: { vertices: TrackVertex[]; hasEnded: boolean }): ReactElement {
  const { t } = useTranslation('tracks');
  const lines = useMemo(() => buildTrackLines(vertices), [vertices]);
  const positions = useMemo(() => lines.segments.flat(), [lines]);
  const markers = useMemo(
    () => [
      { position: positions[0], label: t('startMarker') },
      { position: positions[positions.length - 1], label: hasEnded ? t('endMarker') : undefined },
    ],
    [positions, hasEnded, t],
  );
  return (
    <Card isPadded={false}>
      <TopoMap isInteractive={false} fitPositions={positions} style={styles.map}>
        <TrackOverlay lines={lines} />
        <MarkerOverlay id="track-ends" markers={markers} />
      </TopoMap>
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 260 } });
