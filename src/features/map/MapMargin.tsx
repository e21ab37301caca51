import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { computeScaleBar } from '../../lib/map/scaleBar';
import { useAppStore, useSetting } from '../../store/StoresContext';
import { createStyles, leftToRight, spacing, withOpacity } from '../../theme';
import { mapTypography } from '../../theme/mapTypography';
import { useEnclosingMap, useViewport } from './mapController';

export const MAP_MARGIN_HEIGHT = 44;

const TILE_ATTRIBUTION = '© OpenStreetMap © OpenMapTiles · OpenFreeMap';
const OUTLINE_ATTRIBUTION = 'Natural Earth';

/** The scale bar and the attribution, in the map's bottom corner. */
export function MapMargin({ bottomInset }: { bottomInset: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('units');
  const { value, unit, width } = computeScaleBar(useViewport(useEnclosingMap()), useSetting('unitSystem'));
  const hasTiles = useAppStore('map', (state) => state.tileAreas.length > 0 || state.tileRevision > 0);
  return (
    <View style={[styles.container, { bottom: bottomInset + spacing.xs }]}>
      <View style={styles.backing}>
        <Text allowFontScaling={false} style={styles.scaleText}>
          {t('quantity', { value, unit: t(`unit.${unit}`) })}
        </Text>
      </View>
      <View style={[styles.bar, { width }]} />
      <View style={styles.backing}>
        <Text allowFontScaling={false} style={styles.attribution}>
          {hasTiles ? TILE_ATTRIBUTION : OUTLINE_ATTRIBUTION}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    ...leftToRight,
    position: 'absolute',
    left: spacing.md,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  backing: {
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: withOpacity(colors.surface, 0.8),
  },
  scaleText: { ...mapTypography.scale, color: colors.text },
  bar: { height: 6, marginBottom: spacing.xs, borderColor: colors.text, borderWidth: 2, borderTopWidth: 0 },
  attribution: { ...mapTypography.attribution, color: colors.textSecondary },
}));
