import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { MoonAppearance } from '../../lib/astronomy/almanac';
import { buildLitPath } from '../../lib/astronomy/moon';
import { createStyles, leftToRight, radii, useAppTheme } from '../../theme';
import { SKY_COLORS } from '../../theme/skyColors';

const SIZE = 112;
const RADIUS = 44;

/** The large maria as circles on a unit disc, with lunar north at the top: x, y and radius. */
const MARIA = [
  [-0.27, -0.53, 0.25], // Imbrium
  [-0.64, -0.3, 0.23], // Procellarum
  [-0.68, 0, 0.22],
  [-0.43, -0.08, 0.18],
  [-0.27, 0.34, 0.18], // Nubium
  [-0.57, 0.41, 0.11], // Humorum
  [0.26, -0.46, 0.18], // Serenitatis
  [0.48, -0.15, 0.2], // Tranquillitatis
  [0.81, -0.3, 0.11], // Crisium
  [0.76, 0.14, 0.14], // Fecunditatis
  [0.55, 0.27, 0.09], // Nectaris
  [0.05, -0.23, 0.09], // Vaporum
];

/** One path, so that overlapping circles are not darker. */
const MARIA_PATH = MARIA.map((circle) => {
  const [x, y, radius] = circle.map((value) => value * RADIUS);
  const halfCircle = `a${radius} ${radius} 0 0 0`;
  return `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0`;
}).join('');

export function MoonDisc({ moon }: { moon: MoonAppearance }): ReactElement {
  const styles = useStyles();
  const sky = SKY_COLORS[useAppTheme().name];
  return (
    <View aria-hidden style={styles.sky}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={RADIUS} fill={sky.moonDark} />
        <G transform={`rotate(${moon.brightLimbDeg})`}>
          <Path d={buildLitPath(moon.illuminatedFraction, RADIUS)} fill={sky.moonLit} />
        </G>
        <G transform={`rotate(${moon.northPoleDeg})`}>
          <Path d={MARIA_PATH} fill={sky.moonMaria} />
        </G>
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ name }) => ({
  sky: { ...leftToRight, backgroundColor: SKY_COLORS[name].night, borderRadius: radii.control },
}));
