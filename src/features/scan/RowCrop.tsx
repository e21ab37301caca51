import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { placeCrop } from '../../lib/photoGeometry/placement';
import { locateRow } from '../../lib/scanReview/locateRows';
import type { ScanRow } from '../../lib/scanReview/scanRow';
import { createStyles, leftToRight, radii, spacing, withOpacity } from '../../theme';
import { NightTint } from '../../ui';
import type { Capture } from './createScanSession';
import { PlacedPhoto } from './PlacedPhoto';
import { useViewSize } from './useViewSize';

/** About the height of the reading's digits, so that the two can be compared at a glance. */
const TEXT_HEIGHT = 21;

/** The part of the photo that a row was read from, levelled: one strip for each line or distant table cell. */
export function RowCrop({
  row,
  name,
  captures,
}: {
  row: ScanRow;
  name: string;
  captures: Capture[];
}): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('scan');
  const { fontScale } = useWindowDimensions();
  const [size, handleLayout] = useViewSize();
  if (row.sources.length === 0) return null;

  const { captureIndex } = row.sources[0];
  const { image, lines } = captures[captureIndex];
  const crops = size
    ? locateRow(row, captureIndex, lines).map((box) => placeCrop(box, size.width, TEXT_HEIGHT * fontScale))
    : [];

  return (
    <View accessible role="img" accessibilityLabel={t('crop', { name })} onLayout={handleLayout} style={styles.strips}>
      {crops.map(({ placement, viewHeight, textStart, textEnd }, index) => (
        <View key={index} style={[styles.strip, { height: viewHeight }]}>
          <NightTint isDimmed={false} style={styles.ground}>
            <PlacedPhoto image={image} placement={placement} />
          </NightTint>
          <View style={[styles.surroundings, { start: 0, width: Math.max(0, textStart - spacing.xs) }]} />
          <View style={[styles.surroundings, { start: textEnd + spacing.xs, end: 0 }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strips: { minHeight: TEXT_HEIGHT, gap: spacing.xs },
  strip: { ...leftToRight, overflow: 'hidden', borderRadius: radii.small },
  ground: { flex: 1, backgroundColor: colors.outline },
  // Shaded, so that a neighbouring word is not taken for part of the coordinate while a dropped digit still shows.
  surroundings: { position: 'absolute', top: 0, bottom: 0, backgroundColor: withOpacity(colors.camera, 0.28) },
}));
