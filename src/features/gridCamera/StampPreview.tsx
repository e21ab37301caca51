import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, spacing, withOpacity } from '../../theme';
import { useAppStore } from '../../store/StoresContext';
import { Text, TextScaleLimit } from '../../ui';
import { useFix } from '../location/useLocation';
import { useClockValue } from '../time/useClockValue';
import { useStamp } from './useStamp';

const LINE_STYLES = {
  warning: { variant: 'coordinate', color: 'warning' },
  grid: { variant: 'coordinateMedium', color: 'text' },
  detail: { variant: 'coordinateSmall', color: 'text' },
} as const;

/** The stamp that a photo taken now would get. It follows each fix, second and whole degree. */
export function StampPreview(): ReactElement {
  const styles = useStyles();
  const readStamp = useStamp();
  useFix();
  useClockValue((nowMs) => Math.floor(nowMs / 1000));
  useAppStore('orientation', ({ magneticHeadingDeg }) => magneticHeadingDeg && Math.round(magneticHeadingDeg));

  return (
    <View accessible style={styles.band}>
      <TextScaleLimit max={1.2}>
        {readStamp().lines.map(({ role, text }, index) => (
          <Text key={index} {...LINE_STYLES[role]}>
            {text}
          </Text>
        ))}
      </TextScaleLimit>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  band: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: withOpacity(colors.camera, 0.75),
  },
}));
