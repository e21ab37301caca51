import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toDisplayBearing } from '../../lib/bearing';
import { getDeviationDeg, getLockedTrueBearingDeg, isOnLine, type LockedBearing } from '../../lib/compass/bearingLock';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';
import { Button, Card, Icon, type IconName, Row, Text } from '../../ui';
import { useFormatters } from '../units/useFormatters';
import { type CompassFrame, useDisplayHeading } from './useCompassFrame';

type LockedBearingCardProps = {
  frame: CompassFrame;
  lockedBearing: LockedBearing;
  isUsable: boolean;
  onUnlock: () => void;
};

const ICON_SIZE = 32;

/** Ticks when the heading comes onto the line. A lock that starts on the line has had its own tick. */
function useOnLineTick(deviationDeg: number | null): void {
  const { haptics } = useServices();
  const wasOnLineRef = useRef(true);
  useEffect(() => {
    if (deviationDeg === null) return;
    const isNowOnLine = isOnLine(deviationDeg, wasOnLineRef.current);
    if (isNowOnLine && !wasOnLineRef.current) haptics.playTick();
    wasOnLineRef.current = isNowOnLine;
  }, [deviationDeg, haptics]);
}

export function LockedBearingCard({ frame, lockedBearing, isUsable, onUnlock }: LockedBearingCardProps): ReactElement {
  const { t } = useTranslation('compass');
  const { formatAngle, formatDisplayBearing } = useFormatters();
  const heading = useDisplayHeading(frame);

  const targetFrame = isUsable ? frame : { ...frame, north: lockedBearing.north };
  const target = toDisplayBearing(getLockedTrueBearingDeg(lockedBearing, frame), targetFrame);
  const deviationDeg = heading && isUsable ? getDeviationDeg(heading, target) : null;
  useOnLineTick(deviationDeg);

  function getInstruction(): { text: string; icon: IconName } {
    if (deviationDeg === null)
      return { text: t(isUsable ? 'lock.noHeading' : 'lock.needsPosition'), icon: 'lock-outline' };
    if (isOnLine(deviationDeg, false)) return { text: t('lock.onLine'), icon: 'arrow-up' };
    const side = deviationDeg > 0 ? 'right' : 'left';
    return { text: t(`lock.${side}`, { angle: formatAngle(deviationDeg).text }), icon: `arrow-${side}-top` };
  }
  const { text, icon } = getInstruction();
  const tone = deviationDeg !== null && isOnLine(deviationDeg, false) ? 'success' : 'primary';

  return (
    <Card tone={tone} isPadded={false} style={styles.card}>
      <Row gap={spacing.md} isWrapping>
        <Icon name={icon} size={ICON_SIZE} color={tone} />
        <View accessible style={styles.text}>
          <Text variant="readoutSmall">{text}</Text>
          <Text variant="caption" color="textSecondary">
            {t('lock.lockedOn', { bearing: formatDisplayBearing(target).text })}
          </Text>
        </View>
        <Button
          isCompact
          variant="tonal"
          icon="lock-open-variant-outline"
          label={t('lock.unlock')}
          onPress={onUnlock}
          style={styles.unlock}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  text: { flexGrow: 100, flexBasis: 150 },
  unlock: { flexGrow: 1 },
});
