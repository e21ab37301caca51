import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getVisibleRect, computeCrop } from '../../lib/photoGeometry/placement';
import type { TextBox } from '../../lib/photoGeometry/quad';
import { locateRow } from '../../lib/scanReview/locateRows';
import type { ScanRow } from '../../lib/scanReview/scanRow';
import type { UprightImage } from '../../services/images';
import { createStyles, leftToRight, radii, spacing, withOpacity } from '../../theme';
import { NightTint } from '../../ui';
import type { Capture } from './createScanSession';
import { PlacedPhoto } from './PlacedPhoto';
import { useCroppedImage } from './useCroppedImage';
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
  const [size, handleLayout] = useViewSize();
  if (row.sources.length === 0) return null;

  const { captureIndex } = row.sources[0];
  const { image, lines } = captures[captureIndex];

  return (
    <View accessible role="img" accessibilityLabel={t('crop', { name })} onLayout={handleLayout} style={styles.strips}>
      {size &&
        locateRow(row, captureIndex, lines).map((box, index) => (
          <CropStrip key={index} photo={image} box={box} width={size.width} />
        ))}
    </View>
  );
}

function CropStrip({ photo, box, width }: { photo: UprightImage; box: TextBox; width: number }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { placement, viewHeight, textStart, textEnd } = computeCrop(box, width, TEXT_HEIGHT * fontScale);
  const photoSize = { width: photo.widthPx, height: photo.heightPx };
  const crop = useCroppedImage(photo, getVisibleRect(photoSize, { width, height: viewHeight }, placement));
  const focus = crop && { x: placement.focus.x - crop.origin.x, y: placement.focus.y - crop.origin.y };

  return (
    <View style={[styles.strip, { height: viewHeight }]}>
      <NightTint isDimmed={false} style={styles.ground}>
        {focus && <PlacedPhoto image={crop.image} placement={{ ...placement, focus }} />}
      </NightTint>
      <View style={[styles.surroundings, { start: 0, width: Math.max(0, textStart - spacing.xs) }]} />
      <View style={[styles.surroundings, { start: textEnd + spacing.xs, end: 0 }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strips: { minHeight: TEXT_HEIGHT, gap: spacing.xs },
  strip: { ...leftToRight, overflow: 'hidden', borderRadius: radii.small },
  ground: { flex: 1, backgroundColor: colors.outline },
  // Shaded, so that a neighbouring word is not taken for part of the coordinate while a dropped digit still shows.
  surroundings: { position: 'absolute', top: 0, bottom: 0, backgroundColor: withOpacity(colors.camera, 0.13) },
}));
