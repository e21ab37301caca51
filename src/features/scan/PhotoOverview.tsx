import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { findNearestBoxIndex, transformBox, computeOverviewPlacement } from '../../lib/photoGeometry/placement';
import type { TextBox } from '../../lib/photoGeometry/quad';
import type { Point } from '../../lib/photoGeometry/types';
import type { UprightImage } from '../../services/images';
import {
  createStyles,
  iconSizes,
  leftToRight,
  radii,
  spacing,
  TOUCH_TARGET,
  useAppTheme,
  withOpacity,
} from '../../theme';
import { getScanBoxColor } from '../../theme/scanColors';
import { Icon, NightTint, type Tone } from '../../ui';
import { PlacedPhoto } from './PlacedPhoto';
import { useViewSize } from './useViewSize';

export type RowBox = { rowId: number; box: TextBox; tone: Tone; isSelected: boolean };

export type PhotoOverviewProps = {
  image: UprightImage;
  rowBoxes?: RowBox[];
  /** What to keep in view, if not the rows' boxes. */
  focusBoxes?: TextBox[];
  /** Heights at the top and bottom that controls cover. The photo extends under them; the boxes do not. */
  insets?: { top: number; bottom: number };
  onPressRow?: (rowId: number) => void;
};

/** The scanned photo with a box on each coordinate. Fills its parent. */
export function PhotoOverview({
  image,
  rowBoxes = [],
  focusBoxes,
  insets,
  onPressRow,
}: PhotoOverviewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('scan');
  const [size, handleLayout] = useViewSize();
  const boxes = rowBoxes.map(({ box }) => box);
  const placement =
    size && computeOverviewPlacement({ width: image.widthPx, height: image.heightPx }, size, focusBoxes ?? boxes);
  const placedBoxes = placement ? boxes.map((box) => transformBox(box, placement)) : [];

  // Lines can be closer together than a fingertip, so one target picks the nearest box.
  function handleTap({ x, y }: Point): void {
    if (!size) return;
    const point = { x: x - size.width / 2, y: y - size.height / 2 };
    const index = findNearestBoxIndex(point, placedBoxes, TOUCH_TARGET / 2);
    if (index >= 0) onPressRow?.(rowBoxes[index].rowId);
  }
  const tap = Gesture.Tap().runOnJS(true).withTestId('scan-photo-tap').onStart(handleTap);

  return (
    <View style={StyleSheet.absoluteFill}>
      <NightTint style={[StyleSheet.absoluteFill, styles.ground]}>
        <View style={[StyleSheet.absoluteFill, insets]}>
          {placement && <PlacedPhoto image={image} placement={placement} />}
        </View>
      </NightTint>
      <GestureDetector gesture={tap}>
        <View
          accessible
          role="img"
          accessibilityLabel={t('photo')}
          onLayout={handleLayout}
          style={[StyleSheet.absoluteFill, insets, styles.boxLayer]}
        >
          {placedBoxes.map((box, index) => (
            <BoxOutline key={index} {...rowBoxes[index]} box={box} />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

function BoxOutline({ box, tone, isSelected }: RowBox): ReactElement {
  const styles = useStyles();
  const color = getScanBoxColor(tone, useAppTheme());
  const padding = Math.min(box.height * 0.3, spacing.sm) + 2;
  const boxStyle = {
    width: box.width + 2 * padding,
    height: box.height + 2 * padding,
    borderColor: color,
    borderWidth: isSelected ? 3 : 2,
    backgroundColor: withOpacity(color, 0.14),
    transform: [{ translateX: box.center.x }, { translateY: box.center.y }, { rotate: `${box.angleRad}rad` }],
  };
  return (
    <View testID="scan-box" style={[styles.box, boxStyle]}>
      {isSelected && (
        <View style={[styles.tick, { backgroundColor: color }]}>
          <Icon name="check-bold" size={iconSizes.small - spacing.xs} color="camera" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ground: { backgroundColor: colors.camera },
  boxLayer: { ...leftToRight, alignItems: 'center', justifyContent: 'center' },
  box: { position: 'absolute', borderRadius: 6, pointerEvents: 'none' },
  tick: {
    position: 'absolute',
    top: -spacing.md,
    right: -spacing.md,
    padding: 3,
    borderRadius: radii.pill,
  },
}));
