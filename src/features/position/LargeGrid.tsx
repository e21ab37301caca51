import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PositionFormat, PositionParts } from '../../lib/coordinates';
import { type ColorName, leftToRight, spacing, typography } from '../../theme';
import { Text } from '../../ui';

type Axis = 'easting' | 'northing' | 'latitude' | 'longitude' | 'locator';

const AXES: Record<PositionFormat, Axis[]> = {
  mgrs: ['easting', 'northing'],
  usng: ['easting', 'northing'],
  utm: ['easting', 'northing'],
  bng: ['easting', 'northing'],
  local: ['easting', 'northing'],
  dd: ['latitude', 'longitude'],
  ddm: ['latitude', 'longitude'],
  dms: ['latitude', 'longitude'],
  georef: ['easting', 'northing'],
  maidenhead: ['locator'],
};

/** Every character of JetBrains Mono is this wide relative to the font size. */
const CHARACTER_WIDTH_EM = 0.6;
const LABEL_WIDTH = 92;
const INITIAL_WIDTH = 324;

type LargeGridProps = { parts: PositionParts; format: PositionFormat; color: ColorName };

/** The two axes of a position, as large as the width allows. A label sits beside its figure where there is room. */
export function LargeGrid({ parts, format, color }: LargeGridProps): ReactElement {
  const { t } = useTranslation('position');
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(INITIAL_WIDTH);

  const figures = [parts.easting, parts.northing];
  const characterCount = Math.max(parts.easting.length, parts.northing.length);
  const fullWidth = characterCount * CHARACTER_WIDTH_EM * typography.figure.fontSize;
  // The margin keeps rounding in the text layout from wrapping a figure.
  const scale = Math.min(1, (width - spacing.xs) / fullWidth);
  const figureStyle = {
    fontSize: typography.figure.fontSize * scale,
    lineHeight: typography.figure.lineHeight * scale,
    flexShrink: 0,
  };
  const isLabelBeside = width - fullWidth >= LABEL_WIDTH * fontScale;

  return (
    <View
      style={[leftToRight, !isLabelBeside && styles.spaced]}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      {AXES[format].map((axis, index) => (
        <View key={axis} style={isLabelBeside ? styles.beside : styles.stacked}>
          <Text variant="figure" color={color} style={figureStyle}>
            {figures[index]}
          </Text>
          <Text variant="label">{t(`axis.${axis}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: spacing.sm },
  beside: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-start' },
});
