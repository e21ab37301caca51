import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type DayNumber, getDayNumber, getTimeOfHourMs } from '../../lib/astronomy/calendar';
import { useServices } from '../../services/ServicesContext';
import { iconSizes, spacing, TOUCH_TARGET, useAppTheme } from '../../theme';
import { Button, Card, Icon, IconButton, Row, Sheet, Text, Touchable } from '../../ui';
import { DateSteppers } from './DateSteppers';
import { formatDay, FULL_DATE } from './formatDay';

const NOON_HOUR = 12;

export function DateBar({ day, onChange }: { day: DayNumber; onChange: (day: DayNumber) => void }): ReactElement {
  const { t, i18n } = useTranslation(['astronomy', 'common']);
  const { datePicker } = useServices();
  const { isNight, dark } = useAppTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const dateText = formatDay(day, i18n.language, FULL_DATE);
  const date = new Date(getTimeOfHourMs(day, NOON_HOUR, 'device'));

  function changeDate(pickedDate: Date | null): void {
    if (pickedDate) onChange(getDayNumber(pickedDate.getTime(), 'device'));
  }

  function openPicker(): void {
    // If the system's dialog fails, the sheet's steppers take over.
    if (datePicker.kind === 'dialog' && !isNight)
      datePicker.pickDate(date).then(changeDate, () => setIsSheetOpen(true));
    else setIsSheetOpen(true);
  }

  return (
    <Card isPadded={false}>
      <Row gap={0}>
        <IconButton icon="chevron-left" label={t('date.previousDay')} onPress={() => onChange(day - 1)} />
        <Touchable
          accessibilityLabel={t('common:labelledValue', { label: t('date.title'), value: dateText })}
          onPress={openPicker}
          style={styles.date}
        >
          <Icon name="calendar-blank-outline" size={iconSizes.medium} color="primary" />
          <Text variant="rowTitle" align="center" style={styles.dateText}>
            {dateText}
          </Text>
        </Touchable>
        <IconButton icon="chevron-right" label={t('date.nextDay')} onPress={() => onChange(day + 1)} />
      </Row>
      <Sheet
        isVisible={isSheetOpen}
        title={t('date.title')}
        onClose={closeSheet}
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
      >
        {datePicker.kind === 'inline' && !isNight ? (
          <datePicker.View date={date} isDark={dark} onPick={changeDate} />
        ) : (
          <DateSteppers day={day} onChange={onChange} />
        )}
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  date: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  dateText: { flexShrink: 1 },
});
