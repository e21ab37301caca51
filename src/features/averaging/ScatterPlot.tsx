import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import type { Average, PlaneOffset } from '../../lib/averaging/averaging';
import { buildScatterPlot } from '../../lib/averaging/scatterPlot';
import { LENGTH_UNITS, METRES_PER_UNIT } from '../../lib/units';
import { useSetting } from '../../store/StoresContext';
import { fontFamilies, leftToRight, typography, useAppTheme } from '../../theme';

const RADIUS = 120;
const HALF_SIZE = RADIUS + 20;
const ORIGIN = { eastM: 0, northM: 0 };

/** The samples around their mean, north up, with the CEP circle. */
export function ScatterPlot({ offsets, average }: { offsets: PlaneOffset[]; average: Average | null }): ReactElement {
  const { t } = useTranslation(['position', 'units', 'compass']);
  const { colors } = useAppTheme();
  const unit = LENGTH_UNITS[useSetting('unitSystem')].short;
  const unitM = METRES_PER_UNIT[unit];

  const cepM = average?.cepM ?? 0;
  const { radius, points } = buildScatterPlot(offsets, average?.meanOffset ?? ORIGIN, cepM, unitM);
  // One path of near-zero-length strokes with round caps draws every dot in a single native view.
  const dots = points.map(({ x, y }) => `M${(x * RADIUS).toFixed(1)} ${(y * RADIUS).toFixed(1)}h0.01`).join('');
  const latestPoint = points.at(-1);
  const labelStyle = { fill: colors.textSecondary, fontFamily: fontFamilies.mono, fontSize: typography.label.fontSize };

  return (
    <View accessible role="img" accessibilityLabel={t('averaging.plot')} style={styles.plot}>
      <Svg width="100%" height="100%" viewBox={`${-HALF_SIZE} ${-HALF_SIZE} ${2 * HALF_SIZE} ${2 * HALF_SIZE}`}>
        <Circle
          r={(cepM / unitM / radius) * RADIUS}
          fill={colors.primaryContainer}
          stroke={colors.primary}
          strokeDasharray="4 3"
        />
        <Path d={`M${-RADIUS} 0H${RADIUS}M0 ${-RADIUS}V${RADIUS}`} stroke={colors.outline} />
        {[0.5, 1].map((fraction) => (
          <Circle key={fraction} r={fraction * RADIUS} fill="none" stroke={colors.outline} />
        ))}
        {[0.5, 1].map((fraction) => (
          <SvgText key={fraction} x={4} y={fraction * RADIUS + 14} {...labelStyle}>
            {t('units:quantity', { value: fraction * radius, unit: t(`units:unit.${unit}`) })}
          </SvgText>
        ))}
        <SvgText y={-RADIUS - 6} textAnchor="middle" {...labelStyle}>
          {t('compass:cardinal.north')}
        </SvgText>
        {latestPoint && (
          <>
            <Path d={dots} stroke={colors.primary} strokeWidth={5.5} strokeLinecap="round" />
            <Circle
              cx={latestPoint.x * RADIUS}
              cy={latestPoint.y * RADIUS}
              r={6.5}
              fill="none"
              stroke={colors.text}
              strokeWidth={1.5}
            />
            <Path d="M-8 0H8M0 -8V8" stroke={colors.text} strokeWidth={2} />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { ...leftToRight, width: '100%', maxWidth: 2 * HALF_SIZE, aspectRatio: 1, alignSelf: 'center' },
});
