import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { fontFamilies, radii, typography, useAppTheme } from '../../theme';

const WIDTH = 358;
const HEIGHT = 190;
const SQUARE_SIZE = 100;
const EASTINGS = [
  { label: '69', x: 29 },
  { label: '70', x: 129 },
  { label: '71', x: 229 },
  { label: '72', x: 329 },
];
const NORTHING_YS = [40, 140];
const CORNER = { x: 202, y: 74 };
const TICK_OFFSETS = Array.from({ length: 10 }, (_, index) => ((index + 1) * SQUARE_SIZE) / 10);
const CONTOURS = [
  'M1 120C50 60 90 150 150 100S250 10 357 56',
  'M1 146C55 92 95 176 158 126S255 42 357 84',
  'M1 172C60 126 100 200 168 152S262 76 357 112',
  'M1 92C46 30 86 120 142 72S222 4 290 10',
];

/** A romer laid on a map, with its corner on the point being read. */
export function RomerDrawing(): ReactElement {
  const { colors } = useAppTheme();
  const { x, y } = CORNER;
  const scaleSize = SQUARE_SIZE + 6;
  const ticks = TICK_OFFSETS.map((offset, index) => {
    const length = index % 5 === 4 ? 13 : 7;
    return `M${x - offset} ${y}v${length}M${x} ${y + offset}h${-length}`;
  });
  return (
    <Svg aria-hidden width="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Rect
        x={1}
        y={1}
        width={WIDTH - 2}
        height={HEIGHT - 2}
        rx={radii.card}
        fill={colors.surface}
        stroke={colors.outline}
      />
      <Path d={CONTOURS.join('')} fill="none" stroke={colors.outline} strokeWidth={1.5} />
      {NORTHING_YS.map((lineY) => (
        <Line key={lineY} x1={1} x2={WIDTH - 1} y1={lineY} y2={lineY} stroke={colors.textSecondary} opacity={0.5} />
      ))}
      {EASTINGS.map((line) => (
        <Line
          key={line.x}
          x1={line.x}
          x2={line.x}
          y1={28}
          y2={HEIGHT - 1}
          stroke={colors.textSecondary}
          opacity={0.5}
        />
      ))}
      {EASTINGS.map((line) => (
        <SvgText
          key={line.x}
          x={line.x}
          y={22}
          textAnchor="middle"
          fill={colors.textSecondary}
          fontFamily={fontFamilies.monoBold}
          fontSize={typography.coordinateSmall.fontSize}
        >
          {line.label}
        </SvgText>
      ))}
      <Rect x={x - scaleSize} y={y} width={scaleSize} height={scaleSize} fill={colors.primaryContainer} opacity={0.8} />
      <Path d={`M${x - scaleSize} ${y}H${x}v${scaleSize}`} fill="none" stroke={colors.primary} strokeWidth={3} />
      <Path d={ticks.join('')} stroke={colors.primary} strokeWidth={1.5} />
      <Circle cx={x} cy={y} r={16} fill={colors.primary} opacity={0.2} />
      <Circle cx={x} cy={y} r={7} fill={colors.primary} stroke={colors.surface} strokeWidth={2} />
    </Svg>
  );
}
