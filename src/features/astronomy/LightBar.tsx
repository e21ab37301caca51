import type { ReactElement } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';

import type { Almanac } from '../../lib/astronomy/almanac';
import { getTimeOfHourMs, type TimeSpan } from '../../lib/astronomy/calendar';
import { listSpansAbove } from '../../lib/astronomy/events';
import { MINUTE_MS } from '../../lib/time/durations';
import { fontFamilies, radii, typography, useAppTheme, withOpacity } from '../../theme';
import { SKY_COLORS } from '../../theme/skyColors';
import { useClockValue } from '../time/useClockValue';

const BAR_HEIGHT = 104;
const MOON_BAR = { y: BAR_HEIGHT + 6, height: 8 };
export const LIGHT_BAR_HEIGHT = MOON_BAR.y + MOON_BAR.height + 20;
const SUN_RADIUS = 7;
const LABELLED_HOURS = [0, 6, 12, 18, 24];
/** Each band is drawn over the darker ones. */
const BANDS = [
  { threshold: 'nautical', color: 'nautical' },
  { threshold: 'civil', color: 'civil' },
  { threshold: 'sun', color: 'day' },
] as const;

function interpolateSunDeg({ altitudes }: Almanac, timeMs: number): number | null {
  const nextIndex = altitudes.findIndex((sample) => sample.timeMs > timeMs);
  if (nextIndex < 1) return null;
  const [before, after] = [altitudes[nextIndex - 1], altitudes[nextIndex]];
  return before.sunDeg + ((after.sunDeg - before.sunDeg) * (timeMs - before.timeMs)) / (after.timeMs - before.timeMs);
}

/** The day from midnight to midnight: the light as bands, the sun's altitude as a curve, and the moon's hours below. */
export function LightBar({ almanac, width }: { almanac: Almanac; width: number }): ReactElement {
  const { name, colors } = useAppTheme();
  const sky = SKY_COLORS[name];
  const { day, zone, span, crossings, altitudes } = almanac;
  const nowMs = useClockValue((timeMs) => timeMs - (timeMs % MINUTE_MS));
  const nowSunDeg = interpolateSunDeg(almanac, nowMs);

  const sunAltitudesDeg = altitudes.map(({ sunDeg }) => sunDeg);
  const [lowestDeg, highestDeg] = [Math.min(-12, ...sunAltitudesDeg), Math.max(12, ...sunAltitudesDeg)];
  const margin = 2 * SUN_RADIUS;
  const getX = (timeMs: number): number => (width * (timeMs - span.startMs)) / (span.endMs - span.startMs);
  const getY = (altitudeDeg: number): number =>
    margin + ((BAR_HEIGHT - 2 * margin) * (highestDeg - altitudeDeg)) / (highestDeg - lowestDeg);
  const getExtent = ({ startMs, endMs }: TimeSpan): { x: number; width: number } => ({
    x: getX(startMs),
    width: getX(endMs) - getX(startMs),
  });

  return (
    <Svg width={width} height={LIGHT_BAR_HEIGHT}>
      <Defs>
        <ClipPath id="lightBar">
          <Rect width={width} height={BAR_HEIGHT} rx={radii.control} />
        </ClipPath>
      </Defs>
      <G clipPath="url(#lightBar)">
        <Rect width={width} height={BAR_HEIGHT} fill={sky.night} />
        {BANDS.flatMap(({ threshold, color }) =>
          listSpansAbove(crossings[threshold], span).map((part) => (
            <Rect key={`${color}${part.startMs}`} {...getExtent(part)} height={BAR_HEIGHT} fill={sky[color]} />
          )),
        )}
        <Line x2={width} y1={getY(0)} y2={getY(0)} stroke={withOpacity(sky.moonUp, 0.8)} strokeDasharray="3 4" />
        <Polyline
          points={altitudes.map(({ timeMs, sunDeg }) => `${getX(timeMs)},${getY(sunDeg)}`).join(' ')}
          fill="none"
          stroke={sky.sunPath}
          strokeWidth={2}
        />
        {nowSunDeg !== null && (
          <>
            <Line x1={getX(nowMs)} x2={getX(nowMs)} y2={BAR_HEIGHT} stroke={sky.sunPath} />
            <Circle
              cx={getX(nowMs)}
              cy={getY(nowSunDeg)}
              r={SUN_RADIUS}
              fill={nowSunDeg > 0 ? sky.sun : sky.night}
              stroke={sky.sunPath}
              strokeWidth={2}
            />
          </>
        )}
      </G>
      <Rect
        x={0.5}
        y={0.5}
        width={width - 1}
        height={BAR_HEIGHT - 1}
        rx={radii.control}
        fill="none"
        stroke={colors.outline}
      />
      <Rect y={MOON_BAR.y + MOON_BAR.height / 2 - 1} width={width} height={2} fill={colors.outline} />
      {listSpansAbove(crossings.moon, span).map((part) => (
        <Rect key={part.startMs} {...getExtent(part)} {...MOON_BAR} rx={MOON_BAR.height / 2} fill={sky.moonUp} />
      ))}
      {LABELLED_HOURS.map((hour) => (
        <SvgText
          key={hour}
          x={getX(getTimeOfHourMs(day, hour, zone))}
          y={LIGHT_BAR_HEIGHT - 2}
          textAnchor={{ 0: 'start' as const, 24: 'end' as const }[hour] ?? 'middle'}
          fontFamily={fontFamilies.mono}
          fontSize={typography.label.fontSize}
          fill={colors.textSecondary}
        >
          {String(hour).padStart(2, '0')}
        </SvgText>
      ))}
    </Svg>
  );
}
