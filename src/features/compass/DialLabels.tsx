import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getDialPoint, listDialLabels } from '../../lib/compass/dialScale';
import type { AngleUnit } from '../../lib/settings';
import { Text } from '../../ui';
import { DIAL_HALF_SIZE } from './DialFace';

const LABEL_RADIUS = 119;
const LABEL_SIZE = 44;

const toPercent = (coordinate: number): `${number}%` => `${50 + (50 * coordinate) / DIAL_HALF_SIZE}%`;

/** The figures and cardinal letters. They travel with the dial and turn back by `headingDeg` to stay upright. */
export function DialLabels({ unit, headingDeg }: { unit: AngleUnit; headingDeg: SharedValue<number> }): ReactElement[] {
  const { t } = useTranslation('compass');
  const uprightStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${headingDeg.get()}deg` }] }));

  return listDialLabels(unit).map((label) => {
    const { x, y } = getDialPoint(label.angleDeg, LABEL_RADIUS);
    return (
      <Animated.View
        key={label.angleDeg}
        style={[styles.label, { left: toPercent(x), top: toPercent(y) }, uprightStyle]}
      >
        {'cardinal' in label ? (
          <Text variant="section" color={label.cardinal === 'north' ? 'error' : 'text'} maxFontSizeMultiplier={1}>
            {t(`cardinal.${label.cardinal}`)}
          </Text>
        ) : (
          <Text color="textSecondary" maxFontSizeMultiplier={1}>
            {label.figure}
          </Text>
        )}
      </Animated.View>
    );
  });
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_SIZE,
    height: LABEL_SIZE,
    margin: -LABEL_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
