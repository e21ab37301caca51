import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Position } from '../../lib/geodesy';
import { projectToScreen } from '../../lib/map/viewport';
import { sketchLines } from '../../lib/routes';
import { createStyles, radii, useAppTheme } from '../../theme';
import { Icon } from '../../ui';

const SIZE = { width: 56, height: 56 };
const PADDING = 10;

/** The outline of a route or a track, with a ring at its start. Memoise `lines`. */
export function PathThumbnail({ lines }: { lines: readonly (readonly Position[])[] }): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const drawing = useMemo(() => {
    const drawnLines = lines.filter((line) => line.length > 0);
    if (drawnLines.length === 0) return null;
    const { viewport, pathData } = sketchLines(drawnLines, SIZE, PADDING);
    return { pathData, start: projectToScreen(drawnLines[0][0], viewport) };
  }, [lines]);

  return (
    <View aria-hidden style={styles.tile}>
      {drawing ? (
        <Svg {...SIZE} stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" strokeLinecap="round">
          <Path d={drawing.pathData} fill="none" />
          <Circle cx={drawing.start.x} cy={drawing.start.y} r={3} fill={colors.surface} />
        </Svg>
      ) : (
        <Icon name="map-marker-question-outline" color="primary" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    ...SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
    borderRadius: radii.control,
  },
}));
