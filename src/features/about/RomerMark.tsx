import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '../../theme';

const SIZE = 72;

/** The app's icon in the theme's colours, because the bitmap would break a night mode. */
export function RomerMark(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg width={SIZE} height={SIZE} viewBox="0 0 1024 1024" fill="none" aria-hidden>
      <Rect width={1024} height={1024} rx={230} fill={colors.primaryContainer} />
      <Path
        d="M300 140V884M804 140V884M140 220H884M140 724H884"
        stroke={colors.primary}
        strokeWidth={16}
        opacity={0.4}
      />
      <Path d="M216 376H648V808" stroke={colors.primary} strokeWidth={52} strokeLinecap="round" />
      <Path
        d="M300 376v116M387 376v78M474 376v78M648 724H532M648 637H570M648 550H570"
        stroke={colors.primary}
        strokeWidth={30}
        strokeLinecap="round"
      />
      <Circle cx={648} cy={376} r={76} fill={colors.text} />
    </Svg>
  );
}
