import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { addMonths, type DayNumber } from '../../lib/astronomy/calendar';
import { IconButton, Row, Text } from '../../ui';
import { formatDay } from './formatDay';

const STEPPERS = [
  {
    unit: 'Day',
    fields: { day: 'numeric' },
    addSteps: (day: DayNumber, count: number) => day + count,
  },
  { unit: 'Month', fields: { month: 'long' }, addSteps: addMonths },
  {
    unit: 'Year',
    fields: { year: 'numeric' },
    addSteps: (day: DayNumber, count: number) => addMonths(day, 12 * count),
  },
] as const;

/** Replaces the system's calendar in the night themes, where it would be too bright. */
export function DateSteppers({ day, onChange }: { day: DayNumber; onChange: (day: DayNumber) => void }): ReactElement {
  const { t, i18n } = useTranslation('astronomy');
  return (
    <>
      {STEPPERS.map(({ unit, fields, addSteps }) => (
        <Row key={unit}>
          <IconButton
            variant="tonal"
            icon="minus"
            label={t(`date.previous${unit}`)}
            onPress={() => onChange(addSteps(day, -1))}
          />
          <Text variant="readoutSmall" align="center" aria-live="polite" style={styles.value}>
            {formatDay(day, i18n.language, fields)}
          </Text>
          <IconButton
            variant="tonal"
            icon="plus"
            label={t(`date.next${unit}`)}
            onPress={() => onChange(addSteps(day, 1))}
          />
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
