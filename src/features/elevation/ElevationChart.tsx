import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg';

import { getElevationRange, type ProfilePoint } from '../../lib/elevation/profile';
import { layOutProfile } from '../../lib/elevation/profileLayout';
import { useSetting } from '../../store/StoresContext';
import { fontFamilies, leftToRight, spacing, typography, useAppTheme, withOpacity } from '../../theme';
import { Card, Row, Text } from '../../ui';
import { useFormatters } from '../units/useFormatters';

type ElevationChartProps = {
  /** Any number of points; memoise the array. */
  points: readonly ProfilePoint[];
  /** Distances to mark with a vertical line, such as the ends of legs. */
  markDistancesM?: readonly number[];
};

const PLOT_HEIGHT = 112;
const MARGINS = { top: spacing.sm, left: 42, bottom: 22 };
const CHART_HEIGHT = MARGINS.top + PLOT_HEIGHT + MARGINS.bottom;
/** A distance label starts at its tick, so one that is closer to the end would be clipped. */
const DISTANCE_LABEL_WIDTH = 44;

/** A card with the elevation over distance. Renders nothing when no point has an elevation. */
export function ElevationChart({ points, markDistancesM = [] }: ElevationChartProps): ReactElement | null {
  const { t } = useTranslation(['routes', 'units']);
  const { colors } = useAppTheme();
  const { formatAltitude, formatNumber } = useFormatters();
  const unitSystem = useSetting('unitSystem');
  const [chartWidth, setChartWidth] = useState(0);
  const width = chartWidth - MARGINS.left;
  const range = useMemo(() => getElevationRange(points), [points]);
  const layout = useMemo(
    () => (width > 0 ? layOutProfile(points, { width, height: PLOT_HEIGHT, unitSystem }) : null),
    [points, width, unitSystem],
  );
  if (!range) return null;

  const extremes = { lowest: formatAltitude(range.lowestM).text, highest: formatAltitude(range.highestM).text };
  const labelProps = { fill: colors.textSecondary, fontFamily: fontFamilies.mono, fontSize: typography.tab.fontSize };
  return (
    <Card accessibilityLabel={t('elevation.summary', extremes)}>
      <Row isWrapping style={styles.header}>
        <Text variant="label">{t('elevation.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('elevation.range', extremes)}
        </Text>
      </Row>
      <View style={styles.chart} onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}>
        {layout && (
          <Svg width={chartWidth} height={CHART_HEIGHT}>
            <G transform={`translate(${MARGINS.left} ${MARGINS.top})`}>
              {layout.elevationTicks.map(({ value, fractionDigits, offset }) => (
                <G key={value}>
                  <Line x1={0} x2={width} y1={offset} y2={offset} stroke={colors.outline} />
                  <SvgText x={-MARGINS.left} y={offset + spacing.xs} {...labelProps}>
                    {formatNumber(value, fractionDigits)}
                  </SvgText>
                </G>
              ))}
              {markDistancesM.map(layout.getX).map((x, index) => (
                <Line key={index} x1={x} x2={x} y1={0} y2={PLOT_HEIGHT} stroke={colors.outline} strokeDasharray="3 3" />
              ))}
              <Path d={layout.areaPath} fill={withOpacity(colors.primary, 0.16)} />
              <Path d={layout.linePath} fill="none" stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" />
              {layout.distanceTicks
                .filter(({ offset }) => offset <= width - DISTANCE_LABEL_WIDTH)
                .map(({ value, unit, fractionDigits, offset }) => (
                  <G key={value}>
                    <Line x1={offset} x2={offset} y1={PLOT_HEIGHT} y2={PLOT_HEIGHT + 4} stroke={colors.textSecondary} />
                    <SvgText x={offset} y={PLOT_HEIGHT + MARGINS.bottom - spacing.xs} {...labelProps}>
                      {t('units:quantity', {
                        value: formatNumber(value, fractionDigits),
                        unit: t(`units:unit.${unit}`),
                      })}
                    </SvgText>
                  </G>
                ))}
            </G>
          </Svg>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  chart: { ...leftToRight, height: CHART_HEIGHT },
});
