import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg';

import type { NorthOffsets } from '../../lib/bearing';
import { getDialPoint } from '../../lib/compass/dialScale';
import { layOutNorthDiagram } from '../../lib/compass/northDiagram';
import type { NorthReference } from '../../lib/settings';
import { fontFamilies, leftToRight, typography, useAppTheme } from '../../theme';

const WIDTH = 116;
const HEIGHT = 124;
const PRONG_LENGTH = 96;
const LABEL_RADIUS = 104;
const ARC_RADIUS = 52;

/** The conventional tips: a star for true north, a half arrowhead for magnetic north and a square for grid north. */
const TIP_PATHS: Record<NorthReference, string> = {
  true: 'M0 -2l2 5.2h5.6l-4.5 3.5l1.7 5.4l-4.8 -3.3l-4.8 3.3l1.7 -5.4l-4.5 -3.5h5.6z',
  magnetic: 'M-1 -2l8 16h-8z',
  grid: 'M-4 0h8v8h-8z',
};

export function NorthDiagram({ offsets }: { offsets: NorthOffsets }): ReactElement {
  const { t } = useTranslation('compass');
  const { colors } = useAppTheme();
  const prongs = layOutNorthDiagram(offsets);
  const [arcStart, arcEnd] = prongs
    .filter(({ north }) => north !== 'true')
    .map(({ angleDeg }) => getDialPoint(angleDeg, ARC_RADIUS));

  return (
    <View accessible role="img" accessibilityLabel={t('diagram.label')} style={leftToRight}>
      <Svg width={WIDTH} height={HEIGHT} viewBox={`${-WIDTH / 2} ${2 - HEIGHT} ${WIDTH} ${HEIGHT}`}>
        <Path
          d={`M0 0L${arcStart.x} ${arcStart.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${arcEnd.x} ${arcEnd.y}z`}
          fill={colors.primaryContainer}
          stroke={colors.primary}
        />
        {prongs.map(({ north, angleDeg }) => {
          const color = north === 'true' ? colors.textSecondary : colors.primary;
          return (
            <G key={north}>
              <G transform={`rotate(${angleDeg}) translate(0 ${-PRONG_LENGTH})`}>
                <Line y1={4} y2={PRONG_LENGTH} stroke={color} strokeWidth={2} />
                <Path d={TIP_PATHS[north]} fill={color} />
              </G>
              <SvgText
                {...getDialPoint(angleDeg, LABEL_RADIUS)}
                fill={color}
                fontFamily={fontFamilies.monoBold}
                fontSize={typography.caption.fontSize}
                textAnchor="middle"
              >
                {t(`diagram.${north}`)}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
