import type { ReactElement } from 'react';

import type { DatePickerService, DatePickerViewProps } from '../../../src/services/datePicker';

/** The browser's date input stands in for the system calendar. */
export function createBrowserDatePicker(): DatePickerService {
  return { kind: 'inline', View: DateInput };
}

function DateInput({ date, isDark, onPick }: DatePickerViewProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date"
      // Swedish dates are in ISO 8601 order.
      defaultValue={date.toLocaleDateString('sv')}
      onChange={({ target }) => target.value && onPick(new Date(`${target.value}T12:00`))}
      style={{ minHeight: 48, padding: '0 12px', font: '16px system-ui', colorScheme: isDark ? 'dark' : 'light' }}
    />
  );
}
