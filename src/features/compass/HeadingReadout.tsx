import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type BearingFrame, getBackBearingDeg, toDisplayBearing, toTrueBearingDeg } from '../../lib/bearing';
import { spacing, typography } from '../../theme';
import { Text } from '../../ui';
import { useFormatters } from '../units/useFormatters';
import { useDisplayHeading } from './useCompassFrame';

const MAX_CAPTION_SCALE = 1.15;

/** The figures in the middle of the dial. `scale` is the dial's size relative to its full size. */
export function HeadingReadout({ frame, scale }: { frame: BearingFrame; scale: number }): ReactElement {
  const { t } = useTranslation(['compass', 'units']);
  const { formatDisplayBearing } = useFormatters();
  const heading = useDisplayHeading(frame);

  const { fontSize, lineHeight } = typography.figureSmall;
  const figureStyle = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  const north = t(`units:north.${frame.north}`);
  const shownHeading = heading && formatDisplayBearing(heading);
  const backBearing = heading && toDisplayBearing(getBackBearingDeg(toTrueBearingDeg(heading.value, frame)), frame);

  return (
    <View style={styles.readout}>
      <Text
        variant="figureSmall"
        maxFontSizeMultiplier={1}
        style={figureStyle}
        accessibilityLabel={shownHeading ? t('heading', { bearing: shownHeading.text }) : t('lock.noHeading')}
      >
        {shownHeading?.value ?? '–––'}
      </Text>
      <Text variant="bodyStrong" color="textSecondary" maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
        {frame.unit === 'mil' ? `${t('units:unit.mil')} · ${north}` : north}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
        style={styles.backBearing}
      >
        {backBearing ? t('backBearing', { bearing: formatDisplayBearing(backBearing).text }) : ' '}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.md },
  backBearing: { marginTop: spacing.xs },
});
