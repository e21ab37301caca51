import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerService, DatePickerViewProps } from '../services/datePicker';

export function createDatePickerService(): DatePickerService {
  return Platform.OS === 'android' ? { kind: 'dialog', pickDate } : { kind: 'inline', View: InlineCalendar };
}

function pickDate(date: Date): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: date,
      onValueChange: (_event, pickedDate) => resolve(pickedDate),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function InlineCalendar({ date, isDark, onPick }: DatePickerViewProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={date}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, pickedDate) => onPick(pickedDate)}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
