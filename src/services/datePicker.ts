import type { ComponentType } from 'react';

/** The dates are read and returned in the device's time zone. */
export type DatePickerViewProps = { date: Date; isDark: boolean; onPick: (date: Date) => void };

/** The system's calendar: a dialog on Android, and a view for the app to present on iOS. */
export type DatePickerService =
  | {
      kind: 'dialog';
      /** Resolves with null if the dialog is dismissed. */
      pickDate: (date: Date) => Promise<Date | null>;
    }
  | { kind: 'inline'; View: ComponentType<DatePickerViewProps> };
