import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import { formatUtcOffset, getDateTimeGroup, getDeviceUtcOffsetMinutes } from '../../lib/time/dateTimeGroup';
import { MINUTE_MS } from '../../lib/time/durations';
import { spacing, TOUCH_TARGET } from '../../theme';
import { Card, Divider, Text } from '../../ui';
import { useClockValue } from '../time/useClockValue';

type DateTimeRowProps = { label: string; timeMs: number; utcOffsetMinutes: number };

function DateTimeRow({ label, timeMs, utcOffsetMinutes }: DateTimeRowProps): ReactElement {
  const { dayAndTime, zoneLetter, monthAndYear } = getDateTimeGroup(timeMs, utcOffsetMinutes);
  return (
    <View accessible style={styles.row}>
      <Text variant="label">{label}</Text>
      <Text variant="coordinateMedium" maxFontSizeMultiplier={1.5}>
        {dayAndTime}
        <Text variant="coordinateMedium" maxFontSizeMultiplier={1.5} color="primary">
          {zoneLetter}
        </Text>
        {monthAndYear}
      </Text>
    </View>
  );
}

export function DateTimeCard(): ReactElement {
  const { t } = useTranslation('position');
  const timeMs = useClockValue((nowMs) => nowMs - (nowMs % MINUTE_MS));
  const utcOffsetMinutes = getDeviceUtcOffsetMinutes(timeMs);
  const localLabel = joinCaption(t('local'), formatUtcOffset(utcOffsetMinutes));
  return (
    <Card isPadded={false} style={styles.card}>
      <DateTimeRow label={localLabel} timeMs={timeMs} utcOffsetMinutes={utcOffsetMinutes} />
      <Divider />
      <DateTimeRow label={t('zulu')} timeMs={timeMs} utcOffsetMinutes={0} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
