import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { placeEdgeLabels } from '../../lib/grid/edgeLabels';
import type { GridOverlayCache } from '../../lib/grid/gridSelection';
import { createStyles, leftToRight, spacing, withOpacity } from '../../theme';
import { mapTypography } from '../../theme/mapTypography';
import { useEnclosingMap, useViewport } from './mapController';
import { useMapPalette } from './useMapPalette';

/** The space at each edge of the map that other views cover, in screen points. */
export type MapInsets = { top: number; right: number; bottom: number };

type GridEdgeLabelsProps = { getGridOverlay: GridOverlayCache; insets: MapInsets };

/** Each label is centred in a box of this size, so its own width need not be measured. */
const BOX = { width: 96, height: 20 };
const SIDE_OFFSET = { lettered: 22, full: 32 };
const SCALE_BAR_CLEARANCE = 56;

export function GridEdgeLabels({ getGridOverlay, insets }: GridEdgeLabelsProps): ReactElement {
  const styles = useStyles();
  const palette = useMapPalette();
  const viewport = useViewport(useEnclosingMap());
  const overlay = getGridOverlay(viewport);
  const sideOffset = overlay.hasSquareLetters ? SIDE_OFFSET.lettered : SIDE_OFFSET.full;
  const labels = placeEdgeLabels(overlay, viewport, {
    top: insets.top + spacing.sm + BOX.height / 2,
    left: sideOffset,
    right: viewport.width - insets.right - sideOffset,
    bottom: viewport.height - insets.bottom - SCALE_BAR_CLEARANCE,
  });

  return (
    <View aria-hidden style={styles.container}>
      {labels.map(({ x, y, prefix, principal, suffix }, index) => (
        <View key={index} style={[styles.box, { transform: [{ translateX: x }, { translateY: y }] }]}>
          <View style={styles.label}>
            <Text allowFontScaling={false} style={[mapTypography.gridDigits, { color: palette.gridLabel }]}>
              <Text style={mapTypography.gridSmallDigits}>{prefix}</Text>
              {principal}
              <Text style={mapTypography.gridSmallDigits}>{suffix}</Text>
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { ...StyleSheet.absoluteFill, ...leftToRight, pointerEvents: 'none' },
  box: { ...BOX, position: 'absolute', top: -BOX.height / 2, left: -BOX.width / 2, alignItems: 'center' },
  label: {
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: withOpacity(colors.surface, 0.92),
  },
}));
